import { useRef, useState } from 'react';

type Work = () => Promise<unknown>;

export interface Action {
    /** Does nothing while earlier work is under way. `name` tells one button's work from another's. */
    run: (work: Work, name?: string) => void;
    retry: () => void;
    clear: () => void;
    isBusy: boolean;
    running: string | null;
    error: unknown;
}

/** Something that the user sets off and then waits for. */
export function useAction(): Action {
    const [running, setRunning] = useState<string | null>(null);
    const [failure, setFailure] = useState<{ error: unknown; retry: () => void }>();
    // State would change too late to stop the second tap of a double tap.
    const isUnderWay = useRef(false);

    function run(work: Work, name = 'work'): void {
        if (isUnderWay.current) return;
        isUnderWay.current = true;
        setRunning(name);
        setFailure(undefined);
        work()
            .catch((error: unknown) => setFailure({ error, retry: () => run(work, name) }))
            .finally(() => {
                isUnderWay.current = false;
                setRunning(null);
            });
    }

    return {
        run,
        retry: () => failure?.retry(),
        clear: () => setFailure(undefined),
        isBusy: running !== null,
        running,
        error: failure?.error,
    };
}

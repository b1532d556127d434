import { useEffect, useState } from 'react';
import { keyValueStore } from '../../services/keyValueStore';
import { sessionKey } from '../../stores/session.store';
import { strokesSchema, type Stroke } from './strokes';

export interface KeptSignature {
    strokes: Stroke[] | undefined;
    keep: (strokes: Stroke[]) => Promise<void>;
    forget: () => Promise<void>;
}

/** A drawn signature that the member keeps on this device, until they sign out. */
export function useKeptSignature(): KeptSignature {
    const key = sessionKey('signature');
    const [strokes, setStrokes] = useState<Stroke[]>();

    useEffect(() => {
        void keyValueStore
            .read(key)
            .then((stored) => setStrokes(strokesSchema.safeParse(stored).data));
    }, [key]);

    return {
        strokes,
        keep: (drawn) => keyValueStore.write(key, drawn),
        forget: () => keyValueStore.remove([key]).then(() => setStrokes(undefined)),
    };
}

import { useIsFocused, useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { t } from 'i18next';
import { useEffect, useEffectEvent, useRef } from 'react';
import { appWindow } from '../services/appWindow';
import { ask, type Answer } from '../stores/overlays.store';

export function askToDiscard(discard: () => void, ...otherAnswers: Answer[]): void {
    ask({
        title: t('unsaved.title'),
        message: t('unsaved.message'),
        answers: [
            ...otherAnswers,
            { label: t('unsaved.discard'), isDestructive: true, onChoose: discard },
        ],
    });
}

interface Guard {
    /** For leaving once the work is done. */
    lift: () => void;
    /** False for a screen that was closed with no chance to ask. */
    isLifted: () => boolean;
}

/** Makes leaving ask first while there is unsaved work. `saveThen` offers a draft as a way out. */
export function useUnsavedGuard(isUnsaved: boolean, saveThen?: (leave: () => void) => void): Guard {
    const navigation = useNavigation();
    const isFocused = useIsFocused();
    const isLifted = useRef(false);
    const releaseWindow = useRef<() => void>(undefined);

    function lift(): void {
        isLifted.current = true;
        releaseWindow.current?.();
    }

    function askThen(go: () => void): void {
        function leave(): void {
            lift();
            go();
        }
        if (isLifted.current) go();
        else if (!saveThen) askToDiscard(leave);
        else askToDiscard(leave, { label: t('common.saveDraft'), onChoose: () => saveThen(leave) });
    }

    usePreventRemove(isUnsaved, ({ data }) => askThen(() => navigation.dispatch(data.action)));

    const askForWindow = useEffectEvent(askThen);
    useEffect(() => {
        if (!isUnsaved || !isFocused) return undefined;
        releaseWindow.current = appWindow.guardLeaving((leave) => askForWindow(leave));
        return releaseWindow.current;
    }, [isUnsaved, isFocused]);

    return { lift, isLifted: () => isLifted.current };
}

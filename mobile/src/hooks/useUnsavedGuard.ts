import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { t } from 'i18next';
import { useEffect, useRef } from 'react';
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

/**
 * Makes leaving the screen ask first while it holds unsaved work. `saveThen` offers a draft as a
 * way out. The function given back lifts the guard, for leaving once the work is done.
 */
export function useUnsavedGuard(
    isUnsaved: boolean,
    saveThen?: (leave: () => void) => void,
): () => void {
    const navigation = useNavigation();
    const isLifted = useRef(false);

    usePreventRemove(isUnsaved, ({ data }) => {
        const leave = (): void => navigation.dispatch(data.action);
        if (isLifted.current) leave();
        else if (!saveThen) askToDiscard(leave);
        else askToDiscard(leave, { label: t('common.saveDraft'), onChoose: () => saveThen(leave) });
    });
    useEffect(() => (isUnsaved ? appWindow.askBeforeClosing() : undefined), [isUnsaved]);

    return () => {
        isLifted.current = true;
    };
}

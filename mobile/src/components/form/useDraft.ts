import type { Template } from '@nodmark/core';
import { router, useNavigation } from 'expo-router';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { Platform } from 'react-native';
import type { Action } from '../../hooks/useAction';
import { useIsInFront } from '../../hooks/useIsInFront';
import { useUnsavedGuard } from '../../hooks/useUnsavedGuard';
import { newId } from '../../services/newId';
import { releaseFiles, saveDraft, type Draft } from '../../stores/drafts.store';
import type { Entries } from './typedValues';
import { useEntries, type EntriesForm } from './useEntries';

export interface DraftInHand {
    draft: Draft;
    form: EntriesForm;
    saveThen: (next: () => void) => void;
    allowLeaving: () => void;
    save: (draft: Draft) => Promise<void>;
    /** Makes the next submit a new request, rather than a repeat of one that went through. */
    renewKey: () => void;
}

const contentOf = ({ typed, files }: Entries): string =>
    JSON.stringify([typed, files.map((file) => file.id)]);

/** A draft while its form is open. */
export function useDraft(initial: Draft, template: Template, action: Action): DraftInHand {
    const navigation = useNavigation();
    const form = useEntries({ typed: initial.typed, files: initial.files });
    const [savedContent, setSavedContent] = useState(() => contentOf(initial));
    const [idempotencyKey, setKey] = useState(initial.idempotencyKey);
    const draft = { ...initial, ...form.entries, template, idempotencyKey };
    const isUnsaved = contentOf(draft) !== savedContent;

    const everHeldFileIds = useRef(new Set<string>());
    useEffect(
        () => draft.files.forEach((file) => everHeldFileIds.current.add(file.id)),
        [draft.files],
    );

    async function save(saved: Draft): Promise<void> {
        await saveDraft(saved);
        setSavedContent(contentOf(saved));
        form.setFiles((files) =>
            files.map((file) => saved.files.find(({ id }) => id === file.id) ?? file),
        );
        // A reload now finds it.
        if (navigation.isFocused()) router.setParams({ draft: saved.id });
    }
    const saveThen = (next: () => void): void => action.run(() => save(draft).then(next), 'save');
    const guard = useUnsavedGuard(isUnsaved, saveThen);

    // A phone may end an app in the background without notice. A browser asks first.
    const isAtRisk = !useIsInFront() && Platform.OS !== 'web' && isUnsaved;
    const saveQuietly = useEffectEvent(() => saveThen(() => undefined));
    useEffect(() => (isAtRisk ? saveQuietly() : undefined), [isAtRisk]);

    const close = useEffectEvent(async () => {
        // A session that ends closes the form with no chance to ask.
        if (isUnsaved && !guard.isLifted()) await saveDraft(draft);
        await releaseFiles(draft, everHeldFileIds.current);
    });
    useEffect(() => () => void close(), []);

    return {
        draft,
        form,
        save,
        saveThen,
        allowLeaving: guard.lift,
        renewKey: () => setKey(newId()),
    };
}

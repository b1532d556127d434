import type { Template } from '@nodmark/core';
import { router, useNavigation } from 'expo-router';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { newId } from '../../services/newId';
import { releaseFiles, saveDraft, type Draft } from '../../stores/drafts.store';
import { currentMemberId } from '../../stores/session.store';
import type { Entries } from './typedValues';
import { useEntries, type EntriesForm } from './useEntries';

interface DraftInHand {
    draft: Draft;
    form: EntriesForm;
    isUnsaved: boolean;
    save: (draft: Draft) => Promise<void>;
    /** Makes the next submit a new request, rather than a repeat of one that went through. */
    renewKey: () => void;
}

const contentOf = ({ typed, files }: Entries): string =>
    JSON.stringify([typed, files.map((file) => file.id)]);

/** A draft while its form is open. */
export function useDraft(initial: Draft, template: Template): DraftInHand {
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

    const close = useEffectEvent(async () => {
        // A session that ends closes the form with no chance to ask.
        if (isUnsaved && currentMemberId() !== draft.memberId) await saveDraft(draft);
        await releaseFiles(draft, everHeldFileIds.current);
    });
    useEffect(() => () => void close(), []);

    return {
        draft,
        form,
        isUnsaved,
        renewKey: () => setKey(newId()),
        async save(saved) {
            await saveDraft(saved);
            setSavedContent(contentOf(saved));
            form.setFiles((files) =>
                files.map((file) => saved.files.find(({ id }) => id === file.id) ?? file),
            );
            // A reload now finds it.
            if (navigation.isFocused()) router.setParams({ draft: saved.id });
        },
    };
}

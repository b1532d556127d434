import { templateSchema, valuesSchema } from '@nodmark/core';
import { z } from 'zod';
import { create } from 'zustand';
import { keyValueStore } from '../services/keyValueStore';
import { localFiles } from '../services/localFiles';
import { currentMemberId, useSession } from './session.store';

const draftFileSchema = z.object({
    id: z.string(),
    fieldKey: z.string(),
    fileName: z.string(),
    mime: z.string(),
    sizeBytes: z.number(),
    /** False for a file that comes from an earlier request. */
    isOnDevice: z.boolean(),
    uploadId: z.string().nullable(),
});
export type DraftFile = z.infer<typeof draftFileSchema>;

/** Drafts outlive app updates: a change to this shape needs a new format and a migration. */
export const draftSchema = z.object({
    format: z.literal(1),
    id: z.string(),
    memberId: z.string(),
    idempotencyKey: z.string(),
    /** The form as it was when this was typed. */
    template: templateSchema,
    /** As typed. A copy field with no entry still follows its source. */
    typed: valuesSchema,
    files: z.array(draftFileSchema),
    resubmitOf: z.string().nullable(),
    savedAt: z.string(),
});
export type Draft = z.infer<typeof draftSchema>;

/** The signed-in member's drafts, newest first; null until they have been read. */
export const useDrafts = create<{ drafts: Draft[] | null }>(() => ({ drafts: null }));

useSession.subscribe(({ session }, before) => {
    if (session?.memberId !== before.session?.memberId) useDrafts.setState({ drafts: null });
});

// One key each, so that two windows cannot overwrite one another's.
const keyOf = (memberId: string, id: string): string => `draft:${memberId}:${id}`;

export async function loadDrafts(): Promise<void> {
    const memberId = currentMemberId();
    const keys = await keyValueStore.keysUnder(keyOf(memberId, ''));
    const stored = await Promise.all(keys.map((key) => keyValueStore.read(key)));
    const drafts = stored.flatMap((draft) => draftSchema.safeParse(draft).data ?? []);
    drafts.sort((a, b) => b.savedAt.localeCompare(a.savedAt));
    if (memberId === currentMemberId()) useDrafts.setState({ drafts });
}

export async function saveDraft(draft: Draft): Promise<void> {
    const savedAt = new Date().toISOString();
    await keyValueStore.write(keyOf(draft.memberId, draft.id), { ...draft, savedAt });
    await loadDrafts();
}

/** Frees the bytes of those files that the stored draft, if there is one, does not hold. */
export async function releaseFiles(
    { memberId, id }: Draft,
    fileIds: Iterable<string>,
): Promise<void> {
    const stored = draftSchema.safeParse(await keyValueStore.read(keyOf(memberId, id))).data;
    for (const fileId of fileIds) {
        if (!stored?.files.some((file) => file.id === fileId)) await localFiles.remove(fileId);
    }
}

export async function deleteDraft(draft: Draft): Promise<void> {
    await keyValueStore.remove([keyOf(draft.memberId, draft.id)]);
    await releaseFiles(
        draft,
        draft.files.map((file) => file.id),
    );
    await loadDrafts();
}

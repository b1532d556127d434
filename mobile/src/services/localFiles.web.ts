import { del, get, set } from 'idb-keyval';
import type { LocalFiles } from './device';

const keyOf = (id: string): string => `draft-file:${id}`;
const blobAt = async (uri: string): Promise<Blob> => (await fetch(uri)).blob();

export const localFiles: LocalFiles = {
    async keep(id, uri) {
        // Bytes rather than the blob, which may only point at a file that the user then moves.
        const bytes = await (await blobAt(uri)).arrayBuffer();
        await set(keyOf(id), bytes);
        return { sizeBytes: bytes.byteLength };
    },

    remove: (id) => del(keyOf(id)),

    async formPart(source, type) {
        const content = await ('uri' in source
            ? blobAt(source.uri)
            : get<ArrayBuffer>(keyOf(source.id)));
        if (!content) throw new Error('The browser no longer holds this file');
        return new Blob([content], { type });
    },

    offer(bytes, fileName) {
        // A blob shares the app's origin, so it never gets a type that a browser would run.
        const href = URL.createObjectURL(new Blob([bytes], { type: 'application/octet-stream' }));
        Object.assign(document.createElement('a'), { href, download: fileName }).click();
        setTimeout(() => URL.revokeObjectURL(href), 60_000);
        return Promise.resolve();
    },
};

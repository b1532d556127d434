import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { LocalFiles } from './device';

// Found by id each time, because iOS moves the app's folder when the app is updated.
const keptFile = (id: string): File => new File(Paths.document, `draft-file-${id}`);

export const localFiles: LocalFiles = {
    async keep(id, uri) {
        await new File(uri).copy(keptFile(id));
        return { sizeBytes: keptFile(id).size };
    },

    remove(id) {
        if (keptFile(id).exists) keptFile(id).delete();
        return Promise.resolve();
    },

    formPart(source, type) {
        const { uri } = 'uri' in source ? source : keptFile(source.id);
        // React Native streams a part of this shape from disk; the DOM's types know only blobs.
        return Promise.resolve({ uri, type, name: 'file' } as unknown as Blob);
    },

    async offer(bytes, fileName, mimeType) {
        const folder = new Directory(Paths.cache, 'shared');
        if (folder.exists) folder.delete();
        folder.create();
        // Given apart, a name keeps its [ ] and |, which Android refuses in a URI.
        const file = new File(`${folder.uri}/${encodeURIComponent(fileName)}`);
        file.create();
        file.write(new Uint8Array(bytes));
        await shareAsync(file.uri, { mimeType });
    },
};

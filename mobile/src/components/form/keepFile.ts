import { LIMITS } from '@nodmark/core';
import type { DocumentPickerAsset } from 'expo-document-picker';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { newId } from '../../services/newId';
import { localFiles } from '../../services/localFiles';
import type { DraftFile } from '../../stores/drafts.store';

const LARGE_PHOTO_BYTES = 1.5 * 1024 * 1024;
/** Enough to read an A4 page. It goes by area, so that a long till receipt stays legible. */
const PHOTO_PIXELS = 5_000_000;

async function shrinkPhoto(uri: string): Promise<string> {
    const context = ImageManipulator.manipulate(uri);
    const { width, height } = await context.renderAsync();
    const scale = Math.sqrt(PHOTO_PIXELS / (width * height));
    if (scale >= 1) return uri;
    const smaller = await context.resize({ width: Math.round(width * scale) }).renderAsync();
    return (await smaller.saveAsync({ format: SaveFormat.JPEG, compress: 0.82 })).uri;
}

/** Takes a picked file into the draft's keeping. Gives null for one that is too large. */
export async function keepFile(
    picked: DocumentPickerAsset,
    fieldKey: string,
): Promise<DraftFile | null> {
    const { name: fileName, size = 0 } = picked;
    const mime = picked.mimeType?.length ? picked.mimeType : 'application/octet-stream';
    const isLargePhoto = mime === 'image/jpeg' && size > LARGE_PHOTO_BYTES;
    if (size > LIMITS.fileBytes && !isLargePhoto) return null;

    // A photo that cannot be decoded is still the user's file, and goes as it is.
    const uri = isLargePhoto ? await shrinkPhoto(picked.uri).catch(() => picked.uri) : picked.uri;
    const id = newId();
    const { sizeBytes } = await localFiles.keep(id, uri);
    if (sizeBytes <= LIMITS.fileBytes)
        return { id, fieldKey, fileName, mime, sizeBytes, isOnDevice: true, uploadId: null };
    await localFiles.remove(id);
    return null;
}

import { uploadSchema, type ApprovalRequest, type Upload, type UploadPurpose } from '@nodmark/core';
import { z } from 'zod';
import { localFiles } from '../services/localFiles';
import type { Resource } from '../stores/cache.store';
import { call, send } from './client';

const fetchBytes = async (url: string): Promise<ArrayBuffer> =>
    (await send({ url, responseType: 'arraybuffer' })) as ArrayBuffer;

async function fetchPngUri(url: string): Promise<string> {
    const bytes = new Uint8Array(await fetchBytes(url));
    return `data:image/png;base64,${btoa(Array.from(bytes, (byte) => String.fromCharCode(byte)).join(''))}`;
}

export const uploadsApi = {
    upload(
        purpose: UploadPurpose,
        file: Blob,
        fileName: string,
        onProgress?: (share: number) => void,
    ): Promise<Upload> {
        const data = new FormData();
        data.append('purpose', purpose);
        // A field of its own, because React Native percent-encodes the name in the file's part.
        data.append('fileName', fileName);
        data.append('file', file);
        return call(uploadSchema, {
            method: 'POST',
            url: '/uploads',
            data,
            headers: { 'Content-Type': 'multipart/form-data' },
            onUploadProgress: ({ progress = 0 }) => onProgress?.(progress),
        });
    },

    /** A data URI, because an image cannot send the token. An upload never changes. */
    signatureImage(id: string): Resource<string> {
        const key = `/uploads/${id}`;
        return {
            key,
            topics: [],
            schema: z.string(),
            fetch: async (shown) => shown ?? fetchPngUri(key),
        };
    },

    async download({ id, fileName, mime }: Upload): Promise<void> {
        await localFiles.offer(await fetchBytes(`/uploads/${id}`), fileName, mime);
    },

    async downloadRecord({ id, serialNo }: ApprovalRequest): Promise<void> {
        const bytes = await fetchBytes(`/requests/${id}/record.pdf`);
        await localFiles.offer(bytes, `Nodmark-${serialNo}.pdf`, 'application/pdf');
    },
};

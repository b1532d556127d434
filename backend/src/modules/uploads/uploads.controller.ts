import type { RequestHandler } from 'express';
import { v7 as newId } from 'uuid';
import { parse, pathId, send } from '../../utils/http';
import { receiveFile } from './receiveFile';
import { readUpload, recordUpload } from './uploads.service';
import { uploadFormSchema } from './uploads.validation';

/** Types that cannot carry a script into a page. Anything else is served as plain bytes. */
const INERT_TYPE = /^(image\/(png|jpeg|gif|webp)|application\/pdf)$/;

export const postUpload: RequestHandler = async (req, res) => {
    const id = newId();
    try {
        const stored = await receiveFile(req, res, id);
        const { purpose, fileName, mime } = parse(uploadFormSchema, {
            fileName: req.file?.originalname,
            ...(req.body as object),
            mime: req.file?.mimetype,
        });
        const upload = { id, fileName, mime, ...stored };
        await recordUpload(req.context, upload, purpose);
        send(res, upload, 201);
    } catch (error) {
        await req.services.files.remove(id);
        throw error;
    }
};

export const getUpload: RequestHandler = async (req, res) => {
    const { id, fileName, mime } = await readUpload(req.context, pathId(req));
    res.attachment(fileName)
        .type(INERT_TYPE.test(mime) ? mime : 'application/octet-stream')
        .set('Content-Security-Policy', "sandbox; default-src 'none'")
        .sendFile(req.services.files.pathOf(id), { dotfiles: 'allow', cacheControl: false });
};

import type { RequestHandler } from 'express';
import { pathId, send } from '../../utils/http';
import { makeRecord } from '../records/records.service';
import { verifyRequest } from './verifyRequest';

export const getVerification: RequestHandler = async (req, res) => {
    send(res, (await verifyRequest(req.context, pathId(req))).verification);
};

export const getSeals: RequestHandler = async (req, res) => {
    send(res, (await verifyRequest(req.context, pathId(req))).seals);
};

export const getRecord: RequestHandler = async (req, res) => {
    const { fileName, pdf } = await makeRecord(req.context, pathId(req));
    res.attachment(fileName).send(pdf);
};

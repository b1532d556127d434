import { inboxQuerySchema } from '@nodmark/core';
import type { RequestHandler } from 'express';
import { parse, sendPage } from '../../utils/http';
import { listInbox } from './inbox.service';

export const getInbox: RequestHandler = async (req, res) => {
    sendPage(res, await listInbox(req.context, parse(inboxQuerySchema, req.query)));
};

import type { RequestHandler } from 'express';
import { pathId, send } from '../../utils/http';
import { listNotifications, markRead } from './notifications.service';

export const getNotifications: RequestHandler = async (req, res) => {
    send(res, await listNotifications(req.context, pathId(req)));
};

export const postRead: RequestHandler = async (req, res) => {
    await markRead(req.context, pathId(req));
    send(res, null);
};

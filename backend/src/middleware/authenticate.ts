import { Refusal } from '@nodmark/core';
import type { RequestHandler } from 'express';
import { findCaller } from '../modules/auth/sessions';
import { sha256 } from '../utils/secrets';

/** Reloads the member on every call, so that a deactivation or demotion counts at once. */
export const authenticate: RequestHandler = async (req, _res, next) => {
    const token = /^Bearer (\S+)$/i.exec(req.headers.authorization ?? '')?.[1];
    const caller = token && (await findCaller(req.services, sha256(token)));
    if (!caller) throw new Refusal('signed_out');
    req.context = { ...req.services, caller };
    next();
};

export const adminsOnly: RequestHandler = (req, _res, next) => {
    if (req.context.caller.role !== 'admin') throw new Refusal('not_allowed');
    next();
};

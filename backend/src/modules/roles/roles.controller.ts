import { approverRoleInputSchema } from '@nodmark/core';
import type { RequestHandler } from 'express';
import { parse, pathId, send } from '../../utils/http';
import { loadRoles } from '../members/directory';
import { createRole, removeRole, replaceRole } from './roles.service';

export const getRoles: RequestHandler = async ({ context: { db, caller } }, res) => {
    send(res, await loadRoles(db, caller.orgId));
};

export const postRole: RequestHandler = async (req, res) => {
    send(res, await createRole(req.context, parse(approverRoleInputSchema, req.body)), 201);
};

export const putRole: RequestHandler = async (req, res) => {
    const role = { id: pathId(req), ...parse(approverRoleInputSchema, req.body) };
    send(res, await replaceRole(req.context, role));
};

export const deleteRole: RequestHandler = async (req, res) => {
    await removeRole(req.context, pathId(req));
    send(res, null);
};

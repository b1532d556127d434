import {
    pageQuerySchema,
    reassign,
    reassignmentSchema,
    remind,
    requestsQuerySchema,
    submissionSchema,
    withdraw,
    type Command,
} from '@nodmark/core';
import type { Request, RequestHandler } from 'express';
import { idempotencyKeyOf, parse, pathId, send, sendPage } from '../../utils/http';
import { changeRequest } from './changeRequest';
import { listMyRequests, listOpenRequests } from './listRequests';
import { readRequest } from './loadRequest';
import { submitRequest } from './submitRequest';

export const postRequest: RequestHandler = async (req, res) => {
    const submission = parse(submissionSchema, req.body);
    send(res, await submitRequest(req.context, submission, idempotencyKeyOf(req)), 201);
};

export const getMyRequests: RequestHandler = async (req, res) => {
    sendPage(res, await listMyRequests(req.context, parse(requestsQuerySchema, req.query)));
};

export const getOpenRequests: RequestHandler = async (req, res) => {
    sendPage(res, await listOpenRequests(req.context, parse(pageQuerySchema, req.query)));
};

export const getRequest: RequestHandler = async (req, res) => {
    send(res, await readRequest(req.context, pathId(req)));
};

function requestAction(commandOf: (req: Request) => Command): RequestHandler {
    return async (req, res) => {
        const request = await readRequest(req.context, pathId(req));
        send(res, await changeRequest(req.context, request, commandOf(req)));
    };
}

export const postWithdraw = requestAction(() => withdraw);
export const postRemind = requestAction(() => remind);
export const postReassign = requestAction((req) => reassign(parse(reassignmentSchema, req.body)));

import {
    approvalSchema,
    rejectionSchema,
    release,
    stepAside,
    take,
    type Command,
} from '@nodmark/core';
import type { RequestHandler } from 'express';
import { idempotencyKeyOf, parse, pathId, send } from '../../utils/http';
import { actOnTask, approveTask, rejectTask } from './tasks.service';

export const postApprove: RequestHandler = async (req, res) => {
    const approval = parse(approvalSchema, req.body);
    send(res, await approveTask(req.context, pathId(req), approval, idempotencyKeyOf(req)));
};

export const postReject: RequestHandler = async (req, res) => {
    const { comment } = parse(rejectionSchema, req.body);
    send(res, await rejectTask(req.context, pathId(req), comment, idempotencyKeyOf(req)));
};

function taskAction(commandFor: (taskId: string) => Command): RequestHandler {
    return async (req, res) => {
        const taskId = pathId(req);
        send(res, await actOnTask(req.context, taskId, commandFor(taskId)));
    };
}

export const postTake = taskAction(take);
export const postRelease = taskAction(release);
export const postStepAside = taskAction(stepAside);

import {
    inboxRowSchema,
    notificationSchema,
    requestRowSchema,
    requestSchema,
    verificationSchema,
    type Approval,
    type ApprovalRequest,
    type InboxTab,
    type Reassignment,
    type RequestStatus,
    type Submission,
} from '@nodmark/core';
import { z } from 'zod';
import { remember, shownData, type Resource } from '../stores/cache.store';
import { call, change } from './client';
import { pagedResource, resource } from './resources';

const one = (id: string): Resource<ApprovalRequest> =>
    resource(`/requests/${encodeURIComponent(id)}`, requestSchema, `request:${id}`);

async function act(url: string, data?: object, idempotencyKey?: string): Promise<ApprovalRequest> {
    const headers = { 'Idempotency-Key': idempotencyKey };
    const request = await change('requests', requestSchema, { url, data, headers });
    // A live update may already have brought something newer than this answer.
    const shownEvents = shownData(one(request.id))?.history.length ?? 0;
    if (request.history.length > shownEvents) remember(one(request.id), request);
    return request;
}

export const requestsApi = {
    one,
    mine: (status?: RequestStatus) =>
        pagedResource(status ? `/requests?status=${status}` : '/requests', requestRowSchema),
    open: pagedResource('/requests/open', requestRowSchema),
    inbox: (tab: InboxTab) => pagedResource(`/inbox?tab=${tab}`, inboxRowSchema),

    submit: (submission: Submission, key: string) => act('/requests', submission, key),
    withdraw: (id: string) => act(`/requests/${id}/withdraw`),
    remind: (id: string) => act(`/requests/${id}/remind`),
    reassign: (id: string, details: Reassignment) => act(`/requests/${id}/reassign`, details),

    approve: (taskId: string, approval: Approval, key: string) =>
        act(`/tasks/${taskId}/approve`, approval, key),
    reject: (taskId: string, comment: string, key: string) =>
        act(`/tasks/${taskId}/reject`, { comment }, key),
    take: (taskId: string) => act(`/tasks/${taskId}/take`),
    release: (taskId: string) => act(`/tasks/${taskId}/release`),
    stepAside: (taskId: string) => act(`/tasks/${taskId}/step-aside`),

    markRead: (id: string) => change('requests', z.null(), { url: `/requests/${id}/read` }),
    notifications: (id: string) =>
        call(z.array(notificationSchema), { url: `/requests/${id}/notifications` }),
    verify: (id: string) => call(verificationSchema, { url: `/requests/${id}/verification` }),
};

import {
    approverRoleSchema,
    memberSchema,
    meSchema,
    type ApproverRoleInput,
    type MemberChange,
    type ProfileChange,
} from '@nodmark/core';
import { z } from 'zod';
import { change } from './client';
import { resource } from './resources';

export const membersApi = {
    me: resource('/me', meSchema, 'members', 'organisation', 'requests'),
    all: resource('/members', z.array(memberSchema), 'members'),
    roles: resource('/roles', z.array(approverRoleSchema), 'members'),

    changeProfile: (data: ProfileChange) =>
        change('members', memberSchema, { method: 'PATCH', url: '/me', data }),
    change: (id: string, data: MemberChange) =>
        change('members', memberSchema, { method: 'PATCH', url: `/members/${id}`, data }),
    invite: (email: string) =>
        change('organisation', z.unknown(), { url: '/members', data: { email } }),
    saveRole: (id: string | undefined, data: ApproverRoleInput) =>
        change(
            'members',
            approverRoleSchema,
            id ? { method: 'PUT', url: `/roles/${id}`, data } : { url: '/roles', data },
        ),
    deleteRole: (id: string) =>
        change('members', z.null(), { method: 'DELETE', url: `/roles/${id}` }),
};

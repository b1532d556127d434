import { organisationSchema, type OrganisationChange } from '@nodmark/core';
import { call, change } from './client';

export const organisationApi = {
    read: () => call(organisationSchema, { url: '/organisation' }),
    change: (data: OrganisationChange) =>
        change('organisation', organisationSchema, { method: 'PATCH', url: '/organisation', data }),
    replaceInviteCode: () =>
        change('organisation', organisationSchema, { url: '/organisation/invite-code' }),
    purchase: (seats: number) =>
        change('organisation', organisationSchema, {
            url: '/organisation/purchase',
            data: { seats },
        }),
};

import { createDirectory, type ApproverRole, type Directory, type Member } from '@nodmark/core';
import { useMemo } from 'react';
import { membersApi } from '../api/members.api';
import { useResource, type Reading } from './useResource';

export interface People {
    members: Member[];
    roles: ApproverRole[];
    directory: Directory;
}

export function usePeople(): Reading<People> {
    const members = useResource(membersApi.all);
    const roles = useResource(membersApi.roles);
    const data = useMemo(
        () =>
            members.data &&
            roles.data && {
                members: members.data,
                roles: roles.data,
                directory: createDirectory(members.data, roles.data),
            },
        [members.data, roles.data],
    );
    return {
        data,
        error: members.error ?? roles.error,
        reload: () => Promise.all([members.reload(), roles.reload()]),
    };
}

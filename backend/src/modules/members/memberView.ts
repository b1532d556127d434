import type { Member } from '@nodmark/core';
import type { MemberRow } from '../../db/schema';

export function memberView(row: MemberRow, viewer: Pick<Member, 'id' | 'role'>): Member {
    const { id, orgId, displayName, role, title, managerId, successorId, active, locale } = row;
    const email = viewer.role === 'admin' || viewer.id === id ? row.email : undefined;
    return { id, orgId, displayName, email, role, title, managerId, successorId, active, locale };
}

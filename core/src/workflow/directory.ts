import type { Person } from '../schemas/common';
import type { ApproverRole, Member } from '../schemas/members';

export type DirectoryMember = Pick<
    Member,
    'id' | 'displayName' | 'role' | 'managerId' | 'successorId' | 'active'
>;

/** An organisation's people at one moment. */
export interface Directory {
    members: Map<string, DirectoryMember>;
    /** The active members of `admin`, `member` and each approver role's id. */
    roles: Map<string, DirectoryMember[]>;
}

export function createDirectory(everyone: DirectoryMember[], roles: ApproverRole[]): Directory {
    const members = new Map(everyone.map((member) => [member.id, member]));
    const active = everyone.filter((member) => member.active);
    const directory: Directory = {
        members,
        roles: new Map([
            ['member', active],
            ['admin', active.filter((member) => member.role === 'admin')],
        ]),
    };
    for (const role of roles) directory.roles.set(role.id, activeAmong(role.memberIds, directory));
    return directory;
}

export function activeAmong(
    ids: (string | null | undefined)[],
    directory: Directory,
): DirectoryMember[] {
    return ids.flatMap((id) => {
        const member = id ? directory.members.get(id) : undefined;
        return member?.active ? [member] : [];
    });
}

export const adminsOf = (directory: Directory): DirectoryMember[] =>
    directory.roles.get('admin') ?? [];

export function personOf(member: Pick<Member, 'id' | 'displayName'>): Person {
    return { id: member.id, name: member.displayName };
}

export function wouldLoop(memberId: string, managerId: string, directory: Directory): boolean {
    const chain = new Set([managerId]);
    for (const id of chain) {
        const above = directory.members.get(id)?.managerId;
        if (above) chain.add(above);
    }
    return chain.has(memberId);
}

import type { Person } from '../schemas/common';
import type { TaskOrigin } from '../schemas/requests';
import type { Step } from '../schemas/templates';
import { activeAmong, adminsOf, personOf, type Directory, type DirectoryMember } from './directory';

export interface Assignment {
    approver: Person;
    origin: TaskOrigin;
    inPlaceOf: Person | null;
}

/** What decides who may be asked at a step. */
export interface Circumstances {
    directory: Directory;
    applicantId: string | null;
    earlierApproverIds: string[];
}

export function assign(
    member: DirectoryMember,
    origin: TaskOrigin,
    inPlaceOf?: Person,
): Assignment {
    return { approver: personOf(member), origin, inPlaceOf: inPlaceOf ?? null };
}

export function qualifies(memberId: string, step: Step, given: Circumstances): boolean {
    if (!step.independent) return true;
    return memberId !== given.applicantId && !given.earlierApproverIds.includes(memberId);
}

/** For a step with nobody left: the admins who qualify or, failing that, all of them. */
export function fallToAdmins(step: Step, given: Circumstances): Assignment[] {
    const admins = adminsOf(given.directory);
    const qualified = admins.filter((admin) => qualifies(admin.id, step, given));
    return qualified.length > 0
        ? qualified.map((admin) => assign(admin, 'fallback'))
        : admins.map((admin) => assign(admin, 'independence_waived'));
}

/** Who acts for a deactivated member in an "all" step. */
export function successorOf(
    leaver: DirectoryMember,
    inStepIds: string[],
    { directory, applicantId }: Circumstances,
): DirectoryMember | undefined {
    const admins = adminsOf(directory);
    const candidates = [...activeAmong([leaver.successorId], directory), ...admins];
    return (
        candidates.find(({ id }) => id !== applicantId && !inStepIds.includes(id)) ??
        admins.find(({ id }) => id !== applicantId) ??
        admins[0]
    );
}

function namedBy(step: Step, { directory, applicantId }: Circumstances): DirectoryMember[] {
    switch (step.approverKind) {
        case 'members':
            return activeAmong([...new Set(step.approverIds)], directory);
        case 'role':
            return directory.roles.get(step.role ?? '') ?? [];
        case 'manager':
            return activeAmong([directory.members.get(applicantId ?? '')?.managerId], directory);
    }
}

/** Who is asked if the step starts now. The previews and the server both call this. */
export function resolveApprovers(step: Step, given: Circumstances): Assignment[] {
    const assignments = namedBy(step, given)
        .filter((member) => qualifies(member.id, step, given))
        .map((member) => assign(member, 'named'));

    if (step.mode === 'all' && step.approverKind === 'members') {
        for (const id of new Set(step.approverIds)) {
            const leaver = given.directory.members.get(id);
            if (!leaver || leaver.active) continue;
            const inStepIds = assignments.map(({ approver }) => approver.id);
            const successor = successorOf(leaver, inStepIds, given);
            if (successor && !inStepIds.includes(successor.id)) {
                assignments.push(assign(successor, 'successor', personOf(leaver)));
            }
        }
    }
    return assignments.length > 0 ? assignments : fallToAdmins(step, given);
}

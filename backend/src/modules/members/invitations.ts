import { DAY_MS, Refusal } from '@nodmark/core';
import { and, eq, lte, type SQL } from 'drizzle-orm';
import type { Context, Services } from '../../context';
import type { Queries } from '../../db/database';
import { found } from '../../db/rows';
import { members, organisations, type OrganisationRow } from '../../db/schema';
import { enqueue, type JobPayloads } from '../../jobs/queue';
import { randomCode } from '../../utils/secrets';
import { addMs, dayIn } from '../../utils/time';
import { WORDING } from '../notifications/wording';

const INVITE_MS = 7 * DAY_MS;

export function newInvite(now: string): Pick<OrganisationRow, 'inviteCode' | 'inviteExpiresAt'> {
    return { inviteCode: randomCode(), inviteExpiresAt: addMs(now, INVITE_MS) };
}

export async function replaceInviteCode(
    db: Queries,
    orgId: string,
    now: string,
    onlyIf?: SQL,
): Promise<void> {
    await db
        .update(organisations)
        .set(newInvite(now))
        .where(and(eq(organisations.id, orgId), onlyIf));
}

export async function invite(context: Context, email: string): Promise<void> {
    const { db, mailer, throttle, live, caller, now } = context;
    if (!mailer) throw new Refusal('mail_not_set_up');
    await throttle.spend('invitationMail', caller.orgId);
    await replaceInviteCode(db, caller.orgId, now(), lte(organisations.inviteExpiresAt, now()));
    await enqueue(db, 'mailInvitation', { email, inviterId: caller.id });
    live.toEveryone(caller.orgId, { type: 'organisation' });
}

export async function mailInvitation(
    { db, mailer, settings }: Services,
    { email, inviterId }: JobPayloads['mailInvitation'],
): Promise<void> {
    const { inviter, organisation } = found(
        await db
            .select({ inviter: members, organisation: organisations })
            .from(members)
            .innerJoin(organisations, eq(organisations.id, members.orgId))
            .where(eq(members.id, inviterId)),
    );
    // The code was replaced when they left, and the new one is not theirs to hand out.
    if (!inviter.active) return;

    const code = organisation.inviteCode;
    const mail = WORDING[inviter.locale].invitation({
        inviterName: inviter.displayName,
        organisationName: organisation.name,
        code,
        lastDay: dayIn(organisation.timeZone, organisation.inviteExpiresAt),
        link: settings.PUBLIC_URL ? new URL(`/sign-up?code=${code}`, settings.PUBLIC_URL).href : '',
    });
    await mailer?.send({ to: email, ...mail });
}

import { DAY_MS } from './limits';
import type { Organisation } from './schemas/organisation';

export const TRIAL = { days: 15, seats: 50 } as const;

type Terms = Pick<Organisation, 'subscriptionStatus' | 'trialEndsAt'>;

/** A trial expires by the clock, with nothing stored when it does. */
export function subscriptionAt(
    { subscriptionStatus, trialEndsAt }: Terms,
    now: string,
): Pick<Organisation, 'subscriptionStatus' | 'trialDaysLeft'> {
    const left = Math.max(0, Math.ceil((Date.parse(trialEndsAt) - Date.parse(now)) / DAY_MS));
    const lapsed = subscriptionStatus === 'trial' && left === 0;
    return { subscriptionStatus: lapsed ? 'expired' : subscriptionStatus, trialDaysLeft: left };
}

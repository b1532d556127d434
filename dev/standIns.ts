import type { Services } from '@nodmark/backend/context';
import { organisations } from '@nodmark/backend/db/schema/index';
import { LiveListener } from '@nodmark/backend/modules/live/liveListener';
import { setSubscription } from '@nodmark/backend/modules/organisations/subscriptions';
import type { Mailer } from '@nodmark/backend/services/mailer';
import type { PushSender } from '@nodmark/backend/services/pushSender';
import { logFailure } from '@nodmark/backend/utils/logger';

export const printingMailer: Mailer = {
    send({ to, subject, text }) {
        console.log(`\nMail to ${to}: ${subject}\n\n${text}\n`);
        return Promise.resolve();
    },
};

export const printingPush: PushSender = {
    send({ title, message }) {
        console.log(`Push: ${title}. ${message}`);
        return Promise.resolve('sent');
    },
};

/** Stands in for the operator, who would confirm a purchase with `npm run admin`. */
export async function confirmPurchasesAtOnce(services: Services): Promise<LiveListener> {
    async function confirm(): Promise<void> {
        for (const { id, requestedSeats } of await services.db.select().from(organisations)) {
            if (requestedSeats) await setSubscription(services, id, { status: 'active' });
        }
    }

    const listener = new LiveListener(services.settings.DATABASE_URL, {
        onBroadcast({ event }) {
            if (event?.type === 'organisation')
                confirm().catch(logFailure('Could not confirm a purchase'));
        },
        onLost: () => undefined,
    });
    await listener.connect();
    return listener;
}

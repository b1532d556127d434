import { sql } from 'drizzle-orm';
import { run, type Task } from 'graphile-worker';
import type { Services } from '../context';
import { isDatabaseUnavailable } from '../db/errors';
import { mailResetCode } from '../modules/auth/passwordReset';
import { removeExpiredSessions } from '../modules/auth/sessions';
import { mailInvitation } from '../modules/members/invitations';
import { deliverPush } from '../modules/notifications/deliverPush';
import { removeUnusedUploads } from '../modules/uploads/uploads.service';
import { describeError, logFailure } from '../utils/logger';
import { jobLogger, type JobPayloads } from './queue';

type Job<Payload> = (services: Services, payload: Payload, isRetry: boolean) => Promise<void>;

const JOBS: { [Name in keyof JobPayloads]: Job<JobPayloads[Name]> } = {
    push: deliverPush,
    mailInvitation,
    mailResetCode,
    async tidy(services) {
        await removeExpiredSessions(services);
        await removeUnusedUploads(services);
    },
};

const RESCUE_EVERY_MS = 15_000;

/** The queue would leave a killed server's jobs locked for four hours. None takes a minute. */
async function rescueAbandonedJobs({ db }: Services): Promise<void> {
    await db.execute(sql`
        select graphile_worker.force_unlock_workers(array(
            select distinct locked_by from graphile_worker.jobs
            where locked_at < now() - interval '1 minute'
        ))`);
}

/**
 * The queue records a job's end without awaiting the query, so an outage at that moment would end
 * the process. The job stays locked instead, and is rescued.
 */
function outliveOutage(error: unknown): void {
    if (!isDatabaseUnavailable(error)) throw error;
    logFailure('Could not record the end of a job')(error);
}

export async function startJobs(services: Services): Promise<{ stop(): Promise<void> }> {
    const asTask =
        (job: Job<never>): Task =>
        (payload, { job: { attempts } }) =>
            job(services, payload as never, attempts > 1).catch((error: unknown) => {
                // The queue logs and stores this message, so it must not quote a query.
                throw new Error(describeError(error));
            });

    await rescueAbandonedJobs(services);
    process.on('unhandledRejection', outliveOutage);
    const runner = await run({
        pgPool: services.db.$client,
        logger: jobLogger,
        concurrency: 8,
        noHandleSignals: true,
        crontab: '17 * * * * tidy',
        taskList: Object.fromEntries(
            Object.entries(JOBS).map(([name, job]) => [name, asTask(job)]),
        ),
    });
    const rescue = setInterval(() => {
        rescueAbandonedJobs(services).catch(logFailure('Could not look for abandoned jobs'));
    }, RESCUE_EVERY_MS);

    return {
        async stop() {
            clearInterval(rescue);
            await runner.stop();
        },
    };
}

import { emailSchema, idSchema, LIMITS, subscriptionStatusSchema } from '@nodmark/core';
import { Argument, InvalidArgumentError, program } from 'commander';
import { z } from 'zod';
import { parseSettings, readEnvironment } from './config/settings';
import { openDatabase, type Database } from './db/database';
import { migrate } from './db/migrate';
import { issueResetCode, RESET_CODE_MINUTES } from './modules/auth/passwordReset';
import { LivePublisher } from './modules/live/livePublisher';
import { listSubscriptions, setSubscription } from './modules/organisations/subscriptions';
import { describeError } from './utils/logger';

const now = (): string => new Date().toISOString();

function parsedBy<T>(schema: z.ZodType<T>, expected: string): (text: string) => T {
    return (text) => {
        const result = schema.safeParse(text);
        if (!result.success) throw new InvalidArgumentError(`Give ${expected}.`);
        return result.data;
    };
}

async function withDatabase(work: (db: Database) => Promise<void>): Promise<void> {
    const { DATABASE_URL } = parseSettings(readEnvironment());
    await migrate(DATABASE_URL);
    const db = openDatabase(DATABASE_URL);
    try {
        await work(db);
    } finally {
        await db.$client.end();
    }
}

program.name('npm run admin --').description("The operator's commands for a Nodmark server");

program
    .command('organisations')
    .description('list organisations, with their subscriptions and the seats they have asked for')
    .action(() =>
        withDatabase(async (db) => {
            console.table(await listSubscriptions({ db, now }));
        }),
    );

program
    .command('subscription')
    .description("set an organisation's subscription")
    .argument('<organisation>', 'its id', parsedBy(idSchema, 'an id from "organisations"'))
    .addArgument(new Argument('<status>').choices(subscriptionStatusSchema.options))
    .option(
        '--seats <number>',
        'seats (default: those asked for when activating, otherwise unchanged)',
        parsedBy(z.coerce.number().int().min(1).max(LIMITS.seats), `1 to ${LIMITS.seats}`),
    )
    .action((orgId: string, status: string, { seats }: { seats?: number }) =>
        withDatabase(async (db) => {
            const live = new LivePublisher(db);
            const terms = { status: subscriptionStatusSchema.parse(status), seats };
            const changed = await setSubscription({ db, live }, orgId, terms);
            await live.flush();
            console.log(`${changed.name}: ${changed.subscriptionStatus}, ${changed.seats} seats`);
        }),
    );

program
    .command('reset-code')
    .description('issue a password-reset code, for a server without mail')
    .argument('<email>', "the member's address", parsedBy(emailSchema, 'an e-mail address'))
    .action((email: string) =>
        withDatabase(async (db) => {
            const issued = await issueResetCode({ db, now }, email);
            if (!issued) throw new Error(`No active member has the address ${email}`);
            console.log(`${issued.code} (works once, for ${RESET_CODE_MINUTES} minutes)`);
        }),
    );

await program.parseAsync().catch((error: unknown) => program.error(describeError(error)));

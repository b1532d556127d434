import { createStorage } from '../support/database';
import { startServer } from '../support/server';
import { startMailServer, startRelay } from '../support/standIns';

/** For tests that break things: an empty database, a relay and a mail server for each. */
export function withOwnServers() {
    const own = { storage: null, relay: null, mail: null, start, hurryJobs };
    const started = [];

    async function start() {
        const { storage, relay, mail } = own;
        const server = await startServer({
            ...storage.settings,
            PUSH_RELAY_URL: relay.url,
            SMTP_URL: `${mail.url}?greetingTimeout=500`,
            PUBLIC_URL: 'https://approvals.example.test',
        });
        started.push(server);
        return server;
    }

    /** Skips the waits between a job's tries. */
    function hurryJobs() {
        return own.storage.sql(`
            select graphile_worker.reschedule_jobs(array(select id from graphile_worker.jobs), now())`);
    }

    beforeEach(async () => {
        [own.storage, own.relay, own.mail] = await Promise.all([
            createStorage(),
            startRelay(),
            startMailServer(),
        ]);
    });
    afterEach(async () => {
        await Promise.all(started.splice(0).map((server) => server.stop('SIGKILL')));
        await Promise.all([own.storage.drop(), own.relay.stop(), own.mail.stop()]);
    });
    return own;
}

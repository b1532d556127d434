import { once } from 'node:events';
import http from 'node:http';
import type { AddressInfo } from 'node:net';
import { createApp } from './app';
import type { ChosenServices, Services } from './context';
import { openDatabase } from './db/database';
import { migrate } from './db/migrate';
import { startJobs } from './jobs/runner';
import { LiveHub } from './modules/live/liveHub';
import { LivePublisher } from './modules/live/livePublisher';
import { RecordPrinter } from './modules/records/recordPrinter';
import { FileStore } from './services/fileStore';
import { openSealKeys } from './services/sealKeys';
import { Throttle } from './services/throttle';

const SHUTDOWN_GRACE_MS = 20_000;
/** Longer than proxies keep an idle connection, or they would reuse one as it closes. */
const KEEP_ALIVE_MS = 130_000;

export interface RunningServer {
    port: number;
    services: Services;
    /** Finishes the calls in hand, then lets go of everything. */
    stop(): Promise<void>;
}

async function openServices(chosen: ChosenServices): Promise<Services> {
    const { DATABASE_URL, DATA_DIR } = chosen.settings;
    await migrate(DATABASE_URL);
    const db = openDatabase(DATABASE_URL);
    const files = new FileStore(DATA_DIR);
    await files.prepare();
    return {
        ...chosen,
        db,
        files,
        sealKeys: await openSealKeys(DATA_DIR),
        throttle: new Throttle(db),
        live: new LivePublisher(db),
        printer: new RecordPrinter(),
    };
}

async function drain(server: http.Server): Promise<void> {
    // A kept-alive connection falls idle only as its call ends, so keep looking.
    const sweep = setInterval(() => server.closeIdleConnections(), 50);
    const deadline = setTimeout(() => server.closeAllConnections(), SHUTDOWN_GRACE_MS);
    await once(server.close(), 'close');
    clearInterval(sweep);
    clearTimeout(deadline);
}

export async function createServer(chosen: ChosenServices): Promise<RunningServer> {
    const services = await openServices(chosen);
    const server = http.createServer({ keepAliveTimeout: KEEP_ALIVE_MS }, createApp(services));
    const hub = await LiveHub.start(services, server);
    await once(server.listen(chosen.settings.PORT, chosen.settings.HOST), 'listening');
    const jobs = await startJobs(services);

    return {
        port: (server.address() as AddressInfo).port,
        services,
        async stop() {
            await Promise.all([drain(server), hub.stop(), jobs.stop()]);
            await Promise.all([services.live.flush(), services.printer.stop()]);
            await services.db.$client.end();
        },
    };
}

import { parseSettings, readEnvironment } from '@nodmark/backend/config/settings';
import { createServer } from '@nodmark/backend/server';
import { describeError } from '@nodmark/backend/utils/logger';
import { startAppServer } from './appServer';
import { DATA_DIR, markSampleLoaded, prepareDatabase } from './database';
import { requireFreePort } from './ports';
import { loadSampleOffice } from './sampleOffice/load';
import { PASSWORD, PEOPLE } from './sampleOffice/people';
import { confirmPurchasesAtOnce, printingMailer, printingPush } from './standIns';

async function run(): Promise<void> {
    const environment = readEnvironment();
    const { HOST, PORT, DATABASE_URL } = parseSettings({
        DATABASE_URL: 'postgres://postgres@127.0.0.1:5432',
        ...environment,
    });
    const appPort = Number(environment.APP_PORT ?? 8081);
    await requireFreePort(HOST, PORT, 'PORT');
    await requireFreePort('localhost', appPort, 'APP_PORT');

    const isLocal = HOST === '127.0.0.1' || HOST === 'localhost';
    const appUrl = `http://localhost:${appPort}`;
    const database = await prepareDatabase(DATABASE_URL);
    const server = await createServer({
        settings: parseSettings({
            ...environment,
            DATABASE_URL: database.url,
            DATA_DIR,
            PUBLIC_URL: appUrl,
        }),
        mailer: printingMailer,
        push: printingPush,
        webAppDir: null,
        now: () => new Date().toISOString(),
    });
    if (database.isNew) await loadSampleOffice(server.services).then(markSampleLoaded);
    const operator = await confirmPurchasesAtOnce(server.services);

    const app = startAppServer({ port: appPort, apiUrl: `http://${HOST}:${server.port}`, isLocal });
    process.on('SIGINT', app.stop).on('SIGTERM', app.stop);
    if (await app.isReady) {
        const logins = Object.values(PEOPLE).map(
            ({ email, about }) => `  ${email.padEnd(22)}${about}`,
        );
        console.log(
            `\nNodmark is at ${appUrl}\n\nTest logins, all with the password ${PASSWORD}\n${logins.join('\n')}\n`,
        );
    }
    await app.ended;
    await operator.stop();
    await server.stop();
}

await run().catch((error: unknown) => {
    console.error(describeError(error));
    process.exit(1);
});

import { createStorage, query } from './database';
import { startServer } from './server';

/** Starts the servers that a whole run shares. Each test works in an organisation of its own. */
export async function startSharedServers(count) {
    const storage = await createStorage();
    const starts = Array.from({ length: count }, () => startServer(storage.settings));
    const servers = await Promise.all(starts);
    const urls = servers.map((server) => server.url);
    process.env.SHARED_SERVERS = JSON.stringify({ urls, settings: storage.settings });

    return async () => {
        await Promise.all(servers.map((server) => server.stop()));
        await storage.drop();
    };
}

export function shared() {
    const { urls, settings } = JSON.parse(process.env.SHARED_SERVERS);
    const sql = (text, values?) => query(settings.DATABASE_URL, text, values);
    return { url: urls[0], urls, settings, sql };
}

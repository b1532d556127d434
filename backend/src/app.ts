import cors from 'cors';
import { sql } from 'drizzle-orm';
import express, { type Express } from 'express';
import helmet from 'helmet';
import type { Services } from './context';
import { answerFailure, refuseUnknownPath } from './middleware/errorHandler';
import { webApp } from './middleware/webApp';
import { apiRoutes } from './routes';
import { send } from './utils/http';

const CONTENT_POLICY = {
    // The barcode reader is WebAssembly, and files are handled as blobs.
    scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
    imgSrc: ["'self'", 'data:', 'blob:'],
    connectSrc: ["'self'", 'data:', 'blob:'],
    fontSrc: ["'self'", 'data:'],
    styleSrc: ["'self'", "'unsafe-inline'"],
    // TLS is the proxy's job; upgrading would break a server that is tried without one.
    upgradeInsecureRequests: null,
};

export function createApp(services: Services): Express {
    const { settings, webAppDir, db } = services;
    const app = express();
    app.request.services = services;
    app.set('trust proxy', settings.TRUST_PROXY);
    app.set('etag', false);

    app.use(helmet({ contentSecurityPolicy: { directives: CONTENT_POLICY } }));
    if (settings.PUBLIC_URL) {
        app.use(cors({ origin: [new URL(settings.PUBLIC_URL).origin], maxAge: 600 }));
    }

    app.use('/api/v1', apiRoutes);
    app.get('/health', async (_req, res) => {
        await db.execute(sql`select 1`);
        send(res, { status: 'ok' });
    });
    if (webAppDir) app.use(webApp(webAppDir));
    app.use(refuseUnknownPath, answerFailure);
    return app;
}

import { WEB_APP_DIR } from './config/paths';
import { parseSettings, readEnvironment } from './config/settings';
import { createServer } from './server';
import { createGorushRelay } from './services/gorushRelay';
import { createSmtpMailer } from './services/smtpMailer';
import { describeError, logger } from './utils/logger';

try {
    const settings = parseSettings(readEnvironment());
    const { SMTP_URL, MAIL_FROM, PUSH_RELAY_URL, APP_ID, HOST } = settings;
    if (!SMTP_URL) logger.warn('Mail is not set up: set SMTP_URL to send invitations and codes');
    if (!PUSH_RELAY_URL) logger.warn('Push is not set up: set PUSH_RELAY_URL to reach phones');

    const server = await createServer({
        settings,
        mailer: SMTP_URL ? createSmtpMailer(SMTP_URL, MAIL_FROM) : null,
        push: PUSH_RELAY_URL ? createGorushRelay(PUSH_RELAY_URL, APP_ID) : null,
        webAppDir: WEB_APP_DIR,
        now: () => new Date().toISOString(),
    });
    const signalled = new Promise((resolve) =>
        process.on('SIGTERM', resolve).on('SIGINT', resolve),
    );
    logger.info(`Nodmark is listening on http://${HOST}:${server.port}`, {
        sealKey: server.services.sealKeys.current.fingerprint,
    });

    await signalled;
    logger.info('Finishing the calls in hand');
    await server.stop();
} catch (error) {
    console.error(`Nodmark cannot run: ${describeError(error)}`);
    process.exit(1);
}

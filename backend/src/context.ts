import type { Settings } from './config/settings';
import type { Database } from './db/database';
import type { Caller } from './modules/auth/sessions';
import type { LivePublisher } from './modules/live/livePublisher';
import type { RecordPrinter } from './modules/records/recordPrinter';
import type { FileStore } from './services/fileStore';
import type { Mailer } from './services/mailer';
import type { PushSender } from './services/pushSender';
import type { SealKeys } from './services/sealKeys';
import type { Throttle } from './services/throttle';

/** What an entry point chooses. Mail and push are null where they are not set up. */
export interface ChosenServices {
    settings: Settings;
    mailer: Mailer | null;
    push: PushSender | null;
    /** The built web app to serve, if this process is to serve it. */
    webAppDir: string | null;
    now: () => string;
}

export interface Services extends ChosenServices {
    db: Database;
    files: FileStore;
    sealKeys: SealKeys;
    throttle: Throttle;
    live: LivePublisher;
    printer: RecordPrinter;
}

/** One signed-in member's call. */
export interface Context extends Services {
    caller: Caller;
}

declare module 'express-serve-static-core' {
    interface Request {
        services: Services;
        /** Set by `authenticate`. */
        context: Context;
    }
}

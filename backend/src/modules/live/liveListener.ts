import pg from 'pg';
import { connectionOptions } from '../../db/database';
import { logFailure } from '../../utils/logger';
import { LIVE_CHANNEL, type Broadcast } from './livePublisher';

const RECONNECT_MS = 1000;
const PROBE_MS = 15_000;

interface Handlers {
    onBroadcast(broadcast: Broadcast): void;
    /** Broadcasts may be missed from now until `isListening` is true again. */
    onLost(): void;
}

/** Holds a connection that listens for broadcasts, and makes another whenever it drops. */
export class LiveListener {
    isListening = false;
    private client: pg.Client | undefined;
    private timer: NodeJS.Timeout | undefined;
    private readonly databaseUrl: string;
    private readonly handlers: Handlers;

    constructor(databaseUrl: string, handlers: Handlers) {
        this.databaseUrl = databaseUrl;
        this.handlers = handlers;
    }

    async connect(): Promise<void> {
        const options = { ...connectionOptions(this.databaseUrl), query_timeout: PROBE_MS };
        const client = new pg.Client(options);
        const lose = (error: unknown): void => {
            if (this.client !== client) return;
            logFailure('Lost the connection for live updates')(error);
            void this.stop();
            this.handlers.onLost();
            this.timer = setTimeout(() => void this.connect(), RECONNECT_MS);
        };
        this.client = client;
        client.on('error', lose);
        client.on('notification', ({ payload = '' }) => {
            this.handlers.onBroadcast(JSON.parse(payload) as Broadcast);
        });

        try {
            await client.connect();
            await client.query(`listen ${LIVE_CHANNEL}`);
            this.isListening = true;
            // A connection that only listens would never notice a silent cut.
            this.timer = setInterval(() => void client.query('select 1').catch(lose), PROBE_MS);
        } catch (error) {
            lose(error);
        }
    }

    async stop(): Promise<void> {
        const { client } = this;
        this.client = undefined;
        this.isListening = false;
        clearTimeout(this.timer);
        await client?.end();
    }
}

import { LIVE, liveEventSchema, type LiveEvent } from '@nodmark/core';
import { serverUrl } from '../api/client';

const LONGEST_WAIT_MS = 10_000;
const SILENCE_MS = 2.5 * LIVE.heartbeatMs;

interface Handlers {
    onEvent(event: LiveEvent): void;
    onDrop(): void;
    onSignedOut(): void;
}

/** Keeps a socket to the server open until the function that it gives back is called. */
export function keepLiveConnection(token: string, handlers: Handlers): () => void {
    let socket: WebSocket;
    let timer: ReturnType<typeof setTimeout>;
    let failures = 0;

    function after(delayMs: number, next: () => void): void {
        clearTimeout(timer);
        timer = setTimeout(next, delayMs);
    }

    function hangUp(): void {
        clearTimeout(timer);
        // Android cannot close a socket that is still connecting, so it must not go on to sign in.
        socket.onopen = socket.onclose = socket.onmessage = null;
        socket.close();
    }

    function retry(): void {
        hangUp();
        handlers.onDrop();
        // At random, so that a restarted server is not met by everyone at once.
        after(
            Math.min(LONGEST_WAIT_MS, 500 * 2 ** failures++) * (0.5 + Math.random() / 2),
            connect,
        );
    }

    function connect(): void {
        socket = new WebSocket(serverUrl().replace(/^http/, 'ws') + LIVE.path);
        after(SILENCE_MS, retry);
        socket.onopen = () => socket.send(token);
        socket.onclose = ({ code }) =>
            code === LIVE.signedOutCode ? handlers.onSignedOut() : retry();
        socket.onmessage = ({ data }: MessageEvent<string>) => {
            failures = 0;
            after(SILENCE_MS, retry);
            const event = liveEventSchema.safeParse(JSON.parse(data));
            if (event.success) handlers.onEvent(event.data);
        };
    }

    connect();
    return hangUp;
}

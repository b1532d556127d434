import { once } from 'node:events';
import WebSocket from 'ws';

/** Opens a person's live connection, and waits until the server admits or closes it. */
export async function listen({ url, token }) {
    const socket = new WebSocket(`${url.replace('http', 'ws')}/api/v1/live`);
    const events = [];
    socket.on('message', (data) => events.push(JSON.parse(String(data))));
    await once(socket, 'open');
    const closed = once(socket, 'close').then(([code]) => code);
    socket.send(token);
    await Promise.race([once(socket, 'message'), closed]);
    return { socket, events, closed, close: () => socket.terminate() };
}

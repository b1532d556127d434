import { once } from 'node:events';
import http from 'node:http';
import { json } from 'node:stream/consumers';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

/** A stand-in for Gorush. Set `behaviour` to 'down', 'hang', or an error for it to log. */
export async function startRelay() {
    const relay = { url: '', behaviour: 'deliver', attempts: 0, delivered: [], stop };
    const server = http.createServer(async (request, response) => {
        const body = await json(request).catch(() => null);
        relay.attempts++;
        if (!body || relay.behaviour === 'hang') return;
        if (relay.behaviour === 'down' || request.url !== '/api/push') {
            response.writeHead(502).end();
            return;
        }
        const delivers = relay.behaviour === 'deliver';
        if (delivers) relay.delivered.push(...body.notifications);
        const logs = delivers ? [] : [{ type: 'failed-push', error: relay.behaviour }];
        response.end(JSON.stringify({ counts: 1, logs, success: 'ok' }));
    });
    function stop() {
        server.close().closeAllConnections();
    }
    await once(server.listen(0, '127.0.0.1'), 'listening');
    relay.url = `http://127.0.0.1:${server.address().port}`;
    return relay;
}

/** A real SMTP server that keeps what it gets. Set `behaviour` to 'down' or 'hang'. */
export async function startMailServer() {
    const mail = { url: '', behaviour: 'deliver', attempts: 0, received: [], stop };
    const server = new SMTPServer({
        authOptional: true,
        disabledCommands: ['STARTTLS'],
        disableReverseLookup: true,
        closeTimeout: 10,
        onConnect(_session, accept) {
            mail.attempts++;
            if (mail.behaviour !== 'hang')
                accept(mail.behaviour === 'down' ? new Error('Down') : null);
        },
        onData(stream, _session, done) {
            simpleParser(stream).then((message) => {
                mail.received.push(message);
                done();
            }, done);
        },
    });
    // The sender drops a connection that hangs.
    server.on('error', () => undefined);
    function stop() {
        return new Promise((resolve) => server.close(resolve));
    }
    await once(server.listen(0, '127.0.0.1'), 'listening');
    mail.url = `smtp://127.0.0.1:${server.server.address().port}`;
    return mail;
}

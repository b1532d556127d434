import { once } from 'node:events';
import net from 'node:net';

export async function requireFreePort(host: string, port: number, setting: string): Promise<void> {
    const probe = net.createServer();
    await once(probe.listen(port, host), 'listening').catch(() => {
        throw new Error(`Port ${port} on ${host} is taken: set ${setting} to a free one.`);
    });
    await once(probe.close(), 'close');
}

import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { promisify } from 'node:util';
import manifest from '../../package.json';

/** Node's arguments in one of the root's scripts, to run from any folder. */
function argumentsOf(script) {
    const [, ...words] = manifest.scripts[script].split(' ');
    return words.map((word) =>
        word.startsWith('--') ? word : path.join(__dirname, '../..', word),
    );
}

// Run from the data folder, so that a developer's .env never reaches a test.
const optionsFor = (settings) => ({ cwd: settings.DATA_DIR, env: { PORT: '0', ...settings } });

/** Starts the production build in a process of its own. */
export async function startServer(settings) {
    const child = spawn(process.execPath, argumentsOf('start'), optionsFor(settings));
    const exited = once(child, 'close');
    let output = '';
    const url: string = await new Promise((resolve, reject) => {
        const read = (chunk) => {
            output += chunk;
            const address = /listening on (http:[^"]+)/.exec(output)?.[1];
            if (address) resolve(address);
        };
        child.stdout.on('data', read);
        child.stderr.on('data', read);
        void exited.then(() => reject(new Error(output)));
    });
    return {
        url,
        pid: child.pid,
        output: () => output,
        async stop(signal: NodeJS.Signals = 'SIGTERM') {
            child.kill(signal);
            return (await exited)[0];
        },
    };
}

export async function runAdmin(settings, ...words) {
    const command = [...argumentsOf('admin'), ...words];
    return (await promisify(execFile)(process.execPath, command, optionsFor(settings))).stdout;
}

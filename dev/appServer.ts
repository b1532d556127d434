import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { cpSync } from 'node:fs';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { resolvePackageFile } from '@nodmark/backend/config/paths';

interface AppServer {
    /** False if it ended before it could serve the app. */
    isReady: Promise<boolean>;
    ended: Promise<unknown>;
    stop: () => void;
}

/** Runs Expo's dev server on dev/app. */
export function startAppServer({
    port,
    apiUrl,
    isLocal,
}: {
    port: number;
    apiUrl: string;
    isLocal: boolean;
}): AppServer {
    const cwd = path.join(import.meta.dirname, 'app');
    // Expo takes the page's HTML only from inside its own folder.
    cpSync(path.join(cwd, '../../mobile/public'), path.join(cwd, 'public'), { recursive: true });

    const command = [
        resolvePackageFile('expo/bin/cli'),
        'start',
        isLocal ? '--localhost' : '--lan',
        '--port',
        String(port),
    ];
    // A warm cache would keep an earlier API address.
    const expo = spawn(process.execPath, [...command, '--clear'], {
        cwd,
        stdio: ['ignore', 'inherit', 'inherit'],
        // Without these, Expo calls its own hosts.
        env: {
            ...process.env,
            API_URL: apiUrl,
            EXPO_OFFLINE: '1',
            EXPO_NO_TELEMETRY: '1',
            EXPO_UNSTABLE_HEADLESS: '1',
        },
    });

    async function waitUntilServing(): Promise<boolean> {
        while (expo.exitCode === null && expo.signalCode === null) {
            const page = await fetch(`http://localhost:${port}/status`).catch(() => null);
            if (page?.ok) return true;
            await sleep(200);
        }
        return false;
    }

    return {
        isReady: waitUntilServing(),
        ended: once(expo, 'close'),
        stop: () => void expo.kill(),
    };
}

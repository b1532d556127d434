import { createPrivateKey, createPublicKey, generateKeyPair, type KeyObject } from 'node:crypto';
import { mkdir, readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';
import { readOrCreate } from '../utils/durableFiles';
import { sha256 } from '../utils/secrets';

export interface SealKey {
    privateKey: KeyObject;
    fingerprint: string;
}

export interface SealKeys {
    directory: string;
    current: SealKey;
    /** By fingerprint. Read afresh, so that a key which is put back counts at once. */
    readPublicKeys(): Promise<Map<string, KeyObject>>;
}

function fingerprintOf(publicKey: KeyObject): string {
    return sha256(publicKey.export({ type: 'spki', format: 'der' }));
}

async function newPrivateKey(): Promise<string> {
    const { privateKey } = await promisify(generateKeyPair)('ec', { namedCurve: 'P-256' });
    return privateKey.export({ type: 'pkcs8', format: 'pem' }).toString();
}

export async function openSealKeys(dataDir: string): Promise<SealKeys> {
    const directory = path.join(dataDir, 'keys');
    await mkdir(directory, { recursive: true, mode: 0o700 });
    const pem = await readOrCreate(path.join(directory, 'current.pem'), newPrivateKey);

    async function readPublicKey(name: string): Promise<[string, KeyObject]> {
        const key = createPublicKey(await readFile(path.join(directory, name)));
        return [fingerprintOf(key), key];
    }

    return {
        directory,
        current: {
            privateKey: createPrivateKey(pem),
            fingerprint: fingerprintOf(createPublicKey(pem)),
        },
        async readPublicKeys() {
            const names = (await readdir(directory)).filter((name) => name.endsWith('.pem'));
            return new Map(await Promise.all(names.map(readPublicKey)));
        },
    };
}

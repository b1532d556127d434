import { createPrivateKey, createPublicKey, generateKeyPair, type KeyObject } from 'node:crypto';
import { mkdir, readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';
import { readOrCreate } from '../utils/durableFiles';
import { logFailure } from '../utils/logger';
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

async function readPublicKeys(directory: string): Promise<Map<string, KeyObject>> {
    const keys = new Map<string, KeyObject>();
    for (const name of (await readdir(directory)).filter((file) => file.endsWith('.pem'))) {
        const pem = await readFile(path.join(directory, name));
        try {
            const key = createPublicKey(pem);
            keys.set(fingerprintOf(key), key);
        } catch (error) {
            // It counts as missing, and the seals of every other key can still be checked.
            logFailure(`The seal key ${name} is damaged`)(error);
        }
    }
    return keys;
}

export async function openSealKeys(dataDir: string): Promise<SealKeys> {
    const directory = path.join(dataDir, 'keys');
    await mkdir(directory, { recursive: true, mode: 0o700 });
    const pem = await readOrCreate(path.join(directory, 'current.pem'), newPrivateKey);

    return {
        directory,
        current: {
            privateKey: createPrivateKey(pem),
            fingerprint: fingerprintOf(createPublicKey(pem)),
        },
        readPublicKeys: () => readPublicKeys(directory),
    };
}

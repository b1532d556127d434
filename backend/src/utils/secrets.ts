import { hash, randomInt } from 'node:crypto';

/** No 0, O, 1, I or L: codes are read aloud and retyped. */
const CODE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';
const CODE_LENGTH = 10;

export function randomCode(): string {
    const pick = (): string => CODE_ALPHABET.charAt(randomInt(CODE_ALPHABET.length));
    return Array.from({ length: CODE_LENGTH }, pick).join('');
}

export const sha256 = (data: string | Buffer): string => hash('sha256', data);

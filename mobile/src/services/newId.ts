import { getRandomValues } from 'expo-crypto';
import { v4 } from 'uuid';

/** Browsers offer `randomUUID` only over HTTPS, and an office may first try the app without. */
export const newId = (): string => v4({ random: getRandomValues(new Uint8Array(16)) });

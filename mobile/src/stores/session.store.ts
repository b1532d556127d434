import { z } from 'zod';
import { create } from 'zustand';
import { keyValueStore } from '../services/keyValueStore';
import { sessionVault } from '../services/sessionVault';

const storedSessionSchema = z.object({ token: z.string(), memberId: z.string() }).nullable();
type StoredSession = z.infer<typeof storedSessionSchema>;

interface SessionState {
    session: StoredSession;
    /** The screen to open as soon as someone is signed in: a tapped push, or a followed link. */
    destination: string | null;
}

const readSession = (): StoredSession =>
    storedSessionSchema.parse(JSON.parse(sessionVault.read() ?? 'null'));

export const useSession = create<SessionState>(() => ({
    session: readSession(),
    destination: null,
}));

sessionVault.onChange(() => useSession.setState({ session: readSession() }));

export const currentMemberId = (): string => useSession.getState().session?.memberId ?? '';

const UNTIL_SIGN_OUT = 'session:';

/** A storage key for something of the member's that must leave the device when they sign out. */
export const sessionKey = (name: string): string => `${UNTIL_SIGN_OUT}${currentMemberId()}:${name}`;

export async function beginSession(token: string, memberId: string): Promise<void> {
    const session = { token, memberId };
    await sessionVault.write(JSON.stringify(session));
    useSession.setState({ session });
}

export async function endSession(): Promise<void> {
    useSession.setState({ session: null });
    await sessionVault.write(null);
    await keyValueStore.remove(await keyValueStore.keysUnder(UNTIL_SIGN_OUT));
}

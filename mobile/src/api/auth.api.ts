import {
    sessionSchema,
    type ChangePassword,
    type Device,
    type ResetPassword,
    type SignIn,
    type SignUp,
} from '@nodmark/core';
import { beginSession, endSession } from '../stores/session.store';
import { call, send } from './client';

async function enter(url: string, data: object): Promise<void> {
    const { token, member } = await call(sessionSchema, { method: 'POST', url, data });
    await beginSession(token, member.id);
}

export const authApi = {
    signIn: (details: SignIn) => enter('/auth/sign-in', details),
    signUp: (details: SignUp) => enter('/auth/sign-up', details),
    resetPassword: (details: ResetPassword) => enter('/auth/reset-password', details),
    askForResetCode: (email: string) =>
        send({ method: 'POST', url: '/auth/forgot-password', data: { email } }),
    changePassword: (data: ChangePassword) =>
        send({ method: 'POST', url: '/auth/change-password', data }),
    registerDevice: (data: Device) => send({ method: 'PUT', url: '/auth/device', data }),
    /** The server hears first, or this device would go on getting the member's pushes. */
    signOut: () => send({ method: 'POST', url: '/auth/sign-out' }).then(endSession),
};

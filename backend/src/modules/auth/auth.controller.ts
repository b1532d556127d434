import {
    addressSchema,
    changePasswordSchema,
    deviceSchema,
    foundSchema,
    joinSchema,
    resetPasswordSchema,
    signInSchema,
    type SignUp,
} from '@nodmark/core';
import type { Request, RequestHandler } from 'express';
import { z } from 'zod';
import { parse, send } from '../../utils/http';
import { askForResetCode, resetPassword } from './passwordReset';
import { changePassword } from './passwords';
import { endSession, registerDevice } from './sessions';
import { signIn } from './signIn';
import { signUp } from './signUp';

const addressOf = (req: Request): string => req.ip ?? 'unknown';

const invitedSchema = z.object({ inviteCode: z.string().min(1) });

export const postSignUp: RequestHandler = async (req, res) => {
    const isInvited = invitedSchema.safeParse(req.body).success;
    const input = parse<SignUp>(isInvited ? joinSchema : foundSchema, req.body);
    send(res, await signUp(req.services, input, addressOf(req)), 201);
};

export const postSignIn: RequestHandler = async (req, res) => {
    send(res, await signIn(req.services, parse(signInSchema, req.body), addressOf(req)));
};

export const postForgotPassword: RequestHandler = async (req, res) => {
    await askForResetCode(req.services, parse(addressSchema, req.body).email, addressOf(req));
    send(res, null);
};

export const postResetPassword: RequestHandler = async (req, res) => {
    send(res, await resetPassword(req.services, parse(resetPasswordSchema, req.body)));
};

export const postSignOut: RequestHandler = async (req, res) => {
    await endSession(req.context);
    send(res, null);
};

export const postChangePassword: RequestHandler = async (req, res) => {
    await changePassword(req.context, parse(changePasswordSchema, req.body));
    send(res, null);
};

export const putDevice: RequestHandler = async (req, res) => {
    await registerDevice(req.context, parse(deviceSchema, req.body));
    send(res, null);
};

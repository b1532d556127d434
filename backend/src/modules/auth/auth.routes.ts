import { Router } from 'express';
import * as auth from './auth.controller';

export const publicAuthRoutes = Router()
    .post('/auth/sign-up', auth.postSignUp)
    .post('/auth/sign-in', auth.postSignIn)
    .post('/auth/forgot-password', auth.postForgotPassword)
    .post('/auth/reset-password', auth.postResetPassword);

export const sessionRoutes = Router()
    .post('/auth/sign-out', auth.postSignOut)
    .post('/auth/change-password', auth.postChangePassword)
    .put('/auth/device', auth.putDevice);

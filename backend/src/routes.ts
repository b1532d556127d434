import { LIMITS } from '@nodmark/core';
import express, { Router } from 'express';
import { authenticate } from './middleware/authenticate';
import { refuseUnknownPath } from './middleware/errorHandler';
import { publicAuthRoutes, sessionRoutes } from './modules/auth/auth.routes';
import { inboxRoutes } from './modules/inbox/inbox.routes';
import { memberRoutes } from './modules/members/members.routes';
import { notificationRoutes } from './modules/notifications/notifications.routes';
import { organisationRoutes } from './modules/organisations/organisations.routes';
import { requestRoutes } from './modules/requests/requests.routes';
import { roleRoutes } from './modules/roles/roles.routes';
import { signatureRoutes } from './modules/signatures/signatures.routes';
import { taskRoutes } from './modules/tasks/tasks.routes';
import { templateRoutes } from './modules/templates/templates.routes';
import { uploadRoutes } from './modules/uploads/uploads.routes';

export const apiRoutes = Router()
    .use((_req, res, next) => {
        res.setHeader('Cache-Control', 'no-store');
        next();
    })
    // Not strict, since some clients send `null` for no body.
    .use(express.json({ limit: LIMITS.bodyBytes, strict: false }))
    .use(publicAuthRoutes)
    .use(authenticate)
    .use(
        taskRoutes,
        requestRoutes,
        inboxRoutes,
        notificationRoutes,
        uploadRoutes,
        signatureRoutes,
        memberRoutes,
        templateRoutes,
        roleRoutes,
        organisationRoutes,
        sessionRoutes,
    )
    .use(refuseUnknownPath);

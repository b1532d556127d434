import { Router } from 'express';
import * as notifications from './notifications.controller';

export const notificationRoutes = Router()
    .get('/requests/:id/notifications', notifications.getNotifications)
    .post('/requests/:id/read', notifications.postRead);

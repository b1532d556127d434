import { Router } from 'express';
import * as inbox from './inbox.controller';

export const inboxRoutes = Router().get('/inbox', inbox.getInbox);

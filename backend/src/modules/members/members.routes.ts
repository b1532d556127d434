import { Router } from 'express';
import { adminsOnly } from '../../middleware/authenticate';
import * as members from './members.controller';

export const memberRoutes = Router()
    .get('/me', members.getMe)
    .patch('/me', members.patchMe)
    .get('/members', members.getMembers)
    .post('/members', adminsOnly, members.postInvitation)
    .patch('/members/:id', adminsOnly, members.patchMember);

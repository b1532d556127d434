import { Router } from 'express';
import { adminsOnly } from '../../middleware/authenticate';
import * as organisations from './organisations.controller';

export const organisationRoutes = Router()
    .get('/organisation', organisations.getOrganisation)
    .patch('/organisation', adminsOnly, organisations.patchOrganisation)
    .post('/organisation/invite-code', adminsOnly, organisations.postInviteCode)
    .post('/organisation/purchase', adminsOnly, organisations.postPurchase);

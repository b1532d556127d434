import { Router } from 'express';
import { adminsOnly } from '../../middleware/authenticate';
import * as requests from './requests.controller';

export const requestRoutes = Router()
    .post('/requests', requests.postRequest)
    .get('/requests', requests.getMyRequests)
    .get('/requests/open', adminsOnly, requests.getOpenRequests)
    .get('/requests/:id', requests.getRequest)
    .post('/requests/:id/withdraw', requests.postWithdraw)
    .post('/requests/:id/remind', requests.postRemind)
    .post('/requests/:id/reassign', adminsOnly, requests.postReassign);

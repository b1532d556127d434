import { Router } from 'express';
import * as signatures from './signatures.controller';

export const signatureRoutes = Router()
    .get('/requests/:id/verification', signatures.getVerification)
    .get('/requests/:id/seals', signatures.getSeals)
    .get('/requests/:id/record.pdf', signatures.getRecord);

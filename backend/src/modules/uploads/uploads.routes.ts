import { Router } from 'express';
import * as uploads from './uploads.controller';

export const uploadRoutes = Router()
    .post('/uploads', uploads.postUpload)
    .get('/uploads/:id', uploads.getUpload);

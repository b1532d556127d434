import { Router } from 'express';
import * as tasks from './tasks.controller';

export const taskRoutes = Router()
    .post('/tasks/:id/approve', tasks.postApprove)
    .post('/tasks/:id/reject', tasks.postReject)
    .post('/tasks/:id/take', tasks.postTake)
    .post('/tasks/:id/release', tasks.postRelease)
    .post('/tasks/:id/step-aside', tasks.postStepAside);

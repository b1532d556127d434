import { Router } from 'express';
import { adminsOnly } from '../../middleware/authenticate';
import * as templates from './templates.controller';

export const templateRoutes = Router()
    .get('/templates', templates.getTemplates)
    .get('/templates/:id/last-values', templates.getLastValues)
    .post('/templates', adminsOnly, templates.postTemplate)
    .get('/templates/:id', adminsOnly, templates.getTemplate)
    .put('/templates/:id', adminsOnly, templates.putTemplate)
    .delete('/templates/:id', adminsOnly, templates.deleteTemplate)
    .post('/templates/:id/publish', adminsOnly, templates.postPublish)
    .post('/templates/:id/archive', adminsOnly, templates.postArchive);

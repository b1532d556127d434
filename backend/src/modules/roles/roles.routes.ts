import { Router } from 'express';
import { adminsOnly } from '../../middleware/authenticate';
import * as roles from './roles.controller';

export const roleRoutes = Router()
    .get('/roles', roles.getRoles)
    .post('/roles', adminsOnly, roles.postRole)
    .put('/roles/:id', adminsOnly, roles.putRole)
    .delete('/roles/:id', adminsOnly, roles.deleteRole);

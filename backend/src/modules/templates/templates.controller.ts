import {
    definitionSchema,
    publishSchema,
    templateEditSchema,
    templateQuerySchema,
} from '@nodmark/core';
import type { RequestHandler } from 'express';
import { parse, pathId, send } from '../../utils/http';
import { lastSubmittedValues } from '../requests/listRequests';
import { listPublished, listWorkingCopies } from './templates.queries';
import * as templates from './templates.service';

export const getTemplates: RequestHandler = async (req, res) => {
    const { db, caller } = req.context;
    const withDrafts =
        parse(templateQuerySchema, req.query).scope === 'all' && caller.role === 'admin';
    send(res, await (withDrafts ? listWorkingCopies : listPublished)(db, caller.orgId));
};

export const getLastValues: RequestHandler = async (req, res) => {
    send(res, await lastSubmittedValues(req.context, pathId(req)));
};

export const getTemplate: RequestHandler = async (req, res) => {
    send(res, await templates.readTemplate(req.context, pathId(req)));
};

export const postTemplate: RequestHandler = async (req, res) => {
    send(res, await templates.createTemplate(req.context, parse(definitionSchema, req.body)), 201);
};

export const putTemplate: RequestHandler = async (req, res) => {
    const edit = parse(templateEditSchema, req.body);
    send(res, await templates.editTemplate(req.context, pathId(req), edit));
};

export const postPublish: RequestHandler = async (req, res) => {
    const { updatedAt } = parse(publishSchema, req.body);
    send(res, await templates.publishTemplate(req.context, pathId(req), updatedAt));
};

export const postArchive: RequestHandler = async (req, res) => {
    send(res, await templates.archiveTemplate(req.context, pathId(req)));
};

export const deleteTemplate: RequestHandler = async (req, res) => {
    await templates.removeTemplate(req.context, pathId(req));
    send(res, null);
};

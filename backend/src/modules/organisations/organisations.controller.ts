import { organisationChangeSchema, purchaseSchema } from '@nodmark/core';
import type { RequestHandler } from 'express';
import { parse, send } from '../../utils/http';
import { newInvite } from '../members/invitations';
import { changeOrganisation, describeOrganisation, requestSeats } from './organisations.service';

export const getOrganisation: RequestHandler = async (req, res) => {
    send(res, await describeOrganisation(req.context));
};

export const patchOrganisation: RequestHandler = async (req, res) => {
    send(res, await changeOrganisation(req.context, parse(organisationChangeSchema, req.body)));
};

export const postInviteCode: RequestHandler = async ({ context }, res) => {
    send(res, await changeOrganisation(context, newInvite(context.now())));
};

export const postPurchase: RequestHandler = async (req, res) => {
    send(res, await requestSeats(req.context, parse(purchaseSchema, req.body).seats));
};

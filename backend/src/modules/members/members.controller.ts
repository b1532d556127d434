import { addressSchema, memberChangeSchema, profileChangeSchema } from '@nodmark/core';
import type { RequestHandler } from 'express';
import { parse, pathId, send } from '../../utils/http';
import { changeMember } from './changeMember';
import { invite } from './invitations';
import { changeProfile, describeCaller, listMembers } from './members.service';

export const getMe: RequestHandler = async (req, res) => {
    send(res, await describeCaller(req.context));
};

export const patchMe: RequestHandler = async (req, res) => {
    send(res, await changeProfile(req.context, parse(profileChangeSchema, req.body)));
};

export const getMembers: RequestHandler = async (req, res) => {
    send(res, await listMembers(req.context));
};

export const postInvitation: RequestHandler = async (req, res) => {
    await invite(req.context, parse(addressSchema, req.body).email);
    send(res, await listMembers(req.context));
};

export const patchMember: RequestHandler = async (req, res) => {
    send(res, await changeMember(req.context, pathId(req), parse(memberChangeSchema, req.body)));
};

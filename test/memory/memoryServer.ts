import { randomUUID } from 'node:crypto';
import * as core from '@nodmark/core';

const { Refusal } = core;
const now = () => new Date().toISOString();

function parse(schema, input) {
    const result = core.check(schema, input ?? {});
    if (!result.ok) core.refuseProblems(result.problems);
    return result.value;
}

function refuse(code) {
    throw new Refusal(code);
}

function rowOf(request) {
    const keyValues = core.keyValuesOf(request.fields, request.values);
    return {
        ...request,
        requestId: request.id,
        keyValues,
        currentStepName: core.currentStepOf(request).name,
        unread: false,
    };
}

/**
 * The spec's main calls, in memory and on core's rules, for tests of the app's screens.
 * test/api/contract.test.ts holds it to the real server's answers.
 */
export function createMemoryServer() {
    const [organisations, members, templates, requests, uploads] = [[], [], [], [], []];
    const passwords = new Map();
    const listeners = new Set();

    const ours = (rows, me) => rows.filter((row) => row.orgId === me.orgId);
    const find = (rows, me, id) =>
        ours(rows, me).find((row) => row.id === id) ?? refuse('not_found');
    const asAdmin = (me) => (me.role === 'admin' ? me : refuse('not_allowed'));
    const directoryOf = (me) => core.createDirectory(ours(members, me), []);
    const momentOf = (me) => ({
        actor: core.personOf(me),
        now: now(),
        directory: directoryOf(me),
        newId: randomUUID,
    });
    const add = (rows, row) => rows[rows.push({ id: randomUUID(), ...row }) - 1];

    function organisationOf(me) {
        const stored = organisations.find(({ id }) => id === me.orgId);
        return {
            ...stored,
            ...core.subscriptionAt(stored, now()),
            inviteCode: me.role === 'admin' ? stored.inviteCode : undefined,
        };
    }

    function signUp(body) {
        const {
            password,
            organisationName: name,
            timeZone,
            inviteCode,
            ...account
        } = parse(body.inviteCode ? core.joinSchema : core.foundSchema, body);
        const trialEndsAt = new Date(Date.now() + core.TRIAL.days * core.DAY_MS).toISOString();
        const terms = {
            trialEndsAt,
            subscriptionStatus: 'trial',
            seats: core.TRIAL.seats,
            requestedSeats: null,
        };
        const organisation = inviteCode
            ? (organisations.find((one) => one.inviteCode === inviteCode) ??
              refuse('invite_code_invalid'))
            : add(organisations, {
                  name,
                  timeZone,
                  ...terms,
                  createdAt: now(),
                  inviteCode: randomUUID().slice(0, 8).toUpperCase(),
              });
        const standing = {
            role: inviteCode ? 'member' : 'admin',
            title: null,
            managerId: null,
            successorId: null,
            active: true,
        };
        const member = add(members, { ...account, ...standing, orgId: organisation.id });
        passwords.set(member, password);
        return { token: member.id, member };
    }

    function signIn({ email, password }) {
        const member = members.find(
            (one) => one.email === email && passwords.get(one) === password,
        );
        return member ? { token: member.id, member } : refuse('wrong_credentials');
    }

    function publish(me, template) {
        core.refuseProblems(core.checkPublishable(template, directoryOf(me)));
        return Object.assign(template, {
            status: 'published',
            version: template.version + 1,
            hasUnpublishedChanges: false,
        });
    }

    function announce(request) {
        listeners.forEach((listener) => listener({ type: 'request', requestId: request.id }));
        return request;
    }

    function submit(me, submission) {
        if (organisationOf(me).subscriptionStatus === 'expired') refuse('subscription_expired');
        const ownUploads = uploads.filter((upload) => upload.uploaderId === me.id);
        const { request } = core.submit(
            find(templates, me, submission.templateId),
            submission,
            ownUploads,
            momentOf(me),
        );
        const serialNo = `${now().slice(0, 10).replaceAll('-', '')}-${String(ours(requests, me).length + 1).padStart(4, '0')}`;
        return announce(add(requests, { ...request, serialNo }));
    }

    const change = (me, request, command) =>
        announce(Object.assign(request, command(request, momentOf(me)).request));

    function onTask(me, taskId, command) {
        const holder = ours(requests, me).find((request) =>
            core.tasksOf(request).some(({ id }) => id === taskId),
        );
        return change(me, holder ?? refuse('not_found'), command);
    }

    function approve(
        me,
        taskId,
        { comment, signatureId, signatureMethod: method = 'drawn', password },
    ) {
        const signing = signatureId && {
            uploadId: find(uploads, me, signatureId).id,
            method,
            locale: me.locale,
            passwordConfirmed: passwords.get(me) === password,
        };
        return onTask(me, taskId, core.approve(taskId, comment || null, signing));
    }

    function inbox(me, tab) {
        return requests.toReversed().flatMap((request) => {
            if (tab === 'cc')
                return /approved|rejected/.test(request.status) &&
                    core.ccIdsOf(request).includes(me.id)
                    ? rowOf(request)
                    : [];
            return request.steps.flatMap(({ name: stepName, needsSignature, tasks }) =>
                tasks
                    .filter(
                        (task) =>
                            task.approverId === me.id &&
                            core.isPending(task) === (tab === 'pending'),
                    )
                    .map((task) => ({
                        ...rowOf(request),
                        taskId: task.id,
                        task: { ...task, stepName, needsSignature, takenBy: null },
                    })),
            );
        });
    }

    const mine = (me) =>
        requests
            .filter((request) => request.applicantId === me.id)
            .map(rowOf)
            .reverse();
    const countsOf = (me) => ({
        toApprove: inbox(me, 'pending').length,
        myRequests: mine(me).length,
        cc: inbox(me, 'cc').length,
    });
    const draftState = { status: 'draft', version: 0, hasUnpublishedChanges: true };

    const routes = {
        'POST /auth/sign-up': ({ body }) => signUp(body),
        'POST /auth/sign-in': ({ body }) => signIn(parse(core.signInSchema, body)),
        'POST /auth/sign-out': () => null,
        'PUT /auth/device': ({ me, body }) => void (me.device = body),
        'GET /me': ({ me }) => ({
            member: me,
            organisation: organisationOf(me),
            counts: countsOf(me),
        }),
        'GET /organisation': ({ me }) => organisationOf(me),
        'GET /members': ({ me }) => ours(members, me),
        'POST /members': ({ me }) => asAdmin(me) && refuse('mail_not_set_up'),
        'GET /roles': () => [],
        'GET /templates': ({ me }) =>
            ours(templates, me).filter(({ status }) => status === 'published'),
        'POST /templates': ({ me, body }) =>
            add(templates, {
                ...core.settleDefinition(parse(core.definitionSchema, body)),
                ...draftState,
                orgId: asAdmin(me).orgId,
                updatedAt: now(),
            }),
        'POST /templates/:id/publish': ({ me, id }) =>
            publish(me, find(templates, asAdmin(me), id)),
        'POST /uploads': ({ me, body }) =>
            add(uploads, {
                ...body,
                orgId: me.orgId,
                uploaderId: me.id,
                mime: 'application/octet-stream',
                sizeBytes: 0,
                sha256: '',
            }),
        'POST /requests': ({ me, body }) => submit(me, parse(core.submissionSchema, body)),
        'GET /requests': ({ me }) => mine(me),
        'GET /requests/:id': ({ me, id }) =>
            core.mayRead(find(requests, me, id), me)
                ? find(requests, me, id)
                : refuse('not_allowed'),
        'POST /requests/:id/read': () => null,
        'POST /requests/:id/withdraw': ({ me, id }) =>
            change(me, find(requests, me, id), core.withdraw),
        'GET /inbox': ({ me, query }) => inbox(me, new URLSearchParams(query).get('tab')),
        'POST /tasks/:id/approve': ({ me, id, body }) =>
            approve(me, id, parse(core.approvalSchema, body)),
        'POST /tasks/:id/reject': ({ me, id, body }) =>
            onTask(me, id, core.reject(id, parse(core.rejectionSchema, body).comment)),
    };

    function handle({ method, url, authorization, body }) {
        const [path, query] = url.split('?');
        const [id] = /[\da-f-]{36}/.exec(path) ?? [];
        const me = members.find((member) => authorization === `Bearer ${member.id}`);
        try {
            if (!me && !/sign-(up|in)/.test(path)) refuse('signed_out');
            const route =
                routes[`${method.toUpperCase()} ${path.replace(id, ':id')}`] ?? refuse('not_found');
            const data = JSON.parse(JSON.stringify(route({ me, id, query, body }) ?? null));
            return { status: 200, body: { success: true, data, nextCursor: null } };
        } catch (error) {
            if (error instanceof Refusal) return core.failureOf(error);
            throw error;
        }
    }

    return { handle, listeners, organisations, members, uploads };
}

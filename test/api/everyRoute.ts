import {
    anyOf,
    createOffice,
    FILES,
    newAccount,
    newEmail,
    NOTE,
    overFiveThousand,
    PASSWORD,
    PRICED,
} from '../support/office';

/** An office with one of everything, and a well-formed call to each route. */
export async function prepareCalls(url) {
    const [admin, pat, ann, bystander, leaver] = await createOffice(
        url,
        'Pat',
        'Ann',
        'Bystander',
        'Leaver',
    );
    await admin.patch(`/members/${leaver.id}`, { active: false });
    const role = await admin.post('/roles', { name: 'Finance', memberIds: [ann.id] });
    const template = await admin.publish({
        fields: [FILES, NOTE, ...PRICED],
        steps: [anyOf([ann, admin], { needsSignature: true })],
        branches: [overFiveThousand(anyOf([ann]))],
    });
    const values = { amount: '1', note: 'Note' };
    const uploadId = await pat.upload('file');
    const request = await pat.submit(template, { ...values, files: [uploadId] });

    const ids = {
        members: pat.id,
        roles: role.id,
        templates: template.id,
        uploads: uploadId,
        requests: request.id,
        tasks: admin.taskIn(request).id,
    };
    const email = newEmail();
    const bodies = {
        'POST /auth/sign-up': { ...newAccount('New'), organisationName: 'New', timeZone: 'UTC' },
        'POST /auth/sign-in': { email, password: PASSWORD },
        'POST /auth/forgot-password': { email },
        'POST /auth/reset-password': { email, code: 'CODE', password: PASSWORD },
        'POST /auth/change-password': { currentPassword: PASSWORD, password: PASSWORD },
        'PUT /auth/device': { token: 'token', platform: 'ios' },
        'PATCH /me': { displayName: 'Name', title: 'Title', locale: 'en' },
        'POST /members': { email },
        'PATCH /members/:id': {
            displayName: 'Name',
            role: 'member',
            managerId: ann.id,
            active: true,
        },
        'PATCH /organisation': { name: 'Name', timeZone: 'UTC' },
        'POST /organisation/purchase': { seats: 60 },
        'POST /roles': role,
        'PUT /roles/:id': role,
        'POST /templates': template,
        'PUT /templates/:id': template,
        'POST /templates/:id/publish': { updatedAt: template.updatedAt },
        'POST /requests': { templateId: template.id, templateVersion: 1, values, resubmitOf: null },
        'POST /requests/:id/reassign': {
            memberId: pat.id,
            stepIndex: 0,
            reason: 'Why',
            replacesTaskId: null,
        },
        'POST /tasks/:id/approve': { comment: 'Yes', signatureId: uploadId, password: '' },
        'POST /tasks/:id/reject': { comment: 'No' },
    };

    function callOf(route) {
        const [method, pattern] = route.split(' ');
        const path = pattern.replace(':id', ids[pattern.split('/')[1]]);
        return { method, path, body: bodies[route] };
    }
    return { admin, pat, bystander, leaver, request, callOf };
}

/**
 * Who may call each route:
 * - anyone: no session needed
 * - members: any member, and it touches only their own things or organisation
 * - readers: those involved in the thing that the path names
 * - admins: the admins of the organisation
 */
export const ROUTES = {
    'POST /auth/sign-up': 'anyone',
    'POST /auth/sign-in': 'anyone',
    'POST /auth/forgot-password': 'anyone',
    'POST /auth/reset-password': 'anyone',
    'POST /auth/change-password': 'members',
    'PUT /auth/device': 'members',
    'GET /me': 'members',
    'PATCH /me': 'members',
    'GET /inbox': 'members',
    'POST /requests': 'members',
    'GET /requests': 'members',
    'GET /requests/open': 'admins',
    'GET /requests/:id': 'readers',
    'GET /requests/:id/notifications': 'readers',
    'GET /requests/:id/verification': 'readers',
    'GET /requests/:id/seals': 'readers',
    'GET /requests/:id/record.pdf': 'readers',
    'POST /requests/:id/read': 'readers',
    'POST /requests/:id/withdraw': 'readers',
    'POST /requests/:id/remind': 'readers',
    'POST /requests/:id/reassign': 'admins',
    'POST /tasks/:id/approve': 'readers',
    'POST /tasks/:id/reject': 'readers',
    'POST /tasks/:id/take': 'readers',
    'POST /tasks/:id/release': 'readers',
    'POST /tasks/:id/step-aside': 'readers',
    'POST /uploads': 'members',
    'GET /uploads/:id': 'readers',
    'GET /members': 'members',
    'POST /members': 'admins',
    'PATCH /members/:id': 'admins',
    'GET /organisation': 'members',
    'PATCH /organisation': 'admins',
    'POST /organisation/invite-code': 'admins',
    'POST /organisation/purchase': 'admins',
    'GET /roles': 'members',
    'POST /roles': 'admins',
    'PUT /roles/:id': 'admins',
    'DELETE /roles/:id': 'admins',
    'GET /templates': 'members',
    'GET /templates/:id/last-values': 'members',
    'POST /templates': 'admins',
    'GET /templates/:id': 'admins',
    'PUT /templates/:id': 'admins',
    'DELETE /templates/:id': 'admins',
    'POST /templates/:id/publish': 'admins',
    'POST /templates/:id/archive': 'admins',
    'POST /auth/sign-out': 'members',
};

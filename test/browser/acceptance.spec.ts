import { SIZES } from '../support/chromium';
import {
    allOf,
    AMOUNT,
    anyOf,
    createOffice,
    newEmail,
    NOTE,
    overFiveThousand,
    PASSWORD,
    PRICED,
} from '../support/office';
import { startServer } from '../support/server';
import { shared } from '../support/shared';
import { startRelay } from '../support/standIns';
import { addField } from './building';
import { expect, test } from './fixtures';
import { catchNotifications, notificationTitles, tapNotification } from './notifications';

test('1. New organisation', async ({ open }) => {
    const app = await open(shared());
    await app.press('Create an organisation');
    await app.fill({
        'Organisation name': 'Acme',
        'Your name': 'Ada',
        'E-mail': newEmail(),
        Password: PASSWORD,
    });
    await app.press('Create organisation');

    await expect(app.button(/^(To approve|My requests|CC'd): 0$/)).toHaveCount(3);
    await app.press('Me');
    await app.sees('15 days left');
    await app.press('New Request');
    await app.sees('No forms yet', 'Create template');
});

test('2. Template publish blocked', async ({ open, office }) => {
    const app = await open(office.admin, '/templates/new');
    await app.fill({ 'Form name': 'Ratio' });
    await addField(app, 'A');
    await addField(app, 'Result', { type: 'Formula' });
    await app.press('Edit Result');
    await app.role('textbox', 'Formula').fill('{a}/{b}');
    await app.press('Done', 'Publish');

    await app.sees('Result: The formula uses the unknown key "b"');
    expect(await office.pat.get('/templates')).toEqual([]);
});

test('3. Formula calculation', async ({ open, office: { admin, pat } }) => {
    const form = await admin.publish({ fields: PRICED, steps: [anyOf([admin])] });
    const app = await open(pat, `/form/${form.id}`);
    await app.fill({ Amount: '12.5', Quantity: '3' });
    await expect(app.input('Total')).toHaveText('37.50');
});

test('4. All mode', async ({ open, office: { admin, ann, bob, submitTo } }) => {
    const { path } = await submitTo(allOf([ann, bob]), anyOf([admin], { name: 'Next' }));
    const [a, b] = [await open(ann, path), await open(bob, path, SIZES.desktop)];
    await a.press('Approve');
    await expect(b.step('Review')).toContainText('Approved');
    await expect(b.step('Review').getByLabel('Current step')).toBeVisible();

    await b.press('Approve');
    await expect(b.step('Next').getByLabel('Current step')).toBeVisible();
});

test('5. Any mode', async ({ open, office: { admin, ann, bob, submitTo } }) => {
    const { path } = await submitTo(anyOf([ann, bob]), anyOf([admin], { name: 'Next' }));
    const b = await open(bob, path);
    await b.press('Approve');
    await expect(b.step('Next').getByLabel('Current step')).toBeVisible();
    await expect(b.step('Review')).toContainText('AnnSkipped: Bob approved');
});

test('6. Signature required', async ({ open, office: { ann, submitTo } }) => {
    const { request, path } = await submitTo(anyOf([ann], { needsSignature: true }));
    const app = await open(ann, path);
    await app.press('Approve', 'Confirm');
    await app.sees('I, Ann, approve this request at the step Review', 'The signature is empty');
    expect((await ann.read(request)).status).toBe('in_progress');
});

test('7. Condition branch', async ({ open, office: { admin, pat, ann } }) => {
    const branches = [overFiveThousand(anyOf([admin], { name: 'Finance' }))];
    await admin.publish({ fields: [AMOUNT], steps: [anyOf([ann])], branches });
    const app = await open(pat, '/new');

    for (const [Amount, financeSteps] of [
        ['8000', 1],
        ['100', 0],
    ]) {
        await app.press('Purchase');
        await app.fill({ Amount });
        await app.press('Submit');
        await expect(app.step('Submitted')).toBeVisible();
        await expect(app.step('Finance')).toHaveCount(financeSteps);
        await app.press('Back');
    }
});

test('8. Rejection', async ({ open, office: { pat, ann, submitTo } }) => {
    const { path } = await submitTo(anyOf([ann]));
    const applicant = await open(pat, '/', { prepare: catchNotifications });
    const approver = await open(ann, path);
    await approver.press('Reject', 'Reject request');
    await approver.sees('This is required');
    await approver.fill({ Reason: 'Too dear' });
    await approver.press('Reject request');

    await expect.poll(() => notificationTitles(applicant)).toEqual(['Purchase rejected']);
    await tapNotification(applicant);
    await applicant.sees(/^Rejected$/, 'Too dear');
    await applicant.press('Edit & Resubmit');
    await applicant.sees('Approval path', 'Too dear');
});

test('9. Push deep link', async ({ open, emptyStorage }) => {
    const relay = await startRelay();
    const server = await startServer({ ...emptyStorage.settings, PUSH_RELAY_URL: relay.url });
    try {
        const [admin, ann] = await createOffice(server.url, 'Ann');
        await ann.put('/auth/device', { token: 'phone', platform: 'android' });
        await admin.submit(await admin.publish({ steps: [anyOf([ann])] }));
        await expect.poll(() => relay.delivered).toHaveLength(1);

        const app = await open(ann, `/request/${relay.delivered[0].data.body.requestId}`);
        await expect(app.button('Approve')).toBeInViewport();
        await expect(app.button('Reject')).toBeInViewport();
    } finally {
        await server.stop();
        relay.stop();
    }
});

test('10. Stale task', async ({ open, office: { ann, bob, submitTo } }) => {
    const { path } = await submitTo(anyOf([ann, bob]));
    // Each approval waits for the other, so that they reach the server together.
    const held = [];
    const prepare = (page) =>
        page.route(
            '**/approve',
            (route) => held.push(route) === 2 && held.forEach((call) => call.continue()),
        );
    const apps = [await open(ann, path, { prepare }), await open(bob, path, { prepare })];
    const answers = apps.map(async ({ page }) =>
        (await page.waitForResponse('**/approve')).status(),
    );
    for (const app of apps) await app.press('Approve');

    const statuses = await Promise.all(answers);
    expect([...statuses].sort()).toEqual([200, 409]);
    await apps[statuses.indexOf(409)].sees(
        'Already handled',
        `${['Ann', 'Bob'][statuses.indexOf(200)]} approved ·`,
    );
});

test('11. Offline draft', async ({ open, office: { admin, pat } }) => {
    await admin.publish({ fields: [NOTE], steps: [anyOf([admin])] });
    const app = await open(pat, '/new');
    await app.sees('Purchase');
    await app.setOffline(true);
    await app.press('Purchase');
    await app.fill({ Note: 'Typed in the air' });
    await app.press('Save');
    await app.sees('You are offline', 'Draft saved');
    await expect(app.button('Submit')).toBeDisabled();

    await app.setOffline(false);
    await app.page.goto('/new');
    await app.press(/^Purchase, Typed in the air/);
    await expect(app.input('Note')).toHaveValue('Typed in the air');
    await expect(app.button('Submit')).toBeEnabled();
});

test('12. Trial expired', async ({ open, office: { admin, pat, submitTo } }) => {
    const { request } = await submitTo(anyOf([admin]));
    await shared().sql(
        "update organisations set trial_ends_at = now() - interval '1 day' where id = $1",
        [request.orgId],
    );
    const app = await open(pat, '/new');
    await app.press('Purchase', 'Submit');
    await expect(app.text('Subscription expired')).toHaveCount(2);
    expect(await pat.get('/requests')).toHaveLength(1);

    await app.press('Back', 'Home', /^Purchase/);
    await expect(app.step('Review')).toBeVisible();
});

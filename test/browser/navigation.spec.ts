import { anyOf, PASSWORD } from '../support/office';
import { shared } from '../support/shared';
import { times } from '../support/waiting';
import { expect, test } from './fixtures';
import { catchNotifications, notificationTitles, tapNotification } from './notifications';

test('F7: a link opens its request after sign-in, and Back leads to the tabs', async ({
    open,
    office: { ann, submitTo },
}) => {
    const app = await open(shared(), (await submitTo(anyOf([ann]))).path);
    await app.fill({ 'E-mail': ann.member.email, Password: PASSWORD });
    await app.press('Sign in');
    await expect(app.button('Approve')).toBeVisible();

    await app.page.reload();
    await app.press('Back');
    await expect(app.button('To approve: 1')).toBeVisible();
});

test('F8: opening the app after an earlier push tap shows Home', async ({
    open,
    office: { ann, submitTo },
}) => {
    const app = await open(ann, '/', { prepare: catchNotifications });
    await app.sees('No requests yet');
    await submitTo(anyOf([ann]));
    await expect.poll(() => notificationTitles(app)).toEqual(['To approve: Purchase']);
    await tapNotification(app);
    await expect(app.button('Approve')).toBeVisible();

    await app.page.goto('/');
    await app.press('To approve: 1');
    await expect(app.button(/^Purchase, Pat/)).toBeVisible();
});

test('says "Not allowed" of a request that is not for this member', async ({
    open,
    office: { ann, bob, submitTo },
}) => {
    const app = await open(bob, (await submitTo(anyOf([ann]))).path);
    await app.sees('Not allowed');
});

test('shows stored lists and requests when it starts with the server out of reach', async ({
    open,
    office: { ann, submitTo },
}) => {
    const app = await open(ann, (await submitTo(anyOf([ann]))).path);
    await app.press('Back', 'To approve: 1');
    await app.sees('Purchase');

    await app.page.route(/\/(api|health)/, (route) => route.abort());
    await app.page.reload();
    await app.press(/Purchase/);
    await app.sees('You are offline');
    await expect(app.button('Approve')).toBeDisabled();
});

test('pages through My requests, keeps its place behind a request, and filters', async ({
    open,
    office: { admin, pat },
}) => {
    const form = await admin.publish({ steps: [anyOf([admin])] });
    const oldest = await admin.reject(await pat.submit(form));
    await Promise.all(times(24, () => pat.submit(form)));
    const app = await open(pat);
    await app.press('My requests: 25');

    await app.page.mouse.move(180, 500);
    await expect(async () => {
        await app.page.mouse.wheel(0, 2000);
        await expect(app.text(oldest.serialNo)).toBeVisible({ timeout: 300 });
    }).toPass({ timeout: 15_000 });

    const row = app.button(new RegExp(oldest.serialNo));
    await row.click();
    await app.press('Edit & Resubmit', 'Back', 'Back');
    await expect(row).toBeInViewport();

    await app.choose('Rejected');
    await expect(app.button(/Purchase/)).toHaveCount(1);
});

test('an Inbox that was emptied from behind its requests shows the next one', async ({
    open,
    office: { ann, submitTo },
}) => {
    const waiting = await Promise.all(times(3, () => submitTo(anyOf([ann]))));
    const app = await open(ann, '/inbox');
    for (const { request } of waiting) {
        await app.press(new RegExp(request.serialNo), 'Reject');
        await expect(app.input('Reason')).toBeFocused();
        await app.page.keyboard.type('No');
        await app.press('Reject request');
        await app.sees('Rejected by Ann');
        await app.press('Back');
        await expect(app.text(request.serialNo)).toHaveCount(0);
    }
    await app.sees('You are all caught up');
    await app.sees((await submitTo(anyOf([ann]))).request.serialNo);
});

test('Me changes the profile, password and language, and hints at blocked notifications', async ({
    open,
    office: { pat },
}) => {
    const prepare = (page) =>
        page.addInitScript(() =>
            Object.defineProperty(Notification, 'permission', { value: 'denied' }),
        );
    const app = await open(pat, '/me', { prepare });
    await app.sees('The Inbox still shows everything');
    await app.press('Profile');
    await app.fill({ 'Your name': 'Patricia' });
    await app.press('Save', 'Change password');
    await app.fill({ 'Current password': PASSWORD, 'New password': 'another password' });
    await app.press('Save');
    await app.sees('Patricia', 'Password changed');

    await app.choose('简体中文');
    await app.sees('退出登录');
    await expect(app.page).toHaveTitle('我的 · Nodmark');
});

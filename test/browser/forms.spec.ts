import { randomBytes } from 'node:crypto';
import { readFileSync, writeFileSync } from 'node:fs';
import sharp from 'sharp';
import { AMOUNT, anyOf, FILES, NOTE, PASSWORD, PRICED } from '../support/office';
import { shared } from '../support/shared';
import { pdfFile } from './app';
import { test as base, expect } from './fixtures';

const test = base.extend({
    /** Publishes a form with these fields, and opens it as Pat. */
    form: async ({ open, office: { admin, pat, ann } }, use) => {
        await use(async (fields, options = {}) => {
            const template = await admin.publish({ fields, steps: [anyOf([ann])] });
            const app = await open(pat, '/new', options);
            await app.press('Purchase');
            async function submitted() {
                await expect(app.button('Withdraw')).toBeVisible();
                return pat.read((await pat.get('/requests'))[0]);
            }
            return { app, template, submitted };
        });
    },
});

test('F1, F2: computes exactly from numbers as people type them', async ({ form }) => {
    const { app } = await form(PRICED);
    for (const [Amount, Quantity, total] of [
        ['4.35', '', '—'],
        ['4.35', '0.5', '2.18'],
        ['12,5', '２', '25.00'],
        ['1.234,50', '1', '1,234.50'],
        ['1 234,5', '2', '2,469.00'],
        ['8,000', '1', '8,000.00'],
    ]) {
        await app.fill({ Amount, Quantity });
        await expect(app.input('Total')).toHaveText(total);
    }
    await app.fill({ Amount: '1,2,3' });
    await app.press('Submit');
    await app.sees('Enter a number', 'Please check: Amount');
});

test('a refused submit brings its first fault into view', async ({ form }) => {
    const notes = ['a', 'b', 'c', 'd', 'e', 'f'].map((key) => ({ ...NOTE, key, multiline: true }));
    const { app } = await form([...notes, { ...AMOUNT, required: true }]);
    await expect(app.input('Amount')).not.toBeInViewport();
    await app.press('Submit');
    await expect(app.input('Amount')).toBeInViewport({ ratio: 1 });
});

test('a category has one heading, however it was capitalised', async ({
    open,
    office: { admin },
}) => {
    for (const category of ['Travel', 'travel'])
        await admin.publish({ category, steps: [anyOf([admin])] });
    const app = await open(admin, '/new');
    await expect(app.button('Purchase')).toHaveCount(2);
    await expect(app.role('heading', /travel/i)).toHaveCount(1);
});

test('reads 8,000 as eight on a German device, says so, and keeps it on resubmission', async ({
    form,
    office,
}) => {
    const { app, submitted } = await form([AMOUNT, FILES], { locale: 'de-DE' });
    await app.fill({ Amount: '8,000' });
    await app.attach(pdfFile('Bill.pdf'));
    await app.sees(/^Read as 8$/, 'Bill.pdf');
    await app.press('Submit');
    const first = await submitted();
    expect(first.values.amount).toBe('8.000');

    await app.press('Withdraw', 'Withdraw request', 'Edit & Resubmit', 'Submit');
    expect(await submitted()).toMatchObject({ values: first.values, resubmitOf: first.id });
    await app.press('See the earlier request');
    await app.sees('Withdrawn', (await office.pat.read(first)).serialNo);
});

test('F4: a double tap, and a retry after the time-out, make one request', async ({
    form,
    office,
}) => {
    const { app, submitted } = await form([NOTE], { prepare: (page) => page.clock.install() });
    // The server gets the first call, and its answer never arrives.
    await app.page.route('**/v1/requests', (route) => route.fetch(), { times: 1 });
    await app.button('Submit').dblclick();
    await expect.poll(() => office.pat.get('/requests')).toHaveLength(1);
    await app.page.clock.fastForward(15_000);
    await app.sees('did not answer in time');

    await app.press('Retry');
    await submitted();
    expect(await office.pat.get('/requests')).toHaveLength(1);
});

test('F5, F6: a failed submit keeps the draft and its files through a restart', async ({
    form,
}) => {
    const name = '发票 März 50%.pdf';
    const { app, submitted } = await form([NOTE, FILES]);
    await app.fill({ Note: 'Two invoices' });
    await app.attach(pdfFile(name, 'first'), pdfFile(name, 'second'));
    await expect(app.text(name)).toHaveCount(2);
    await app.page.route('**/uploads', (route) => route.abort(), { times: 1 });
    await app.press('Submit');
    await app.sees('cannot be reached');

    await app.page.goto('/new');
    await app.press(/^Purchase, Two invoices/, 'Submit');
    await submitted();
    for (const [index, content] of ['first', 'second'].entries()) {
        const file = await app.download(app.button(/^发票/).nth(index));
        expect([file.suggestedFilename(), readFileSync(await file.path(), 'utf8')]).toEqual([
            name,
            content,
        ]);
    }
    await app.press('Back');
    await expect(app.button('Purchase')).toBeVisible();
    await expect(app.button('Delete draft')).toHaveCount(0);
});

test('shrinks a large photo, shows its progress, and leaves out a file over 20 MB', async ({
    form,
}, info) => {
    const { app, submitted } = await form([FILES]);
    const raw = { width: 1000, height: 750, channels: 3 };
    // On disk, since a buffer of this size is slow to reach the browser.
    const [photo, huge] = ['Receipt.jpg', 'Huge.pdf'].map((name) => info.outputPath(name));
    const { size } = await sharp(randomBytes(2_250_000), { raw })
        .resize(4000)
        .jpeg({ quality: 95 })
        .toFile(photo);
    writeFileSync(huge, Buffer.alloc(21_000_000));
    await app.attach(photo, huge);
    await app.sees('Receipt.jpg', 'Huge.pdf was left out');

    await app.page.route('**/uploads', async (route) => {
        await app.sees('of Receipt.jpg uploaded');
        await route.continue();
    });
    await app.press('Submit');
    expect((await submitted()).attachments[0].sizeBytes).toBeLessThan(size / 2);
});

test('a copy follows its source until it is edited, or takes the last request', async ({
    form,
}) => {
    const { app, submitted } = await form([
        NOTE,
        { key: 'echo', label: 'Echo', type: 'copy', sourceKey: 'note' },
        { key: 'account', label: 'Account', type: 'copy', copyFrom: 'last' },
    ]);
    await app.fill({ Note: 'One' });
    await expect(app.input('Echo')).toHaveValue('One');
    await app.press('Submit', 'Withdraw', 'Withdraw request', 'Edit & Resubmit');
    await app.fill({ Note: 'Mended' });
    await expect(app.input('Echo')).toHaveValue('Mended');
    await app.fill({ Echo: 'Mine', Note: 'Two', Account: '4711' });
    await app.press('Submit');
    expect((await submitted()).values).toEqual({ note: 'Two', echo: 'Mine', account: '4711' });

    await app.press('Withdraw', 'Withdraw request', 'Edit & Resubmit');
    await expect(app.input('Echo')).toHaveValue('Mine');

    await app.page.goto('/new');
    await app.press('Purchase');
    await expect(app.input('Account')).toHaveValue('4711');
});

test('a form that is republished while open keeps its values and says what changed', async ({
    form,
    office: { admin },
}) => {
    const { app, template, submitted } = await form([AMOUNT, NOTE]);
    await app.fill({ Amount: '5', Note: 'Keep me in sight' });
    await admin.put(`/templates/${template.id}`, { ...template, fields: [AMOUNT, FILES] });
    await admin.post(`/templates/${template.id}/publish`);

    await app.sees('New: Files', 'Removed: Note (Keep me in sight)');
    await app.press('Submit');
    expect(await submitted()).toMatchObject({ templateVersion: 2, values: { amount: '5' } });
});

test("asks before unsaved work is left, by the app's Back or the browser's", async ({ form }) => {
    const { app } = await form([NOTE]);
    await app.fill({ Note: 'Half done' });
    await app.page.evaluate(() => history.back());
    await app.press('Cancel');
    await expect(app.input('Note')).toHaveValue('Half done');
    await expect(app.page).toHaveURL(/\/form\//);

    await app.press('Back', 'Save draft', 'Delete draft', 'Delete');
    await expect(app.text('Half done')).toHaveCount(0);

    await app.press('Purchase');
    await app.fill({ Note: 'Never mind' });
    await app.page.evaluate(() => history.back());
    await app.press('Discard');
    await expect(app.button('Purchase')).toBeVisible();
    await expect(app.page).toHaveURL('/new');
});

test('keeps what was typed as a draft when the session ends', async ({ form, office: { pat } }) => {
    const { app } = await form([NOTE]);
    await app.fill({ Note: 'Not lost' });
    await shared().sql('delete from sessions where member_id = $1', [pat.id]);
    await app.setOffline(true);
    await app.sees('You are offline');
    await app.setOffline(false);

    await app.fill({ 'E-mail': pat.member.email, Password: PASSWORD });
    await app.press('Sign in', 'New Request', /^Purchase, Not lost/);
    await expect(app.input('Note')).toHaveValue('Not lost');
});

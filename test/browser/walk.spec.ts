import { readFileSync } from 'node:fs';
import { SIZES } from '../support/chromium';
import { PASSWORD } from '../support/office';
import { startServer } from '../support/server';
import { INITIALS, pdfFile } from './app';
import { addField, pickPeople } from './building';
import { expect, test } from './fixtures';

const account = (name) => ({
    'Your name': name,
    'E-mail': `${name}@example.test`,
    Password: PASSWORD,
});

async function buildPurchaseForm(admin) {
    await admin.press('Templates', 'New template');
    await admin.fill({ 'Form name': 'Purchase', Category: 'Buying' });
    await addField(admin, 'Amount', { type: 'Number' });
    await addField(admin, 'Quantity');
    await addField(admin, 'Total', { type: 'Formula', insert: ['Amount', '×', 'Quantity'] });
    await addField(admin, 'Quote', { type: 'File' });

    await admin.press('Next: who approves', 'Add step');
    await admin.fill({ 'Step name': 'Manager' });
    await admin.choose("The applicant's manager");
    await admin.press('Done', 'Add rule');
    await admin.select({ Field: 'Total', Comparison: 'is more than' });
    await admin.fill({ Value: '5,000' });
    await admin.press('Next: the extra step');
    await admin.fill({ 'Step name': 'Finance' });
    await admin.choose('A role');
    await admin.press('New role');
    await admin.fill({ 'Role name': 'Finance' });
    await pickPeople(admin, 'People in this role', 'Ada', 'Maya');
    await admin.press('Save');
    await admin.sees('Any one of 2: Ada, Maya');
    await admin.choose('Signature required');
    await admin.press('Done');
    await admin.sees('When Total is more than 5,000, add Finance after Manager');
    await admin.press('Publish');
    await expect(admin.button(/^Purchase.*Published$/)).toBeVisible();
}

test('the core job, from an empty database to a signed approval that survives a restart', async ({
    open,
    emptyStorage,
}) => {
    let server = await startServer(emptyStorage.settings);
    try {
        const admin = await open(server, '/', SIZES.desktop);
        await admin.press('Create an organisation');
        await admin.fill({ 'Organisation name': 'Acme', ...account('Ada') });
        await admin.press('Create organisation', /^Invite your colleagues/, 'Invite people');
        const code = await admin.text(/^[A-Z\d]{10}$/).textContent();
        await admin.press('Close');

        const [ben, maya] = [await open(server), await open(server)];
        for (const [name, member] of Object.entries({ Ben: ben, Maya: maya })) {
            await member.press('Join with an invite code');
            await member.fill({ 'Invite code': code, ...account(name) });
            await member.press('Join');
        }
        await admin.press(/^Ben/);
        await admin.select({ Manager: 'Maya' });
        await admin.press('Save');
        await buildPurchaseForm(admin);

        await ben.press('New Request', 'Purchase');
        await ben.fill({ Amount: '2000', Quantity: '4' });
        await ben.attach(pdfFile('Quote.pdf', '%PDF the quote'));
        await ben.sees('8,000.00', 'Quote.pdf', 'Ada, Maya');
        await ben.press('Submit');
        await expect(ben.text('Waiting at the step Manager')).toBeInViewport();

        await maya.press('To approve: 1', /Purchase/, 'Approve');
        await admin.press('Inbox, 1 waiting', /Purchase/, 'Approve');
        await admin.draw(...INITIALS);
        await admin.press('Confirm');
        await ben.sees(/^Approved$/);

        await server.stop();
        server = await startServer({ ...emptyStorage.settings, PORT: new URL(server.url).port });
        const later = await open(server);
        await later.fill({ 'E-mail': 'ben@example.test', Password: PASSWORD });
        await later.press('Sign in', /Purchase.*Approved/);
        await expect(
            later.step('Finance').getByRole('img', { name: 'Signature of Ada' }),
        ).toBeAttached();
        const quote = await later.download(later.button(/^Quote.pdf/));
        expect(readFileSync(await quote.path(), 'utf8')).toBe('%PDF the quote');
        await later.press('Verify');
        await later.sees('Everything is intact');
    } finally {
        await server.stop();
    }
});

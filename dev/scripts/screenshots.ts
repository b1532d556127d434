// Retakes the pictures in docs/images from a fresh sample office: npm run dev, then npm run screenshots
import path from 'node:path';
import { chromium, type Page } from '@playwright/test';
import sharp from 'sharp';
import { PASSWORD, PEOPLE, type Name } from '../sampleOffice/people';

const PHONE = { width: 375, height: 780 };
const DESKTOP = { width: 1280, height: 800 };
const GAP = 24;

const browser = await chromium.launch({
    executablePath: process.env.CHROMIUM ?? '/usr/bin/chromium',
});

async function press(page: Page, ...names: RegExp[]): Promise<void> {
    for (const name of names) await page.getByLabel(name).filter({ visible: true }).first().click();
}

async function signIn(name: Name, viewport: typeof PHONE): Promise<Page> {
    const page = await browser.newPage({ viewport, locale: 'en-GB' });
    await page.goto(`http://localhost:${process.env.APP_PORT ?? 8081}`, { timeout: 180_000 });
    await page.getByLabel('E-mail').fill(PEOPLE[name].email);
    await page.getByLabel('Password', { exact: true }).fill(PASSWORD);
    await press(page, /^Sign in/);
    return page;
}

async function picture(page: Page): Promise<Buffer> {
    await page.mouse.move(0, 0);
    await page.waitForTimeout(1500);
    return page.screenshot();
}

async function sign(page: Page): Promise<void> {
    for (let step = 0; step <= 110; step++) {
        const height = 62 * Math.exp(-step / 22) + 9 + 6 * Math.sin(step / 9);
        const turn = step / 2.7;
        await page.mouse.move(
            60 + step * 2.2 + 0.4 * height * Math.sin(turn),
            580 + height * (Math.cos(turn) - 1),
        );
        if (step === 0) await page.mouse.down();
    }
    await page.mouse.up();
}

async function save(name: string, image: sharp.Sharp): Promise<void> {
    await image
        .png({ palette: true })
        .toFile(path.join(import.meta.dirname, '../../docs/images', `${name}.png`));
}

const approver = await signIn('farid', PHONE);
const phones = [await picture(await signIn('ben', PHONE))];
await press(approver, /^Inbox/, /Purchase/);
phones.push(await picture(approver));
await press(approver, /^Approve$/);
await approver.getByTestId('signature-sheet').hover();
await sign(approver);
phones.push(await picture(approver));

const stride = PHONE.width + GAP;
const sheet = sharp({
    create: {
        width: 3 * stride + GAP,
        height: PHONE.height + 2 * GAP,
        channels: 3,
        background: '#E2E8F0',
    },
});
await save(
    'phones',
    sheet.composite(
        phones.map((input, index) => ({ input, top: GAP, left: GAP + index * stride })),
    ),
);

const applicant = await signIn('ben', DESKTOP);
await press(applicant, /Studio monitors/);
await save('request', sharp(await picture(applicant)));

const admin = await signIn('ada', DESKTOP);
await press(admin, /^Templates/, /^Purchase/);
await admin.getByLabel('Unit price', { exact: true }).fill('2000');
await admin.getByLabel('Quantity', { exact: true }).fill('4');
await admin.getByLabel('If submitted by').selectOption({ label: PEOPLE.ben.displayName });
await press(admin, /^Workflow/);
await save('editor', sharp(await picture(admin)));

await browser.close();

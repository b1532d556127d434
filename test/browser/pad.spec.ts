import { readFileSync } from 'node:fs';
import sharp from 'sharp';
import { anyOf, PASSWORD } from '../support/office';
import { shared } from '../support/shared';
import { INITIALS, line } from './app';
import { test as base, expect } from './fixtures';

/** The box round everything dark in a picture. */
async function inkIn(png) {
    const picture = await sharp(png).flatten({ background: 'white' }).threshold(70).toBuffer();
    const { info } = await sharp(picture)
        .trim({ background: 'white', lineArt: true })
        .toBuffer({ resolveWithObject: true });
    return {
        x: -info.trimOffsetLeft,
        y: -info.trimOffsetTop,
        width: info.width,
        height: info.height,
    };
}

const test = base.extend({
    /** Opens the pad on a request that waits for Ann's signature. */
    pad: async ({ open, office: { ann, submitTo } }, use) => {
        await use(async (options = {}, step = {}) => {
            const { request, path } = await submitTo(
                anyOf([ann], { needsSignature: true, ...step }),
            );
            const app = await open(ann, path, options);
            await app.step('Review').scrollIntoViewIfNeeded();
            await app.press('Approve');
            await app.paper.hover();
            const input = await app.page.context().newCDPSession(app.page);
            const corner = await app.paper.boundingBox();

            const touch = (type, ...fingers) =>
                input.send('Input.dispatchTouchEvent', {
                    type,
                    touchPoints: fingers.map(([x, y], id) => ({
                        id,
                        x: corner.x + x,
                        y: corner.y + y,
                    })),
                });
            async function swipe([start, ...rest]) {
                await touch('touchStart', start);
                for (const point of rest) await touch('touchMove', point);
                await touch('touchEnd');
            }
            async function signed() {
                await expect(app.button('Verify')).toBeVisible();
                const { signature, comment } = ann.taskIn(await ann.read(request));
                const { body: png } = await ann.download(`/uploads/${signature.uploadId}`);
                return { ...signature, comment, png, ink: await inkIn(png) };
            }
            const inkOnPad = async () => inkIn(await app.paper.screenshot({ scale: 'css' }));
            return { app, request, input, corner, touch, swipe, signed, inkOnPad };
        });
    },
});

function expectNear(actual, expected) {
    for (const [name, value] of Object.entries(expected))
        expect(Math.abs(actual[name] - value), name).toBeLessThanOrEqual(5);
}

test('G2, G3: refuses a tap, and takes initials up to their last stroke, trimmed', async ({
    pad,
}) => {
    const { app, swipe, signed } = await pad();
    await swipe([[100, 100]]);
    await app.press('Confirm');
    await app.sees('A dot counts as empty');

    await app.press('Clear');
    await swipe(line([200, 200], [300, 220]));
    await app.press('Undo');
    for (const stroke of [...INITIALS, line([160, 150], [280, 150])]) await swipe(stroke);
    await app.button('Confirm').dispatchEvent('click');

    const { ink, png, method } = await signed();
    expect(method).toBe('drawn');
    expectNear(ink, { x: 6, y: 6, width: 243, height: 63 });
    expectNear(await sharp(png).metadata(), { width: 256, height: 76 });
});

const CANVAS_BLOCKS = {
    throws: () => {
        HTMLCanvasElement.prototype.toDataURL = () => {
            throw new DOMException('Blocked', 'SecurityError');
        };
    },
    'gives a blank picture': () => {
        const { toDataURL } = HTMLCanvasElement.prototype;
        HTMLCanvasElement.prototype.toDataURL = function () {
            return toDataURL.call(this.cloneNode());
        };
    },
};

for (const [name, block] of Object.entries(CANVAS_BLOCKS)) {
    test(`G4: keeps the ink and approves nothing when reading the canvas ${name}`, async ({
        pad,
        office,
    }) => {
        const { app, request } = await pad();

        await app.page.evaluate(block);
        await app.draw(...INITIALS);
        await app.press('Confirm');
        await app.sees('could not be turned into an image');
        expect((await office.ann.read(request)).status).toBe('in_progress');
        await expect(app.paper.locator('path')).toHaveCount(INITIALS.length);
    });
}

test('G6: keeps the ink in proportion when the phone is turned', async ({ pad }) => {
    const { app, swipe, signed, inkOnPad } = await pad();
    await swipe(line([40, 20], [200, 340]));
    await app.page.setViewportSize({ width: 740, height: 360 });
    await expect.poll(async () => (await inkOnPad()).height).toBeLessThan(230);
    const { x, y, width, height } = await inkOnPad();
    expect(height / width).toBeCloseTo(2, 0.7);

    await app.draw(line([x + width, y], [x + width + 60, y]));
    expectNear(await inkOnPad(), { x, width: width + 60 });
    await app.press('Confirm');
    expectNear((await signed()).ink, { width: width + 60, height });
});

for (const deviceScaleFactor of [1, 2, 3]) {
    test(`G7: puts the ink under a finger and a stylus at pixel ratio ${deviceScaleFactor}`, async ({
        pad,
    }) => {
        const { app, input, corner, swipe, signed, inkOnPad } = await pad({
            deviceScaleFactor,
            viewport: { width: 360, height: 540 },
        });
        await swipe(line([50, 20], [150, 70]));
        expectNear(await inkOnPad(), { x: 50, y: 20, width: 100, height: 50 });

        for (const [type, x] of [
            ['mousePressed', 170],
            ['mouseMoved', 210],
            ['mouseMoved', 250],
            ['mouseReleased', 250],
        ]) {
            await input.send('Input.dispatchMouseEvent', {
                type,
                pointerType: 'pen',
                button: 'left',
                x: corner.x + x,
                y: corner.y + 50,
            });
        }
        expectNear(await inkOnPad(), { x: 50, width: 200 });
        await app.press('Confirm');
        const { ink } = await signed();
        expect(ink.width / ink.height).toBeCloseTo(3.8, 0);
    });
}

test('G8, G9: a stroke never scrolls or goes back, and a second finger draws nothing', async ({
    pad,
}) => {
    const { app, corner, touch, swipe, inkOnPad } = await pad({ isMobile: true });
    await touch('touchStart', [50, 50]);
    await touch('touchMove', [70, 50]);
    await touch('touchStart', [70, 50], [250, 200]);
    await touch('touchMove', [100, 50], [280, 220]);
    await touch('touchEnd');
    expectNear(await inkOnPad(), { x: 50, y: 50, width: 50, height: 4 });

    const address = app.page.url();
    await swipe(line([150, 5], [150, 330]));
    await swipe(line([2, 100], [300, 100]));
    expectNear(await inkOnPad(), { width: 300, height: 327 });
    expect([app.page.url(), await app.paper.boundingBox()]).toEqual([address, corner]);
});

test('G10: shows dark ink on the pad, in the timeline and in the record, in dark mode', async ({
    pad,
}) => {
    const { app, input, signed, inkOnPad } = await pad({ colorScheme: 'dark' });
    await input.send('Emulation.setAutoDarkModeOverride', { enabled: true });
    await app.draw(...INITIALS);
    expectNear(await inkOnPad(), { width: 123, height: 63 });
    await app.press('Confirm');
    expectNear((await signed()).ink, { width: 123, height: 63 });

    const shown = () => app.role('img', 'Signature of Ann').screenshot().then(inkIn);
    await expect.poll(() => shown().then(({ width, height }) => width / height)).toBeCloseTo(2, 0);
    const record = await app.download(app.button('PDF record'));
    expect(readFileSync(await record.path(), 'latin1')).toContain('/Subtype /Image');
});

test('keeps the ink and the comment through a wrong password and a lost answer, and signs once', async ({
    pad,
    office,
}) => {
    const { app, request, signed } = await pad({}, { needsPassword: true });
    await app.press('Close');
    await app.fill({ Comment: 'Agreed' });
    await app.press('Approve');
    await app.draw(...INITIALS);
    await app.fill({ 'Your password': 'wrong' });
    await app.press('Confirm');
    await app.sees('The password is not right');

    await app.fill({ 'Your password': PASSWORD });
    await app.page.route('**/approve', (route) => route.abort(), { times: 1 });
    await app.press('Confirm', 'Retry');

    expect((await signed()).comment).toBe('Agreed');
    expect(
        await shared().sql('select from uploads where uploader_id = $1', [office.ann.id]),
    ).toHaveLength(1);

    await shared().sql("update requests set applicant_name = 'Mallory' where id = $1", [
        request.id,
    ]);
    await app.press('Verify');
    await app.sees('Something has changed', 'No longer matches');
});

test('offers a kept signature on an empty pad, until sign-out', async ({
    pad,
    office: { ann, submitTo },
}) => {
    const { app, signed } = await pad();
    async function openNextPad() {
        await app.page.goto((await submitTo(anyOf([ann], { needsSignature: true }))).path);
        await app.press('Approve');
    }
    await app.choose('Keep on this device');
    await app.draw(...INITIALS);
    await app.press('Confirm');
    await app.sees('Signed and approved');
    await signed();

    await openNextPad();
    await expect(app.button('Clear')).toBeDisabled();
    await app.press('Use my signature', 'Confirm');
    await app.sees('Saved signature');

    await app.press('Back', 'Me', 'Sign out');
    await app.fill({ 'E-mail': ann.member.email, Password: PASSWORD });
    await app.press('Sign in');
    await app.sees('To approve');
    await openNextPad();
    await app.sees('Keep on this device');
    await expect(app.button('Use my signature')).toHaveCount(0);
});

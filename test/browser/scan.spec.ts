import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import QRCode from 'qrcode';
import sharp from 'sharp';
import { chromiumPath } from '../support/chromium';
import { anyOf } from '../support/office';
import { expect, test } from './fixtures';

const video = path.join(__dirname, '../../test-results', `camera-${process.pid}.mjpeg`);

test.use({
    launchOptions: {
        executablePath: chromiumPath(),
        args: [
            '--use-fake-device-for-media-stream',
            '--deny-permission-prompts',
            `--use-file-for-fake-video-capture=${video}`,
        ],
    },
});

test('scans a QR code, and falls back to typing without the camera', async ({
    open,
    office: { admin, pat },
}) => {
    const code = sharp(await QRCode.toBuffer('ASSET-0042', { width: 400 }));
    mkdirSync(path.dirname(video), { recursive: true });
    writeFileSync(
        video,
        await code.resize(640, 480, { fit: 'contain', background: 'white' }).jpeg().toBuffer(),
    );
    const form = await admin.publish({
        fields: [{ key: 'tag', label: 'Asset tag', type: 'scan' }],
        steps: [anyOf([admin])],
    });

    const denied = await open(pat, `/form/${form.id}`);
    await denied.press('Scan');
    await denied.sees('Type the code instead');

    const allowed = await open(pat, `/form/${form.id}`, { permissions: ['camera'] });
    await allowed.press('Scan');
    await expect(allowed.role('textbox', 'Asset tag')).toHaveValue('ASSET-0042');
});

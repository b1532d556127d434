import { execFileSync } from 'node:child_process';
import { drawing, scribble } from '../support/images';
import { createLongRecord, LONG_TEXT, SIGNERS } from '../support/longRecord';
import { anyOf, createOffice } from '../support/office';
import { shared } from '../support/shared';
import { expectRefusal } from './refusals';

const { url } = shared();
const squeezed = (text) => text.replace(/\s/g, '');

it('G12: sets every name, value and hash legibly', async () => {
    const { admin, request } = await createLongRecord(url);
    const { body: pdf, headers } = await admin.download(`/requests/${request.id}/record.pdf`);
    const { keyFingerprints } = await admin.get(`/requests/${request.id}/verification`);
    const reader = require.resolve('../support/pdfText.mjs');
    const text = squeezed(
        execFileSync(process.execPath, [reader], { input: pdf, encoding: 'utf8' }),
    );

    expect(headers['content-type']).toBe('application/pdf');
    const { fileName, sha256 } = request.attachments[0];
    for (const expected of [
        ...SIGNERS,
        LONG_TEXT.slice(-200),
        '37,501.50',
        '[U+1F44D]',
        fileName,
        sha256,
        ...keyFingerprints,
    ]) {
        expect(text).toContain(squeezed(expected));
    }
});

it('embeds a two-bit, interlaced, transparent signature as plain colour', async () => {
    const [ada] = await createOffice(url);
    const request = await ada.submit(
        await ada.publish({ steps: [anyOf([ada], { needsSignature: true })] }),
    );
    const image = drawing(scribble()).png({ palette: true, colours: 4, progressive: true });
    await ada.approve(request, { signatureId: await ada.uploadSignature(await image.toBuffer()) });

    const { body: pdf } = await ada.download(`/requests/${request.id}/record.pdf`);
    expect(pdf.toString('latin1').match(/\/Subtype \/Image[^>]*/g)).toEqual([
        expect.stringMatching(/BitsPerComponent 8[^]*Width 480[^]*DeviceRGB/),
    ]);
});

it('has no record until the request has finished', async () => {
    const [ada] = await createOffice(url);
    const request = await ada.submit(await ada.publish({ steps: [anyOf([ada])] }));
    await expectRefusal(
        ada.send('GET', `/requests/${request.id}/record.pdf`),
        '422 request_not_finished',
    );
});

import { readdirSync } from 'node:fs';
import { anyOf, createOffice, FILES } from '../support/office';
import { shared } from '../support/shared';
import { eventually } from '../support/waiting';
import { whileBlockedBy } from './blocking';
import { expectRefusal, verdict } from './refusals';

const { url, sql, settings } = shared();
const TWENTY_MB = 20 * 1024 * 1024;
let admin, pat, ann, form;

beforeAll(async () => {
    [admin, pat, ann] = await createOffice(url, 'Pat', 'Ann');
    form = await admin.publish({ fields: [{ ...FILES, maxFiles: 2 }], steps: [anyOf([ann])] });
});

it('F6: keeps two files of one name, and downloads each under that name', async () => {
    const name = '发票 März 50%.pdf';
    const files = [await pat.upload('first', name), await pat.upload('second', name)];
    const request = await pat.submit(form, { files });
    expect(request.attachments.map(({ fileName }) => fileName)).toEqual([name, name]);

    const downloads = await Promise.all(files.map((id) => ann.download(`/uploads/${id}`)));
    expect(downloads.map(({ body }) => String(body))).toEqual(['first', 'second']);
    for (const { headers } of downloads) {
        expect(headers['content-disposition']).toContain(
            `filename*=UTF-8''${encodeURIComponent(name)}`,
        );
    }
});

it('lets only the uploader read or attach a file that no request holds', async () => {
    const id = await pat.upload('private');
    expect((await pat.download(`/uploads/${id}`)).status).toBe(200);
    await expectRefusal(admin.send('GET', `/uploads/${id}`), '403 not_allowed');
    await expectRefusal(ann.trySubmit(form, { files: [id] }), '422 invalid_input', [
        'values.files',
    ]);
    await expectRefusal(
        pat.trySubmit(form, { files: [await pat.uploadSignature()] }),
        '422 invalid_input',
    );
});

it('takes 20 MB and not a byte more', async () => {
    expect(verdict(await pat.sendFile(Buffer.alloc(TWENTY_MB), 'big.bin'))).toBe('201');
    await expectRefusal(pat.sendFile(Buffer.alloc(TWENTY_MB + 1), 'big.bin'), '413 file_too_large');
});

it('names what an upload lacks', async () => {
    await expectRefusal(pat.sendFile('x', 'x.txt', 'other'), '422 invalid_input', ['purpose']);
    await expectRefusal(
        pat.send('POST', '/uploads').field('purpose', 'attachment'),
        '422 invalid_input',
        ['file'],
    );
    const cutShort = '--x\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\nhalf';
    await expectRefusal(
        pat
            .send('POST', '/uploads')
            .set('Content-Type', 'multipart/form-data; boundary=x')
            .send(cutShort),
        '422 unreadable_body',
    );
});

it.each(['page.html', 'image.svg'])('serves %s so that it cannot run', async (name) => {
    const { headers } = await pat.download(
        `/uploads/${await pat.upload('<script>alert(1)</script>', name)}`,
    );
    expect(headers).toMatchObject({
        'content-type': 'application/octet-stream',
        'content-disposition': expect.stringMatching(/^attachment/),
        'x-content-type-options': 'nosniff',
        'content-security-policy': expect.stringContaining('sandbox'),
    });
});

it('clears an upload that no request took within seven days', async () => {
    const [taken, unused, recent] = [
        await pat.upload('a'),
        await pat.upload('b'),
        await pat.upload('c'),
    ];
    await pat.submit(form, { files: [taken] });
    await sql(`set session_replication_role = replica;
        update uploads set created_at = now() - interval '8 days' where id in ('${taken}', '${unused}');
        update uploads set created_at = now() - interval '6 days' where id = '${recent}'`);
    await sql("select graphile_worker.add_job('tidy')");

    await eventually(() => {
        const stored = readdirSync(`${settings.DATA_DIR}/uploads`);
        expect([taken, unused, recent].filter((id) => stored.includes(id))).toEqual([
            taken,
            recent,
        ]);
    });
    await expectRefusal(pat.send('GET', `/uploads/${unused}`), '404 not_found');
});

it('asks again for a file or a signature that is cleared just as it is used', async () => {
    const whileClearing = (id, call) =>
        whileBlockedBy(settings, `delete from uploads where id = '${id}'`, call);

    const fileId = await pat.upload('a');
    const submission = whileClearing(fileId, () => pat.trySubmit(form, { files: [fileId] }));
    const { problems } = await expectRefusal(submission, '422 invalid_input');
    expect(problems).toMatchObject([{ code: 'unknown_file' }]);

    const [request, signatureId] = [await pat.submit(form), await ann.uploadSignature()];
    const approval = whileClearing(signatureId, () =>
        ann.tryTo('approve', request, { signatureId }),
    );
    await expectRefusal(approval, '422 signature_missing');
});

import { randomUUID } from 'node:crypto';
import { drawing, png, scribble, signatureImage } from '../support/images';
import { anyOf, createOffice, PASSWORD } from '../support/office';
import { shared } from '../support/shared';
import { times } from '../support/waiting';
import { expectRefusal } from './refusals';

const { url } = shared();
const WHITE = '<rect width="100%" height="100%" fill="white"/>';
let admin, pat, ann, bob, form;

beforeAll(async () => {
    [admin, pat, ann, bob] = await createOffice(url, 'Pat', 'Ann', 'Bob');
    form = await admin.publish({
        steps: [anyOf([ann], { name: 'Finance', needsSignature: true })],
    });
});

const image = (making) => async () => ann.uploadSignature(await making());

async function usedSignature() {
    const signatureId = await ann.uploadSignature();
    await ann.approve(await pat.submit(form), { signatureId });
    return signatureId;
}

it.each([
    ['G1: no image', 'signature_required', () => undefined],
    ['G1: an all-white PNG', 'signature_blank', image(() => png(WHITE))],
    ['G1: a transparent PNG', 'signature_blank', image(() => png(''))],
    ['white ink', 'signature_blank', image(() => png(scribble('white')))],
    ['G2: a dot', 'signature_dot', image(() => png('<circle cx="50" cy="50" r="3"/>'))],
    [
        'a row of dots',
        'signature_dot',
        image(() => png(times(9, (n) => `<circle cx="${n * 40 + 20}" cy="50" r="9"/>`).join())),
    ],
    [
        'a diamond-shaped dot',
        'signature_dot',
        image(() => png('<path d="M50 30 l20 20 -20 20 -20 -20z"/>')),
    ],
    ['a solid triangle', 'signature_solid', image(() => png('<path d="M40 20 v140 h140z"/>'))],
    [
        'a tilted bar',
        'signature_solid',
        image(() =>
            png(
                '<path d="M50 60 L430 120" stroke="black" stroke-width="50" stroke-linecap="round"/>',
            ),
        ),
    ],
    ['a black picture', 'signature_solid', image(() => png('<rect width="100%" height="100%"/>'))],
    [
        'a block on paper',
        'signature_solid',
        image(() => png('<rect x="40" y="60" width="300" height="50"/>')),
    ],
    [
        'half a PNG',
        'signature_broken',
        image(async () => (await signatureImage()).subarray(0, 900)),
    ],
    [
        'a JPEG',
        'signature_broken',
        image(() =>
            drawing(WHITE + scribble())
                .jpeg()
                .toBuffer(),
        ),
    ],
    ['too many pixels', 'signature_too_large', image(() => png(scribble(), 2500, 2500))],
    [
        'too many bytes',
        'signature_too_large',
        image(async () => Buffer.concat([await signatureImage()], 2 ** 20 + 1)),
    ],
    ['an unknown upload', 'signature_missing', randomUUID],
    ["another member's", 'signature_not_yours', () => bob.uploadSignature()],
    [
        'an attachment',
        'signature_wrong_purpose',
        async () => ann.upload(await signatureImage(), 'a.png'),
    ],
    ['one already used', 'signature_used', usedSignature],
])('refuses %s as %s, and leaves the task pending', async (_case, code, signature) => {
    const request = await pat.submit(form);
    const approval = { signatureId: await signature() };
    await expectRefusal(ann.tryTo('approve', request, approval), `422 ${code}`, ['signatureId']);
    expect(await pat.read(request)).toEqual(request);
});

it.each([
    ['blue ink on paper', (picture) => picture.flatten({ background: '#eee' }).png()],
    ['a palette', (picture) => picture.png({ palette: true })],
    ['grey with alpha', (picture) => picture.toColourspace('b-w').png()],
    ['16 bits', (picture) => picture.toColourspace('rgb16').png()],
    ['interlacing', (picture) => picture.png({ progressive: true })],
])('accepts a PNG with %s', async (_case, encode) => {
    const signatureId = await ann.uploadSignature(
        await encode(drawing(scribble('#1D4ED8'))).toBuffer(),
    );
    expect((await ann.approve(await pat.submit(form), { signatureId })).status).toBe('approved');
});

it("records the method, and the sentence in the signer's language", async () => {
    await ann.patch('/me', { locale: 'zh' });
    const signed = await ann.sign(await pat.submit(form), { signatureMethod: 'typed' });
    const { signature } = ann.taskIn(signed);

    expect(signature).toMatchObject({
        method: 'typed',
        statement: '本人Ann在“Finance”步骤批准此申请',
    });
    expect((await pat.download(`/uploads/${signature.uploadId}`)).body).toEqual(
        await signatureImage(),
    );
});

it('asks a newcomer for a signature too', async () => {
    const { id } = await pat.submit(form);
    const request = await admin.post(`/requests/${id}/reassign`, {
        memberId: admin.id,
        stepIndex: 0,
        reason: 'Urgent',
    });
    await expectRefusal(admin.tryTo('approve', request), '422 signature_required');
});

describe('a step that needs the password', () => {
    async function prepare(signer) {
        const strong = await admin.publish({
            steps: [anyOf([signer], { needsSignature: true, needsPassword: true })],
        });
        const [request, signatureId] = [await pat.submit(strong), await signer.uploadSignature()];
        return (password?) => signer.tryTo('approve', request, { signatureId, password });
    }

    it('keeps the signature usable after a wrong one', async () => {
        const approveWith = await prepare(ann);
        await expectRefusal(approveWith(), '422 password_required', ['password']);
        await expectRefusal(approveWith('wrong'), '422 wrong_password', ['password']);
        expect((await approveWith(PASSWORD)).body.data.status).toBe('approved');
    });

    it('throttles guesses without signing out', async () => {
        const approveWith = await prepare(bob);
        await Promise.all(times(5, () => approveWith('wrong')));
        await expectRefusal(approveWith(PASSWORD), '429 too_many_attempts');
        expect((await bob.get('/me')).counts.toApprove).toBe(1);
    });
});

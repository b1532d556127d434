import { allOf, anyOf, createOffice, FILES, NOTE, PRICED } from './office';

export const SIGNERS = [
    '王小明',
    'Zoë Müller',
    'Иван Петров',
    'Łukasz Żółć',
    'Şebnem Yıldız',
    'Їжакевич Олена',
    'Nguyễn Thị Hồng',
    'Γιώργος Παππάς',
    'Maximiliane Featherstonehaugh-Cholmondeley von Hohenzollern',
    'Sam (Finance) <sam>',
];

export const LONG_TEXT =
    'The supplier delivers in three parts, each checked on arrival. 供应商分三批交货。 '
        .repeat(30)
        .slice(0, 1992)
        .concat(' THE END');

/** A finished request that stretches the PDF: 2,000 characters, and ten signers in many scripts. */
export async function createLongRecord(url) {
    const [admin, ...signers] = await createOffice(url, ...SIGNERS);
    const form = await admin.publish({
        name: 'Supply contract 供货合同',
        fields: [...PRICED, NOTE, FILES],
        steps: [
            anyOf(signers.slice(0, 3), { name: 'Legal' }),
            allOf(signers, { name: 'Board', needsSignature: true }),
        ],
    });
    const files = [await admin.upload('quote', '发票 March 50%.pdf')];
    const submitted = await admin.submit(form, {
        amount: '12500.5',
        qty: '3',
        note: LONG_TEXT,
        files,
    });
    const request = await signers[1].approve(submitted, {
        comment: 'Clause 4 is fine as it stands. 👍',
    });
    for (const signer of signers) await signer.sign(request);
    return { admin, request };
}

import { createPublicKey, hash, subtle, X509Certificate } from 'node:crypto';
import path from 'node:path';
import { buffer } from 'node:stream/consumers';
import { pdfkitAddPlaceholder } from '@signpdf/placeholder-pdfkit';
import { SignPdf } from '@signpdf/signpdf';
import { Signer } from '@signpdf/utils';
import * as asn1 from 'asn1js';
import * as pki from 'pkijs';
import type { SealKey } from '../../services/sealKeys';
import { readOrCreate } from '../../utils/durableFiles';
import type { PrintJob } from './recordPrinter';

const OID = {
    commonName: '2.5.4.3',
    contentType: '1.2.840.113549.1.9.3',
    messageDigest: '1.2.840.113549.1.9.4',
};

function signingKeyOf({ privateKey }: SealKey): ReturnType<typeof subtle.importKey> {
    const pkcs8 = privateKey.export({ type: 'pkcs8', format: 'der' });
    return subtle.importKey('pkcs8', pkcs8, { name: 'ECDSA', namedCurve: 'P-256' }, false, [
        'sign',
    ]);
}

/** PDF tools want a certificate. This one is self-signed, and vouches for nothing but the key. */
async function newCertificate(key: SealKey): Promise<string> {
    const value = new asn1.Utf8String({ value: `Nodmark ${key.fingerprint.slice(0, 32)}` });
    const name = new pki.RelativeDistinguishedNames({
        typesAndValues: [new pki.AttributeTypeAndValue({ type: OID.commonName, value })],
    });
    const publicKey = createPublicKey(key.privateKey).export({ type: 'spki', format: 'der' });
    const certificate = new pki.Certificate({
        version: 2,
        serialNumber: new asn1.Integer({ value: 1 }),
        issuer: name,
        subject: name,
        notBefore: new pki.Time({ type: pki.TimeType.UTCTime, value: new Date('2025-01-01') }),
        // RFC 5280's date for "does not expire".
        notAfter: new pki.Time({
            type: pki.TimeType.GeneralizedTime,
            value: new Date('9999-12-31T23:59:59Z'),
        }),
        subjectPublicKeyInfo: pki.PublicKeyInfo.fromBER(publicKey),
    });
    await certificate.sign(await signingKeyOf(key), 'SHA-256');
    return new X509Certificate(Buffer.from(certificate.toSchema().toBER())).toString();
}

/** Signs with the seal key, in the CMS format that PDF tools check. */
class SealKeySigner extends Signer {
    private readonly job: PrintJob;

    constructor(job: PrintJob) {
        super();
        this.job = job;
    }

    override async sign(content: Buffer): Promise<Buffer> {
        const { key, keysDir } = this.job;
        const file = path.join(keysDir, `${key.fingerprint}.crt`);
        const pem = await readOrCreate(file, () => newCertificate(key));
        const certificate = pki.Certificate.fromBER(new X509Certificate(pem).raw);
        const { issuer, serialNumber } = certificate;

        const contentType = new asn1.ObjectIdentifier({ value: pki.ContentInfo.DATA });
        const digest = new asn1.OctetString({ valueHex: hash('sha256', content, 'buffer') });
        const signer = new pki.SignerInfo({
            version: 1,
            sid: new pki.IssuerAndSerialNumber({ issuer, serialNumber }),
            signedAttrs: new pki.SignedAndUnsignedAttributes({
                type: 0,
                attributes: [
                    new pki.Attribute({ type: OID.contentType, values: [contentType] }),
                    new pki.Attribute({ type: OID.messageDigest, values: [digest] }),
                ],
            }),
        });
        const signed = new pki.SignedData({
            version: 1,
            encapContentInfo: new pki.EncapsulatedContentInfo({
                eContentType: pki.ContentInfo.DATA,
            }),
            certificates: [certificate],
            signerInfos: [signer],
        });
        await signed.sign(await signingKeyOf(key), 0, 'SHA-256');

        const envelope = new pki.ContentInfo({
            contentType: pki.ContentInfo.SIGNED_DATA,
            content: signed.toSchema(),
        });
        return Buffer.from(envelope.toSchema().toBER());
    }
}

export async function sealPdf(pdf: PDFKit.PDFDocument, job: PrintJob): Promise<Buffer> {
    pdfkitAddPlaceholder({
        pdf,
        pdfBuffer: Buffer.alloc(0),
        name: 'Nodmark',
        reason: `Record of request ${job.request.serialNo}`,
        contactInfo: '',
        location: '',
        signingTime: new Date(job.madeAt),
        signatureLength: 2048,
    });
    pdf.end();
    return new SignPdf().sign(await buffer(pdf), new SealKeySigner(job));
}

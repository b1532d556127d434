// Has Poppler's pdfsig judge a record. It runs from .ci/run, so that `npm test` needs no Poppler.
import assert from 'node:assert/strict';
import { spawnSync } from 'node:child_process';
import { writeFileSync } from 'node:fs';
import { createLongRecord } from '../support/longRecord';
import { shared, startSharedServers } from '../support/shared';

function verdictOn(pdf) {
    const file = `${shared().settings.DATA_DIR}/record.pdf`;
    writeFileSync(file, pdf);
    // pdfsig exits with 0 for a broken seal too, so only its words count.
    return spawnSync('pdfsig', ['-nocert', file], { encoding: 'utf8' }).stdout;
}

async function check() {
    const { admin, request } = await createLongRecord(shared().url);
    const { body: pdf } = await admin.download(`/requests/${request.id}/record.pdf`);
    const [fingerprint] = (await admin.get(`/requests/${request.id}/verification`)).keyFingerprints;
    const keepAs = process.argv[2];
    if (keepAs) writeFileSync(keepAs, pdf);

    const verdict = verdictOn(pdf);
    assert.match(verdict, /Total document signed[^]*Signature is Valid/);
    assert.ok(verdict.includes(fingerprint.slice(0, 32)));

    pdf[pdf.indexOf('stream') + 20] ^= 1;
    assert.match(verdictOn(pdf), /Digest Mismatch/);
    console.log('pdfsig calls the record valid, and not after one byte is changed.');
}

void startSharedServers(1).then((stop) => check().finally(stop));

import { readFile } from 'node:fs/promises';
import { Refusal, tasksOf } from '@nodmark/core';
import type { Context } from '../../context';
import { describeOrganisation } from '../organisations/organisations.service';
import { printableImage } from '../signatures/signatureImage';
import { verifyRequest } from '../signatures/verifyRequest';

export async function makeRecord(
    context: Context,
    id: string,
): Promise<{ fileName: string; pdf: Buffer }> {
    const { files, printer, sealKeys, caller, now } = context;
    const { request, seals, verification } = await verifyRequest(context, id);
    if (request.status === 'in_progress') throw new Refusal('request_not_finished');
    if (!verification.intact) throw new Refusal('verification_failed');

    const images = new Map<string, Uint8Array>();
    for (const uploadId of tasksOf(request).flatMap((task) => task.signature?.uploadId ?? [])) {
        images.set(uploadId, await printableImage(await readFile(files.pathOf(uploadId))));
    }
    const pdf = await printer.print({
        request,
        seals,
        organisationName: (await describeOrganisation(context)).name,
        locale: caller.locale,
        timeZone: caller.timeZone,
        madeAt: now(),
        images,
        key: sealKeys.current,
        keysDir: sealKeys.directory,
    });
    return { fileName: `Nodmark-${request.serialNo}.pdf`, pdf };
}

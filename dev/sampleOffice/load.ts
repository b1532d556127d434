import { randomUUID } from 'node:crypto';
import { Readable } from 'node:stream';
import type { Context, Services } from '@nodmark/backend/context';
import { findCaller } from '@nodmark/backend/modules/auth/sessions';
import { signUp } from '@nodmark/backend/modules/auth/signUp';
import { changeMember } from '@nodmark/backend/modules/members/changeMember';
import { describeOrganisation } from '@nodmark/backend/modules/organisations/organisations.service';
import { submitRequest } from '@nodmark/backend/modules/requests/submitRequest';
import { createRole } from '@nodmark/backend/modules/roles/roles.service';
import { approveTask, rejectTask } from '@nodmark/backend/modules/tasks/tasks.service';
import {
    createTemplate,
    publishTemplate,
} from '@nodmark/backend/modules/templates/templates.service';
import { recordUpload } from '@nodmark/backend/modules/uploads/uploads.service';
import { sha256 } from '@nodmark/backend/utils/secrets';
import { addMs } from '@nodmark/backend/utils/time';
import {
    currentStepOf,
    definitionSchema,
    pendingTaskOf,
    type Session,
    type UploadPurpose,
} from '@nodmark/core';
import { onePagePdf, signatureImage } from './files';
import { sampleForms } from './forms';
import { FINANCE, PASSWORD, PEOPLE, type Name } from './people';
import { REQUESTS, type SampleRequest } from './requests';

const HOUR_MS = 3_600_000;
const NAMES = Object.keys(PEOPLE) as Name[];

interface Office {
    idOf: (name: Name) => string;
    /** Calls as a member, with the clock turned back. */
    as: (name: Name, hoursAgo?: number) => Promise<Context>;
}

async function gatherPeople(services: Services): Promise<Office> {
    const sessions = new Map<Name, Session>();
    const idOf = (name: Name): string => sessions.get(name)?.member.id ?? '';

    async function as(name: Name, hoursAgo = 0): Promise<Context> {
        const caller = await findCaller(services, sha256(sessions.get(name)?.token ?? ''));
        if (!caller) throw new Error(`${name} has not signed up`);
        return { ...services, caller, now: () => addMs(services.now(), -hoursAgo * HOUR_MS) };
    }

    for (const name of NAMES) {
        const { email, displayName } = PEOPLE[name];
        const way =
            name === 'ada'
                ? {
                      organisationName: 'Harbour Studio',
                      timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone,
                  }
                : { inviteCode: (await describeOrganisation(await as('ada'))).inviteCode ?? '' };
        sessions.set(
            name,
            await signUp(
                services,
                { email, displayName, password: PASSWORD, locale: 'en', ...way },
                'sample',
            ),
        );
    }
    for (const name of NAMES) {
        const { title, manager } = PEOPLE[name];
        await changeMember(await as('ada'), idOf(name), {
            title,
            managerId: manager ? idOf(manager) : null,
        });
    }
    return { idOf, as };
}

async function upload(
    context: Context,
    purpose: UploadPurpose,
    fileName: string,
    bytes: Buffer,
): Promise<string> {
    const id = randomUUID();
    const mime = purpose === 'signature' ? 'image/png' : 'application/pdf';
    await recordUpload(
        context,
        { id, fileName, mime, ...(await context.files.save(id, Readable.from(bytes))) },
        purpose,
    );
    return id;
}

async function play(
    { as, idOf }: Office,
    templateId: string,
    sample: SampleRequest,
): Promise<void> {
    const { hoursAgo, file, decisions = [] } = sample;
    const applicant = await as(sample.applicant, hoursAgo);
    const attached = file && {
        [file[0]]: [await upload(applicant, 'attachment', file[1], await onePagePdf(file[1]))],
    };
    let request = await submitRequest(applicant, {
        templateId,
        templateVersion: 1,
        values: { ...sample.values, ...attached },
    });

    for (const [index, [name, decision, comment = '']] of decisions.entries()) {
        const approver = await as(name, hoursAgo - 1.3 * (index + 1));
        const taskId = pendingTaskOf(request, idOf(name))?.id ?? '';
        const signatureId = currentStepOf(request).needsSignature
            ? await upload(
                  approver,
                  'signature',
                  'signature.png',
                  await signatureImage(NAMES.indexOf(name) + 1),
              )
            : null;
        request = await (decision === 'reject'
            ? rejectTask(approver, taskId, comment)
            : approveTask(approver, taskId, { comment, signatureId, password: PASSWORD }));
    }
}

/** Builds the sample office through the services that the API calls. */
export async function loadSampleOffice(services: Services): Promise<void> {
    const office = await gatherPeople(services);
    const finance = await createRole(await office.as('ada'), {
        name: 'Finance',
        memberIds: FINANCE.map(office.idOf),
    });

    const admin = await office.as('ada', 200);
    const templateIds = new Map<string, string>();
    for (const [name, form] of Object.entries(sampleForms(office.idOf, finance.id))) {
        const { id } = await createTemplate(admin, definitionSchema.parse(form));
        await publishTemplate(admin, id);
        templateIds.set(name, id);
    }
    for (const sample of REQUESTS) await play(office, templateIds.get(sample.form) ?? '', sample);
}

import {
    fillMessage,
    formatDecimal,
    MARK,
    memberIdsInStep,
    valueAt,
    valueKindOf,
    type Field,
    type RequestStep,
    type Signature,
    type Task,
} from '@nodmark/core';
import type { PrintJob } from './recordPrinter';
import { RECORD_WORDING, type RecordWording } from './recordWording';
import { PAGE, Typesetter, type Column, type TextStyle } from './typesetter';

const COLOUR = {
    navy: '#1E3A8A',
    text: '#0F172A',
    muted: '#64748B',
    rule: '#E2E8F0',
    in_progress: '#1D4ED8',
    approved: '#047857',
    rejected: '#B91C1C',
    withdrawn: '#4B5563',
};

const BODY: TextStyle = { size: 10, colour: COLOUR.text };
const STRONG: TextStyle = { ...BODY, weight: '600SemiBold' };
const MUTED: TextStyle = { size: 9, colour: COLOUR.muted };
const FINE: TextStyle = { size: 7.5, colour: COLOUR.muted };

const FULL: Column = { x: PAGE.margin, width: PAGE.width - 2 * PAGE.margin };
const LEFT: Column = { x: FULL.x, width: 150 };
const RIGHT: Column = { x: FULL.x + 164, width: FULL.width - 164 };
const SIGNATURE = { width: 190, height: 46 };

interface Sheet extends PrintJob {
    page: Typesetter;
    words: RecordWording;
    timeOf: (instant: string | null) => string;
}

function heading({ page }: Sheet, text: string): void {
    page.y += 20;
    page.keepTogether(80);
    page.row([text, { ...STRONG, size: 9, colour: COLOUR.navy }, FULL]);
    page.y += 3;
    page.rule(FULL, COLOUR.rule);
    page.y += 7;
}

function fact({ page }: Sheet, label: string, value: string, style = BODY): void {
    page.row([label, MUTED, LEFT], [value, style, RIGHT]);
    page.y += 3;
}

function drawHead(sheet: Sheet): void {
    const { page, words, request, timeOf } = sheet;
    const tile = 34;
    page.pdf.roundedRect(FULL.x, page.y, tile, tile, 8).fill(COLOUR.navy);
    page.pdf
        .save()
        .translate(FULL.x, page.y)
        .scale(tile / MARK.size)
        .path(MARK.path);
    page.pdf.lineWidth(MARK.strokeWidth).lineCap('round').lineJoin('round').stroke('white');
    page.pdf.restore();
    page.place('Nodmark', { ...STRONG, size: 13, colour: COLOUR.navy }, FULL.x + 44, page.y + 15);
    page.place(words.title, MUTED, FULL.x + 44, page.y + 29);
    page.y += tile + 18;

    page.row([request.templateName, { ...STRONG, size: 20 }, FULL]);
    page.row([
        words.status[request.status],
        { ...STRONG, size: 12, colour: COLOUR[request.status] },
        FULL,
    ]);
    page.y += 10;
    fact(sheet, words.serialNo, request.serialNo);
    fact(sheet, words.organisation, sheet.organisationName);
    fact(sheet, words.applicant, request.applicantName);
    fact(sheet, words.submitted, timeOf(request.createdAt));
    fact(sheet, words.finished, timeOf(request.finishedAt));
    fact(sheet, words.version, String(request.templateVersion));
}

function valueInWords({ request, locale }: Sheet, field: Field): string {
    const value = valueAt(request.values, field.key);
    if (value === undefined) return '—';
    if (Array.isArray(value)) return value.join('\n');

    const kind = valueKindOf(field, request.fields);
    if (kind === 'number') return formatDecimal(value, { decimal: '.', group: ',' });
    if (kind !== 'date') return value;
    return new Date(value).toLocaleDateString(locale, { dateStyle: 'long', timeZone: 'UTC' });
}

function drawForm(sheet: Sheet): void {
    const { fields, attachments } = sheet.request;
    if (fields.length > 0) heading(sheet, sheet.words.form);
    for (const field of fields) {
        const files = attachments.filter((file) => file.fieldKey === field.key);
        if (files.length === 0) fact(sheet, field.label, valueInWords(sheet, field));
        files.forEach((file, index) => {
            sheet.page.keepTogether(36);
            fact(sheet, index === 0 ? field.label : '', file.fileName);
            sheet.page.y -= 4;
            fact(sheet, '', `SHA-256 ${file.sha256}`, FINE);
        });
    }
}

function drawSignature(sheet: Sheet, signature: Signature, step: RequestStep): void {
    const { page, words, images } = sheet;
    page.keepTogether(SIGNATURE.height + 40);
    page.pdf.image(Buffer.from(images.get(signature.uploadId) ?? []), RIGHT.x, page.y + 4, {
        fit: [SIGNATURE.width, SIGNATURE.height],
        valign: 'bottom',
    });
    page.y += SIGNATURE.height + 6;
    page.rule({ x: RIGHT.x, width: SIGNATURE.width + 30 }, COLOUR.muted);
    page.y += 2;
    page.row([signature.statement, { ...BODY, size: 9 }, RIGHT]);
    const password = step.needsPassword ? ` · ${words.passwordConfirmed}` : '';
    page.row([words.method[signature.method] + password, FINE, RIGHT]);
}

function drawTask(sheet: Sheet, task: Task, step: RequestStep): void {
    const { page, words, request, timeOf } = sheet;
    const { state, skipReason, skippedBy, inPlaceOf, comment, signature } = task;
    if (skipReason) {
        const reason = fillMessage(words.skipped[skipReason], { name: skippedBy?.name ?? '' });
        fact(sheet, task.approverName, reason, MUTED);
    }
    if (state !== 'approved' && state !== 'rejected') return;

    page.keepTogether(signature ? SIGNATURE.height + 70 : 30);
    const decision = `${words.status[state]} · ${timeOf(task.actedAt)}`;
    page.row(
        [task.approverName, BODY, LEFT],
        [decision, { ...BODY, colour: COLOUR[state] }, RIGHT],
    );
    if (inPlaceOf) page.row([fillMessage(words.inPlaceOf, inPlaceOf), MUTED, RIGHT]);
    if (task.approverId === request.applicantId) page.row([words.ownRequest, MUTED, RIGHT]);
    if (comment) page.row([`“${comment}”`, BODY, RIGHT]);
    if (signature) drawSignature(sheet, signature, step);
    page.y += signature ? 12 : 5;
}

function drawSteps(sheet: Sheet): void {
    const { page, words, request } = sheet;
    request.steps.forEach((step, index) => {
        const count = memberIdsInStep(step).length;
        const mode = count > 1 ? fillMessage(words.mode[step.mode], { count }) : '';
        const room = (step.tasks[0]?.signature ? SIGNATURE.height + 100 : 60) + (index ? 0 : 50);
        page.keepTogether(room);
        if (index === 0) heading(sheet, words.approvals);
        page.row(
            [`${index + 1}. ${step.name}`, STRONG, LEFT],
            [count ? mode : words.notReached, MUTED, RIGHT],
        );
        page.y += 3;
        for (const task of step.tasks) drawTask(sheet, task, step);
        page.y += 8;
    });
}

function drawHistory(sheet: Sheet): void {
    const { words, request, timeOf } = sheet;
    heading(sheet, words.history);
    for (const entry of request.history) {
        const sentence = fillMessage(words.action[entry.action], {
            actor: entry.actorName,
            step: request.steps[entry.stepIndex]?.name ?? '',
            leaver: entry.leaver?.name ?? '',
            newcomer: entry.newcomer?.name ?? '',
            comment: entry.comment ?? '',
        });
        fact(sheet, timeOf(entry.at), sentence, { ...BODY, size: 9 });
    }
}

function drawSeal(sheet: Sheet): void {
    const { page, words, seals, key, madeAt, timeOf } = sheet;
    page.keepTogether(120);
    heading(sheet, words.seal);
    page.row([fillMessage(words.sealed, { time: timeOf(madeAt) }), MUTED, FULL]);
    if (seals.length > 0) {
        page.row([words.verified, MUTED, FULL]);
        const json = Buffer.from(JSON.stringify(seals, null, 2));
        page.pdf.file(json, { name: 'seals.json', type: 'application/json' });
    }
    page.y += 4;
    fact(sheet, words.fingerprint, key.fingerprint, { ...FINE, colour: COLOUR.text });
}

function drawFooters({ page, words, request }: Sheet): void {
    const pages = page.pdf.bufferedPageRange().count;
    const baseline = PAGE.height - 36;
    for (let index = 0; index < pages; index++) {
        const number = fillMessage(words.page, { page: index + 1, pages });
        page.pdf.switchToPage(index);
        page.place(`Nodmark · ${request.serialNo}`, FINE, FULL.x, baseline);
        page.place(number, FINE, FULL.x + FULL.width - page.widthOf(number, FINE), baseline);
    }
}

export function drawRecord(job: PrintJob): PDFKit.PDFDocument {
    const { request, locale, timeZone } = job;
    const times = new Intl.DateTimeFormat(locale, {
        dateStyle: 'medium',
        timeStyle: 'long',
        hourCycle: 'h23',
        timeZone,
    });
    const info = { Title: `${request.templateName} ${request.serialNo}`, Creator: 'Nodmark' };
    const sheet: Sheet = {
        ...job,
        page: new Typesetter(info, locale),
        words: RECORD_WORDING[locale],
        timeOf: (instant) => (instant ? times.format(new Date(instant)) : ''),
    };
    for (const draw of [drawHead, drawForm, drawSteps, drawHistory, drawSeal, drawFooters])
        draw(sheet);
    return sheet.page.pdf;
}

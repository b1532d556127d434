import { valueAt } from '../forms/fields';
import { readValues } from '../forms/values';
import { Refusal, refuseProblems } from '../refusals';
import type { ApprovalRequest, Attachment, Submission, Upload } from '../schemas/requests';
import type { Template } from '../schemas/templates';
import { buildPath } from '../templates/path';
import { recentReminderOf } from './queries';
import { Transition, type Change, type Moment } from './transition';

/** `ownUploads` are those of the named files that the applicant may attach. */
export function submit(
    template: Template,
    submission: Submission,
    ownUploads: Upload[],
    moment: Moment,
): Change {
    if (template.status !== 'published') throw new Refusal('template_unavailable');
    if (template.version !== submission.templateVersion) {
        throw new Refusal('template_outdated', { field: 'templateVersion' });
    }

    const { values, problems } = readValues(template.fields, submission.values);
    const attachments: Attachment[] = [];
    for (const { key } of template.fields.filter((field) => field.type === 'file')) {
        for (const id of valueAt(values, key) ?? []) {
            const upload = ownUploads.find((candidate) => candidate.id === id);
            if (upload) attachments.push({ ...upload, fieldKey: key });
            else problems.push({ path: `values.${key}`, code: 'unknown_file' });
        }
    }
    refuseProblems(problems);

    const request: ApprovalRequest = {
        id: moment.newId(),
        orgId: template.orgId,
        // Whoever stores the request numbers it, since only they can do so without gaps.
        serialNo: '',
        status: 'in_progress',
        templateId: template.id,
        templateVersion: template.version,
        templateName: template.name,
        templateIcon: template.icon,
        applicantId: moment.actor.id,
        applicantName: moment.actor.name,
        fields: template.fields,
        values,
        attachments,
        currentStepIndex: 0,
        steps: buildPath(template, values).map((step) => ({ ...step, tasks: [] })),
        history: [],
        resubmitOf: submission.resubmitOf ?? null,
        resubmittedAs: null,
        createdAt: moment.now,
        stepStartedAt: moment.now,
        finishedAt: null,
    };
    const next = new Transition(request, moment);
    next.record('submitted');
    next.startStep(0);
    return next;
}

function asApplicant(request: ApprovalRequest, moment: Moment): Transition {
    if (moment.actor.id !== request.applicantId) throw new Refusal('not_allowed');
    const next = new Transition(request, moment);
    next.requireUndecided(request.currentStepIndex);
    return next;
}

export function withdraw(request: ApprovalRequest, moment: Moment): Change {
    const next = asApplicant(request, moment);
    next.skip(next.pendingTasks, 'withdrawn');
    next.record('withdrawn', { closesStep: true });
    next.finish('withdrawn');
    return next;
}

export function remind(request: ApprovalRequest, moment: Moment): Change {
    const next = asApplicant(request, moment);
    if (recentReminderOf(request, moment.now)) throw new Refusal('reminded_recently');
    next.record('reminded');
    for (const task of next.pendingTasks) next.notify(task.approverId, 'task');
    return next;
}

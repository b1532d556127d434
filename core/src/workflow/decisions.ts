import { Refusal } from '../refusals';
import type { Locale } from '../schemas/common';
import type { SignatureMethod } from '../schemas/signatures';
import { signingStatement } from '../signatures/statement';
import { requireOpenTask } from './queries';
import { Transition, type Command } from './transition';

/** A signature image that has passed the ink rule and belongs to the signer. */
export interface Signing {
    uploadId: string;
    method: SignatureMethod;
    locale: Locale;
    passwordConfirmed: boolean;
}

export function approve(taskId: string, comment: string | null, signing?: Signing): Command {
    return (request, moment) => {
        const { actor, now } = moment;
        const next = new Transition(request, moment);
        const task = requireOpenTask(request, taskId, actor.id);
        const { name, mode, needsSignature, needsPassword } = next.step;
        if (needsSignature && !signing) {
            throw new Refusal('signature_required', { field: 'signatureId' });
        }
        if (needsPassword && !signing?.passwordConfirmed) {
            throw new Refusal('password_required', { field: 'password' });
        }

        next.update(task, {
            state: 'approved',
            approverName: actor.name,
            comment,
            actedAt: now,
            takenAt: null,
            signature: signing
                ? {
                      uploadId: signing.uploadId,
                      method: signing.method,
                      statement: signingStatement(signing.locale, actor.name, name),
                  }
                : null,
        });
        if (mode === 'any') next.skip(next.pendingTasks, 'other_approved');

        const closesStep = next.pendingTasks.length === 0;
        next.record('approved', { taskId, comment, closesStep });
        if (!closesStep) return next;

        const following = request.currentStepIndex + 1;
        if (following < request.steps.length) next.startStep(following);
        else next.finish('approved');
        return next;
    };
}

export function reject(taskId: string, comment: string): Command {
    return (request, moment) => {
        const next = new Transition(request, moment);
        next.update(requireOpenTask(request, taskId, moment.actor.id), {
            state: 'rejected',
            approverName: moment.actor.name,
            comment,
            actedAt: moment.now,
            takenAt: null,
        });
        next.skip(next.pendingTasks, 'other_rejected');
        next.record('rejected', { taskId, comment, closesStep: true });
        next.finish('rejected');
        return next;
    };
}

import { resolveApprovers, type Circumstances, type Step } from '@nodmark/core';
import { t } from 'i18next';
import { describeMode } from '../../i18n/describe';

/** "Any one of 3", and whatever else the step demands. */
export function factsOf(step: Step, people: number): string[] {
    return [
        people > 0 && describeMode(step.mode, people),
        step.needsSignature &&
            t(step.needsPassword ? 'timeline.signatureAndPassword' : 'timeline.signature'),
        step.independent && t('timeline.independent'),
    ].filter((fact) => fact !== false);
}

export interface Reach {
    names: string[];
    fallsToAdmins: boolean;
}

/** Whom a step would go to if it started now. */
export function reachOf(step: Step, given: Circumstances): Reach {
    const assignments = resolveApprovers(step, given);
    return {
        names: assignments.map(({ approver }) => approver.name),
        fallsToAdmins: assignments.some(
            ({ origin }) => origin === 'fallback' || origin === 'independence_waived',
        ),
    };
}

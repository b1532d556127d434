import type { Step } from '@nodmark/core';
import { t } from 'i18next';
import type { People } from '../../hooks/usePeople';
import { describeMode } from '../../i18n/describe';
import { formatNames } from '../../i18n/format';
import { reachOf } from '../timeline/stepFacts';

/** Whom a step would reach today, in words, with a warning where that is too few. */
export function describeReach(
    step: Step,
    { members, directory }: People,
): { who: string; warning?: string } {
    if (step.approverKind === 'manager') {
        const unmanaged = members
            .filter(({ active, managerId }) => active && !managerId)
            .map(({ displayName }) => displayName);
        return {
            who: t('workflow.kind.manager'),
            warning:
                unmanaged.length > 0
                    ? t('workflow.unmanaged', { names: formatNames(unmanaged, 3) })
                    : undefined,
        };
    }
    const { names, fallsToAdmins } = reachOf(step, {
        directory,
        applicantId: null,
        earlierApproverIds: [],
    });
    if (fallsToAdmins)
        return {
            who: t('workflow.nobody'),
            warning: t('workflow.nobodyWarning', { names: formatNames(names) }),
        };
    return {
        who: t('workflow.reach', {
            mode: describeMode(step.mode, names.length),
            names: formatNames(names),
        }),
        warning:
            names.length === 1 && step.mode === 'any' ? t('workflow.onlyOneWarning') : undefined,
    };
}

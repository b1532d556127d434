import type { Definition, Problem } from '@nodmark/core';
import { t } from 'i18next';
import type { ReactElement } from 'react';
import { describeProblem } from '../../i18n/describe';
import { Notice } from '../common/Notice';
import type { Editor } from './useEditor';

/** A path such as `fields.2.expression`, by the name that the admin gave that item. */
function placeOf({ path }: Problem, { fields, steps, branches }: Definition): string {
    const [list, index, inner, innerIndex] = path.split('.');
    const at = Number(index);
    const ruleStep = inner === 'steps' ? branches[at]?.steps[Number(innerIndex)] : undefined;
    const step = list === 'steps' ? steps[at] : ruleStep;
    const field = list === 'fields' ? fields[at] : undefined;

    if (field) return field.label || t('editor.unnamed');
    if (step) return step.name || t('workflow.unnamed');
    if (list === 'name' || list === 'category' || list === 'fields') return t(`editor.${list}`);
    return branches[at] ? t('rule.numbered', { number: at + 1 }) : t('editor.part.workflow');
}

export function ProblemList({
    editor: { problems, blueprint },
}: {
    editor: Editor;
}): ReactElement | null {
    if (problems.length === 0) return null;
    const lines = problems.map((problem) =>
        t('editor.problemAt', {
            place: placeOf(problem, blueprint),
            problem: describeProblem(problem),
        }),
    );
    return (
        <Notice
            tone="bad"
            title={t('editor.problems', { count: problems.length })}
            message={lines.join('\n')}
        />
    );
}

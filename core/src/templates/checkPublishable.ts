import { findField, optionsOf, valueKindOf } from '../forms/fields';
import { decimalFault } from '../forms/numbers';
import { dateFault } from '../forms/values';
import type { Fault, Problem } from '../problems';
import type { Branch, Definition, Field, Rule, Step } from '../schemas/templates';
import type { Directory } from '../workflow/directory';
import { checkFields, problemsAt } from './checkFields';
import { OPERATORS_FOR } from './rules';
import { settleDefinition } from './settle';

function checkSteps(steps: Step[], path: string, directory: Directory): Problem[] {
    if (steps.length === 0) return [{ path, code: 'no_steps' }];
    const strangerIn = (ids: string[]): Fault | false =>
        ids.some((id) => !directory.members.has(id)) && { code: 'unknown_member' };

    return steps.flatMap((step, index) => {
        const { approverKind, role = '' } = step;
        const at = (name: keyof Step, fault: Fault | false): Problem[] =>
            problemsAt(`${path}.${index}.${name}`, [fault]);
        const roleIsUnknown = approverKind === 'role' && !directory.roles.has(role);
        const independentAll = step.independent && step.mode !== 'any';
        const passwordAlone = step.needsPassword && !step.needsSignature;
        return [
            ...at('name', step.name === '' && { code: 'required' }),
            ...at('approverIds', approverKind === 'members' && strangerIn(step.approverIds)),
            ...at('role', roleIsUnknown && { code: 'unknown_role' }),
            ...at('independent', independentAll && { code: 'independent_needs_any' }),
            ...at('needsPassword', passwordAlone && { code: 'password_needs_signature' }),
            ...at('ccIds', strangerIn(step.ccIds)),
        ];
    });
}

function ruleValueFault(value: string, field: Field, fields: Field[]): Fault | null {
    if (value === '') return { code: 'required' };
    const kind = valueKindOf(field, fields);
    if (kind === 'number') return decimalFault(value);
    if (kind === 'date') return dateFault(value);
    if (kind === 'text' || optionsOf(field, fields).includes(value)) return null;
    return { code: 'not_an_option' };
}

function checkRule(rule: Rule, path: string, fields: Field[]): Problem[] {
    const field = findField(fields, rule.fieldKey);
    if (!field) return [{ path: `${path}.fieldKey`, code: 'rule_field_missing' }];
    if (!OPERATORS_FOR[valueKindOf(field, fields)].includes(rule.operator)) {
        const params = { label: field.label };
        return [{ path: `${path}.operator`, code: 'rule_operator_unfit', params }];
    }
    return problemsAt(`${path}.value`, [ruleValueFault(rule.value, field, fields)]);
}

/** Everything that stands in the way of publishing, each at its place. */
export function checkPublishable(draft: Definition, directory: Directory): Problem[] {
    const { fields, steps, branches } = settleDefinition(draft);

    function checkBranch(branch: Branch, index: number): Problem[] {
        const path = `branches.${index}`;
        return [
            ...checkRule(branch, path, fields),
            ...problemsAt(`${path}.afterStepOrder`, [
                branch.afterStepOrder > steps.length && { code: 'rule_step_missing' },
            ]),
            ...checkSteps(branch.steps, `${path}.steps`, directory),
        ];
    }
    return [
        ...checkFields(fields),
        ...checkSteps(steps, 'steps', directory),
        ...branches.flatMap(checkBranch),
    ];
}

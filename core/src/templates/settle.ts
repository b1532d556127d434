import { findField, originOf } from '../forms/fields';
import { keysInFormula } from '../forms/formula';
import type { Definition, Field, Rule } from '../schemas/templates';
import { isOrdering } from './rules';

/** An empty amount is not "more than 5,000", so leaving it out would dodge the rule's steps. */
export function keysRequiredByRules(rules: Rule[]): string[] {
    return rules.filter((rule) => isOrdering(rule.operator)).map((rule) => rule.fieldKey);
}

/** Applies what formulas and rules imply for their fields: being a number, being required. */
export function settleDefinition(definition: Definition): Definition {
    const { fields, branches } = definition;
    const compared = keysRequiredByRules(branches);
    const operands = fields.flatMap(({ type, expression = '' }) =>
        type === 'formula' ? keysInFormula(expression) : [],
    );
    const usedAsNumber = new Set(
        [...new Set([...compared, ...operands])].flatMap((key) => {
            const field = findField(fields, key);
            return field ? [originOf(field, fields)] : [];
        }),
    );

    function settle(field: Field): Field {
        const takesFormat = field.type === 'text' || field.type === 'copy';
        return {
            ...field,
            ...(takesFormat && !field.format && usedAsNumber.has(field) && { format: 'number' }),
            required: field.required || compared.includes(field.key),
        };
    }
    return { ...definition, fields: fields.map(settle) };
}

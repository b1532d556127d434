import Big from 'big.js';
import { findField, valueAt, valueKindOf } from '../forms/fields';
import { decimalFault } from '../forms/numbers';
import type { ValueKind } from '../schemas/lists';
import type { Values } from '../schemas/requests';
import type { Field, Operator, Rule } from '../schemas/templates';

const ORDERING: Operator[] = ['gt', 'gte', 'lt', 'lte'];

export const OPERATORS_FOR: Record<ValueKind, Operator[]> = {
    number: [...ORDERING, 'eq', 'neq'],
    date: [...ORDERING, 'eq', 'neq'],
    text: ['eq', 'neq', 'contains'],
    single: ['eq', 'neq'],
    multi: ['contains'],
    file: [],
};

export const isOrdering = (operator: Operator): boolean => ORDERING.includes(operator);

/** Case, width, spacing and invisible characters must not dodge a step. */
function folded(text: string): string {
    return text
        .normalize('NFKC')
        .replace(/[\p{Cf}\p{Default_Ignorable_Code_Point}]/gu, '')
        .replace(/\s+/g, ' ')
        .trim()
        .toLowerCase();
}

function compare(kind: ValueKind, value: string, threshold: string): number {
    if (kind === 'number') return decimalFault(threshold) ? NaN : new Big(value).cmp(threshold);
    const [left, right] = kind === 'text' ? [folded(value), folded(threshold)] : [value, threshold];
    return Number(left > right) - Number(left < right);
}

export function ruleMatches(rule: Rule, fields: Field[], values: Values): boolean {
    const field = findField(fields, rule.fieldKey);
    const value = valueAt(values, rule.fieldKey);
    if (!field || value === undefined) return rule.operator === 'neq';
    if (Array.isArray(value)) return value.includes(rule.value);
    if (rule.operator === 'contains') return folded(value).includes(folded(rule.value));

    const order = compare(valueKindOf(field, fields), value, rule.value);
    return {
        eq: order === 0,
        neq: order !== 0,
        gt: order > 0,
        gte: order >= 0,
        lt: order < 0,
        lte: order <= 0,
    }[rule.operator];
}

import type { KeyValue } from '../schemas/lists';
import type { Values } from '../schemas/requests';
import type { Field } from '../schemas/templates';
import { valueAt, valueKindOf } from './fields';

const SHOWN = 3;
const EXCERPT_LENGTH = 80;

function excerpt(text: string): string {
    const characters = Array.from(text.replace(/\s+/g, ' '));
    const cut = characters.slice(0, EXCERPT_LENGTH).join('');
    return characters.length > EXCERPT_LENGTH ? `${cut}…` : cut;
}

/** The few values that tell one request from another: its first ones, and its total. */
export function keyValuesOf(fields: Field[], values: Values): KeyValue[] {
    const filled = fields.flatMap((field) => {
        const value = valueAt(values, field.key);
        const kind = valueKindOf(field, fields);
        return value === undefined || kind === 'file' ? [] : [{ field, kind, value }];
    });
    const total =
        filled.findLast(({ field }) => field.type === 'formula') ??
        filled.find(({ kind }) => kind === 'number');
    const others = filled.filter(({ kind }) => kind !== 'number');
    const shown = total ? [total, ...others] : others;

    return shown.slice(0, SHOWN).map(({ field, kind, value }) => ({
        label: field.label,
        kind,
        value: Array.isArray(value) ? value : excerpt(value),
    }));
}

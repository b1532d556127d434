import { z } from 'zod';
import { LIMITS } from '../limits';
import type { Fault, Problem } from '../problems';
import { idSchema, isStorable } from '../schemas/common';
import type { Value, Values } from '../schemas/requests';
import type { Field } from '../schemas/templates';
import { optionsOf, valueAt, valueKindOf } from './fields';
import { evaluateFormula, keysInFormula, parseFormula } from './formula';
import { decimalFault } from './numbers';

/** A clean value, what is wrong with it, or null for an empty field. */
type Reading = { value: Value } | Fault | null;

const dateSchema = z.iso.date();

export function dateFault(text: string): Fault | null {
    return dateSchema.safeParse(text).success ? null : { code: 'not_a_date' };
}

function textFault(text: string): Fault | null {
    if (!isStorable(text)) return { code: 'unreadable_text' };
    const tooLong = text.length > LIMITS.textLength && Array.from(text).length > LIMITS.textLength;
    return tooLong ? { code: 'too_long', params: { max: LIMITS.textLength } } : null;
}

function readChoices(input: unknown[], options: string[]): Reading {
    const chosen = new Set(input);
    const value = options.filter((option) => chosen.has(option));
    return value.length === chosen.size ? { value } : { code: 'not_an_option' };
}

function readFiles(input: unknown[], max: number): Reading {
    if (input.length > max) return { code: 'too_many', params: { max } };
    const ids = z.array(idSchema).safeParse(input);
    return ids.success ? { value: [...new Set(ids.data)] } : { code: 'unknown_file' };
}

function readEntered(field: Field, fields: Field[], input: unknown): Reading {
    const entered = typeof input === 'string' ? input.trim() : input;
    if (entered == null || entered === '') return null;
    if (Array.isArray(entered) && entered.length === 0) return null;

    const kind = valueKindOf(field, fields);
    if (kind === 'multi' || kind === 'file') {
        if (!Array.isArray(entered)) return { code: 'invalid' };
        return kind === 'multi'
            ? readChoices(entered, optionsOf(field, fields))
            : readFiles(entered, field.maxFiles ?? LIMITS.defaultFiles);
    }
    if (typeof entered !== 'string')
        return { code: kind === 'number' ? 'not_a_number' : 'invalid' };

    const value = entered.replace(/\r\n?/g, '\n');
    if (kind === 'single') {
        return optionsOf(field, fields).includes(value) ? { value } : { code: 'not_an_option' };
    }
    return { text: textFault, number: decimalFault, date: dateFault }[kind](value) ?? { value };
}

/** The required fields, and the operands that a required formula still lacks. */
function neededKeys(fieldsByKey: Map<string, Field>, read: (field: Field) => Reading): Set<string> {
    const needed = new Set(
        [...fieldsByKey.values()].filter((field) => field.required).map(({ key }) => key),
    );
    for (const key of needed) {
        const field = fieldsByKey.get(key);
        if (field?.type !== 'formula' || 'value' in (read(field) ?? {})) continue;
        for (const operand of keysInFormula(field.expression ?? '')) needed.add(operand);
    }
    return needed;
}

/**
 * Validates what was entered and computes the formulas, ignoring any result that was sent.
 * `values` holds every field that is in order, so a half-filled form can preview its path.
 */
export function readValues(
    fields: Field[],
    input: Record<string, unknown>,
): { values: Values; problems: Problem[] } {
    const fieldsByKey = new Map(fields.map((field) => [field.key, field]));
    const readings = new Map<string, Reading>();

    function operandOf(key: string): string | undefined {
        const field = fieldsByKey.get(key);
        const reading = field && valueKindOf(field, fields) === 'number' ? read(field) : null;
        return reading && 'value' in reading ? String(reading.value) : undefined;
    }

    function compute({ expression = '', required }: Field): Reading {
        const formula = parseFormula(expression);
        const result = 'root' in formula ? evaluateFormula(formula, operandOf) : formula;
        return 'code' in result && result.code === 'formula_no_result' && !required ? null : result;
    }

    function read(field: Field): Reading {
        if (!readings.has(field.key)) {
            // Empty while it is computed, which ends the loop in a draft's circular formula.
            readings.set(field.key, null);
            readings.set(
                field.key,
                field.type === 'formula'
                    ? compute(field)
                    : readEntered(field, fields, valueAt(input, field.key)),
            );
        }
        return readings.get(field.key) ?? null;
    }

    const needed = neededKeys(fieldsByKey, read);
    const entries: [string, Value][] = [];
    const problems: Problem[] = [];
    for (const field of fields) {
        const reading =
            read(field) ?? (needed.has(field.key) ? ({ code: 'required' } as const) : null);
        if (reading && 'value' in reading) entries.push([field.key, reading.value]);
        else if (reading) problems.push({ path: `values.${field.key}`, ...reading });
    }

    const unknownKey = Object.keys(input).find((key) => !fieldsByKey.has(key));
    if (unknownKey !== undefined) {
        problems.push({ path: `values.${unknownKey}`, code: 'unknown_field' });
    }
    return { values: Object.fromEntries(entries), problems };
}

/** The uploads that a submission's file fields name. */
export function uploadIdsIn(fields: Field[], input: Record<string, unknown>): string[] {
    const fileFields = fields.filter((field) => field.type === 'file');
    return Object.values(readValues(fileFields, input).values).flat();
}

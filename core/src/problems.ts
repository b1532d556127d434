import type { z } from 'zod';
import { parseInput } from './schemas/common';

export const PROBLEM_MESSAGES = {
    required: 'This is required',
    invalid: 'This value is not valid',
    too_long: 'Use at most {{max}} characters',
    too_short: 'Use at least {{min}} characters',
    too_many: 'At most {{max}} are allowed',
    too_large: 'Enter {{max}} or less',
    too_small: 'Enter {{min}} or more',
    unreadable_text: 'This text holds characters that cannot be stored',
    not_an_email: 'Enter an e-mail address, such as name@example.com',
    password_too_long: 'This password is too long: use at most 72 bytes',
    not_a_time_zone: 'Choose a time zone, such as Europe/Berlin',
    not_a_number: 'Enter a number, such as 1234.5',
    too_many_digits:
        'Use at most {{whole}} digits before the decimal mark and {{decimal}} after it',
    not_a_date: 'Enter a real date',
    not_an_option: 'Choose from the options',
    unknown_field: 'The form has no such field',
    unknown_file: 'A file is no longer available. Attach it again',
    unknown_member: 'Choose an active member of this organisation',
    unknown_role: 'Choose a role',
    formula_no_result: 'This cannot be calculated: a number is missing, or it divides by zero',
    formula_too_large: 'The result is too large',
    formula_syntax: 'A formula takes fields, numbers, + − × ÷ and brackets, such as {a} × {b}',
    formula_too_deep: 'Use at most {{max}} levels of brackets',
    formula_unknown_key: 'The formula uses the unknown key "{{key}}"',
    formula_not_a_number: 'The formula uses "{{label}}", which is not a number',
    circular_reference: 'Circular reference: "{{label}}" depends on itself',
    key_invalid: 'A key takes letters, digits, _ and -, and starts with a letter or digit',
    key_repeated: 'Another field already has the key "{{key}}"',
    no_options: 'Add at least one option',
    option_repeated: 'The option "{{option}}" is listed twice',
    copy_source_missing: 'Choose the field to copy from',
    copy_source_unfit: 'Files cannot be copied',
    no_steps: 'Add at least one approval step',
    independent_needs_any: 'Only an any-one step can be independent',
    password_needs_signature: 'A password can be asked for only with a signature',
    rule_field_missing: 'Choose the field that this rule looks at',
    rule_operator_unfit: 'This comparison does not fit "{{label}}"',
    rule_step_missing: 'Choose the step that this rule follows',
} as const;

export type ProblemCode = keyof typeof PROBLEM_MESSAGES;
export type MessageParams = Record<string, string | number>;

/** What is wrong, in a form that each language can put into its own words. */
export interface Fault {
    code: ProblemCode;
    params?: MessageParams;
}

/** A fault at its place, such as `fields.2.expression`. */
export interface Problem extends Fault {
    path: string;
}

export function isProblemCode(code: string): code is ProblemCode {
    return Object.hasOwn(PROBLEM_MESSAGES, code);
}

/** Fills in one pass, so that `{{…}}` inside a user's text stays text. */
export function fillMessage(message: string, params: MessageParams = {}): string {
    return message.replace(/\{\{(\w+)\}\}/g, (_match, name: string) => String(params[name] ?? ''));
}

export function describeFault({ code, params }: Fault): string {
    return fillMessage(PROBLEM_MESSAGES[code], params);
}

function faultOfIssue(issue: z.core.$ZodIssue): Fault {
    if (isProblemCode(issue.message)) return { code: issue.message };
    if (issue.code === 'too_big') {
        const params = { max: Number(issue.maximum) };
        if (issue.origin === 'array') return { code: 'too_many', params };
        return { code: issue.origin === 'string' ? 'too_long' : 'too_large', params };
    }
    if (issue.code === 'too_small') {
        const params = { min: Number(issue.minimum) };
        if (issue.origin !== 'string') return { code: 'too_small', params };
        return params.min === 1 ? { code: 'required' } : { code: 'too_short', params };
    }
    return { code: issue.code === 'invalid_type' && issue.input == null ? 'required' : 'invalid' };
}

export type Checked<T> = { ok: true; value: T } | { ok: false; problems: Problem[] };

export function check<T>(schema: z.ZodType<T>, input: unknown): Checked<T> {
    const result = parseInput(schema, input);
    if (result.success) return { ok: true, value: result.data };

    const firstAtEachPath = new Map<string, Problem>();
    for (const issue of result.error.issues) {
        const path = issue.path.join('.');
        if (!firstAtEachPath.has(path)) firstAtEachPath.set(path, { path, ...faultOfIssue(issue) });
    }
    return { ok: false, problems: [...firstAtEachPath.values()] };
}

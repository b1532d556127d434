import { LIMITS } from '../limits';
import type { Fault } from '../problems';

export interface NumberMarks {
    decimal: string;
    group: string;
}

const DECIMAL = /^(-?)(\d+)(?:\.(\d+))?$/;

/** Checks the one form that the API takes: `1234.5`. */
export function decimalFault(text: string): Fault | null {
    const [, , whole, decimals = ''] = DECIMAL.exec(text) ?? [];
    if (whole === undefined) return { code: 'not_a_number' };
    if (whole.length <= LIMITS.wholeDigits && decimals.length <= LIMITS.decimalDigits) return null;
    return {
        code: 'too_many_digits',
        params: { whole: LIMITS.wholeDigits, decimal: LIMITS.decimalDigits },
    };
}

/** Folds full-width characters and odd spaces only: folding everything would read `10²` as 102. */
export function inPlainWidth(text: string): string {
    return text.replace(/[！-～\s]/g, (character) => character.normalize('NFKC'));
}

/** Thousands (1,234,567) or lakhs (12,34,567), with one kind of separator. */
const GROUPED = /^(?:[1-9]\d{0,2}([.,' ])(?:\d{3}\1)*|[1-9]\d?,(?:\d{2},)+)\d{3}$/;

function readWithDecimalMark(unsigned: string, mark: string): string | null {
    const [whole = '', decimals = '', ...surplus] = unsigned.split(mark);
    const wellFormed =
        surplus.length === 0 &&
        whole + decimals !== '' &&
        /^\d*$/.test(decimals) &&
        (/^\d*$/.test(whole) || GROUPED.test(whole));
    if (!wellFormed) return null;

    const digits = whole.replace(/\D/g, '').replace(/^0+/, '') || '0';
    return decimals ? `${digits}.${decimals}` : digits;
}

/**
 * Reads a number as people type it, giving the API's form or null.
 * The device's decimal mark matters only to text with two readings, such as `8,000`.
 */
export function parseTypedNumber(typed: string, deviceDecimalMark: string): string | null {
    const text = inPlainWidth(typed)
        .replace(/\p{Cf}/gu, '')
        .replace(/[−–]/g, '-')
        .replace(/。/g, '.')
        .replace(/’/g, "'")
        .trim();
    const unsigned = text.replace(/^[+-]\s*/, '');
    const withPoint = readWithDecimalMark(unsigned, '.');
    const withComma = readWithDecimalMark(unsigned, ',');
    const reading = deviceDecimalMark === ',' ? (withComma ?? withPoint) : (withPoint ?? withComma);
    if (reading === null) return null;
    return text.startsWith('-') && /[1-9]/.test(reading) ? `-${reading}` : reading;
}

/** Works on the digits, because a float would lose some of them. */
export function formatDecimal(value: string, marks: NumberMarks): string {
    const [, sign = '', whole, decimals] = DECIMAL.exec(value) ?? [];
    if (whole === undefined) return value;
    const grouped = whole.replace(/\B(?=(\d{3})+$)/g, marks.group);
    return sign + grouped + (decimals ? marks.decimal + decimals : '');
}

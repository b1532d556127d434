import Big from 'big.js';
import jsep from 'jsep';
import { LIMITS } from '../limits';
import type { Fault } from '../problems';
import { inPlainWidth } from './numbers';

type Sign = '+' | '-' | '*' | '/';
type Term = { number: string } | { key: string } | { sign: Sign; left: Term; right: Term };

export interface Formula {
    root: Term;
    keys: string[];
}

const KEY_REFERENCE = /\{([^{}]*)\}/g;
const SIGNS: Sign[] = ['+', '-', '*', '/'];
const TYPED_SIGNS: Record<string, Sign> = { '−': '-', '–': '-', '×': '*', '÷': '/' };

function nestingOf(source: string): number {
    let depth = 0;
    let deepest = 0;
    for (const character of source) {
        if (character === '(') deepest = Math.max(deepest, ++depth);
        if (character === ')') depth--;
    }
    return deepest;
}

/** jsep reads far more than arithmetic, so this keeps only what a formula may hold. */
function termOf(expression: jsep.Expression, keys: string[]): Term {
    const node = expression as jsep.CoreExpression;
    if (node.type === 'Literal') return { number: new Big(node.raw).toFixed() };
    if (node.type === 'Identifier') return { key: keys[Number(node.name.slice(1))] ?? '' };
    if (node.type === 'UnaryExpression' && (node.operator === '-' || node.operator === '+')) {
        return { sign: node.operator, left: { number: '0' }, right: termOf(node.argument, keys) };
    }
    if (node.type === 'BinaryExpression') {
        const sign = SIGNS.find((candidate) => candidate === node.operator);
        if (sign) return { sign, left: termOf(node.left, keys), right: termOf(node.right, keys) };
    }
    throw new SyntaxError(`Not arithmetic: ${node.type}`);
}

const inAsciiSigns = (text: string): string =>
    inPlainWidth(text).replace(/[−–×÷]/g, (sign) => TYPED_SIGNS[sign] ?? sign);

export function parseFormula(expression: string): Formula | Fault {
    const braced = expression.replace(/｛/g, '{').replace(/｝/g, '}');
    if (/[^\d\s.+\-*/()]/.test(inAsciiSigns(braced.replace(KEY_REFERENCE, '')))) {
        return { code: 'formula_syntax' };
    }

    // A key may be in any script, so jsep sees a numbered name in its place.
    const keys: string[] = [];
    const source = inAsciiSigns(
        braced.replace(KEY_REFERENCE, (_match, key: string) => ` k${keys.push(key.trim()) - 1} `),
    );
    if (nestingOf(source) > LIMITS.formulaNesting) {
        return { code: 'formula_too_deep', params: { max: LIMITS.formulaNesting } };
    }
    try {
        return { root: termOf(jsep(source), keys), keys: [...new Set(keys)] };
    } catch {
        return { code: 'formula_syntax' };
    }
}

export function keysInFormula(expression: string): string[] {
    const formula = parseFormula(expression);
    return 'keys' in formula ? formula.keys : [];
}

/** Dividing only once, at the end, keeps `0.025 ÷ 3 × 3` exact. */
type Fraction = [numerator: bigint, denominator: bigint];
type NoResult = 'formula_no_result' | 'formula_too_large';

const OPERATIONS: Record<Sign, (left: Fraction, right: Fraction) => Fraction> = {
    '+': ([a, b], [c, d]) => [a * d + c * b, b * d],
    '-': ([a, b], [c, d]) => [a * d - c * b, b * d],
    '*': ([a, b], [c, d]) => [a * c, b * d],
    '/': ([a, b], [c, d]) => [a * d, b * c],
};

function asFraction(decimal: string): Fraction {
    const [whole = '', decimals = ''] = decimal.split('.');
    return [BigInt(whole + decimals), BigInt(`1${'0'.repeat(decimals.length)}`)];
}

function fractionOf(term: Term, operands: Map<string, Fraction>): Fraction | undefined {
    if ('key' in term) return operands.get(term.key);
    if ('number' in term) return asFraction(term.number);

    const left = fractionOf(term.left, operands);
    const right = fractionOf(term.right, operands);
    const result = left && right && OPERATIONS[term.sign](left, right);
    return result?.[1] === 0n ? undefined : result;
}

export function evaluateFormula(
    { root, keys }: Formula,
    operandOf: (key: string) => string | undefined,
): { value: string } | { code: NoResult } {
    // An operand may be a formula too. Computed mid-term, a chain of them would overflow the stack.
    const operands = new Map<string, Fraction>();
    for (const key of keys) {
        const operand = operandOf(key);
        if (operand !== undefined) operands.set(key, asFraction(operand));
    }
    const fraction = fractionOf(root, operands);
    if (!fraction) return { code: 'formula_no_result' };

    // The third decimal alone decides a rounding half up, so the rest can be cut off.
    const [numerator, denominator] = fraction;
    const result = new Big(`${(numerator * 1000n) / denominator}e-3`).round(2, Big.roundHalfUp);
    if (result.e >= LIMITS.formulaWholeDigits) return { code: 'formula_too_large' };
    return { value: result.toFixed(2) };
}

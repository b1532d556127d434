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
type Fraction = [numerator: Big, denominator: Big];
export type NoResult = 'formula_no_result' | 'formula_too_large';

const ONE = new Big(1);
const MAX_WORKING_DIGITS = 300;

const Money = Big();
Money.DP = 2;
Money.RM = Big.roundHalfUp;

const OPERATIONS: Record<Sign, (left: Fraction, right: Fraction) => Fraction> = {
    '+': ([a, b], [c, d]) => [a.times(d).plus(c.times(b)), b.times(d)],
    '-': ([a, b], [c, d]) => [a.times(d).minus(c.times(b)), b.times(d)],
    '*': ([a, b], [c, d]) => [a.times(c), b.times(d)],
    '/': ([a, b], [c, d]) => [a.times(d), b.times(c)],
};

type OperandLookup = (key: string) => string | undefined;

function fractionOf(term: Term, operandOf: OperandLookup): Fraction | NoResult {
    if (!('sign' in term)) {
        const value = 'key' in term ? operandOf(term.key) : term.number;
        return value === undefined ? 'formula_no_result' : [new Big(value), ONE];
    }
    const left = fractionOf(term.left, operandOf);
    if (typeof left === 'string') return left;
    const right = fractionOf(term.right, operandOf);
    if (typeof right === 'string') return right;

    const result = OPERATIONS[term.sign](left, right);
    if (result[1].eq(0)) return 'formula_no_result';
    return result.some((part) => part.c.length > MAX_WORKING_DIGITS) ? 'formula_too_large' : result;
}

export function evaluateFormula(
    formula: Formula,
    operandOf: OperandLookup,
): { value: string } | { code: NoResult } {
    const fraction = fractionOf(formula.root, operandOf);
    if (typeof fraction === 'string') return { code: fraction };

    const result = new Money(fraction[0]).div(fraction[1]);
    if (result.e >= LIMITS.formulaWholeDigits) return { code: 'formula_too_large' };
    return { value: result.toFixed(2) };
}

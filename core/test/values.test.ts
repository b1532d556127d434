import fc from 'fast-check';
import { keyValuesOf, readValues, suggestKey } from '../src';
import { definition, field } from './office';

function compute(expression, values = {}, required = true) {
    const inputs = ['a', 'b', '金额'].map((key) => field(key));
    const { fields } = definition({
        fields: [...inputs, field('result', { type: 'formula', expression, required })],
    });
    const read = readValues(fields, values);
    return read.values.result ?? read.problems.at(-1)?.code;
}

describe('formulas', () => {
    it.each([
        ['{a}*{b}', { a: '12.5', b: '3' }, '37.50'],
        ['{a} × {b}', { a: '4.35', b: '0.5' }, '2.18'],
        ['−{a} × {b}', { a: '4.35', b: '0.5' }, '-2.18'],
        ['{a} ÷ 3 × 3', { a: '0.025' }, '0.03'],
        ['1 + 2 * (3 - 4) / 8', {}, '0.75'],
        ['（｛金额｝＋１）＊２', { 金额: '2' }, '6.00'],
        ['{a} + 0.01', { a: '900719925474099312' }, '900719925474099312.01'],
        ['0 - 0.001', {}, '0.00'],
    ])('F2: computes %s exactly', (expression, values, result) => {
        expect(compute(expression, values)).toBe(result);
    });

    it.each([
        ['an empty operand', { a: '1' }],
        ['division by zero', { a: '1', b: '0' }],
    ])('F1: has no result for %s, which blocks only a required field', (_case, values) => {
        expect(compute('{a}/{b}', values, false)).toBeUndefined();
        expect(compute('{a}/{b}', values)).toBe('formula_no_result');
    });

    it.each(['{a} {b}', '{a} **2', '{a} %2', 'a', '1 +', '()', '{a}.5', '{a}(1)', '1,5', '1e9'])(
        'refuses the syntax of %s',
        (expression) => expect(compute(expression)).toBe('formula_syntax'),
    );

    it('asks for the operand that a required formula lacks', () => {
        const total = field('total', { type: 'formula', expression: '{a}*{b}', required: true });
        const { problems } = readValues(
            definition({ fields: [field('a'), field('b'), total] }).fields,
            { a: '1' },
        );
        expect(problems.map(({ path }) => path)).toEqual(['values.b', 'values.total']);
    });

    it('refuses what is too deep or too large', () => {
        expect(compute(`${'('.repeat(21)}1${')'.repeat(21)}`)).toBe('formula_too_deep');
        expect(compute('{a}*{a}*{a}', { a: '9'.repeat(18) })).toBe('formula_too_large');
    });

    it('uses the rounded result of another formula, wherever that stands', () => {
        const formula = (key, expression) => field(key, { type: 'formula', expression });
        const { values } = readValues([formula('whole', '{third}*3'), formula('third', '1/3')], {});
        expect(values).toEqual({ whole: '0.99', third: '0.33' });
    });

    it('follows the longest chain of the longest formulas', () => {
        const chain = Array.from({ length: 199 }, (_, n) =>
            field(`f${n}`, { type: 'formula', expression: `{f${n + 1}}${'+1'.repeat(490)}` }),
        );
        const { values } = readValues([...chain, field('f199', { format: 'number' })], {
            f199: '0.5',
        });
        expect(values.f0).toBe('97510.50');
    });

    it('gives a number or a named fault for any text', () => {
        const piece = fc.constantFrom(
            '{a}',
            '{b}',
            '{',
            '}',
            '(',
            ')',
            '+',
            '-',
            '×',
            '/',
            '.',
            '0',
            '7',
            ' ',
        );
        const text = fc.oneof(
            fc.string({ unit: 'binary' }),
            fc.string({ unit: piece }),
            fc.string({ unit: piece, maxLength: 300, size: 'max' }),
        );
        fc.assert(
            fc.property(text, (expression) => {
                expect(compute(expression, { a: '3', b: '0' })).toMatch(
                    /^(-?\d+\.\d\d|formula_\w+)$/,
                );
            }),
            { seed: 2, numRuns: 3000 },
        );
    });
});

describe('field validation', () => {
    const options = ['Air', 'Rail'];
    const id = '00000000-0000-4000-8000-000000000000';

    it.each([
        [{ required: true }, '  ', 'required'],
        [{ type: 'multi', options, required: true }, [], 'required'],
        [{ type: 'single', options }, 'Sea', 'not_an_option'],
        [{ type: 'multi', options }, ['Air', 'Sea'], 'not_an_option'],
        [{}, 'x'.repeat(2001), 'too_long'],
        [{}, 'a\0b', 'unreadable_text'],
        [{}, '\ud800', 'unreadable_text'],
        [{}, { nested: true }, 'invalid'],
        [{ format: 'number' }, '1,234.5', 'not_a_number'],
        [{ format: 'number' }, 12, 'not_a_number'],
        [{ format: 'number' }, '1'.repeat(19), 'too_many_digits'],
        [{ format: 'date' }, '2027-02-29', 'not_a_date'],
        [{ type: 'file' }, Array(6).fill(id), 'too_many'],
    ])('refuses a bad value for %j (%#)', (settings, value, code) => {
        expect(readValues([field('x', settings)], { x: value }).problems).toMatchObject([
            { path: 'values.x', code },
        ]);
    });

    it.each([
        [{}, ' two\r\nlines ', 'two\nlines'],
        [{}, '😀'.repeat(2000), '😀'.repeat(2000)],
        [{ type: 'multi', options }, ['Rail', 'Air', 'Rail'], options],
    ])('tidies a good value for %j (%#)', (settings, value, tidy) => {
        expect(readValues([field('x', settings)], { x: value })).toEqual({
            values: { x: tidy },
            problems: [],
        });
    });

    it("holds a copy to its source's rules, and refuses a value with no field", () => {
        const fields = [
            field('from', { format: 'date' }),
            field('to', { type: 'copy', sourceKey: 'from' }),
        ];
        expect(readValues(fields, { to: 'soon', stray: '1' }).problems).toEqual([
            { path: 'values.to', code: 'not_a_date' },
            { path: 'values.stray', code: 'unknown_field' },
        ]);
    });
});

it.each([
    ['Unit price (€)', [], 'unit_price'],
    ['金额', ['金额'], '金额_2'],
    ['Größe', [], 'größe'],
    ['?!', [], 'field'],
])('suggests a key for %s', (label, taken, key) => expect(suggestKey(label, taken)).toBe(key));

it('sums a request up by its total and its first words', () => {
    const fields = [
        field('item'),
        field('price', { format: 'number' }),
        field('total', { type: 'formula' }),
    ];
    const shown = keyValuesOf(fields, { item: 'Desk', price: '5', total: '10.00' });
    expect(shown.map(({ value }) => value)).toEqual(['10.00', 'Desk']);
});

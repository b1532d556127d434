import fc from 'fast-check';
import { formatDecimal, parseTypedNumber } from '../src';

it.each([
    ['12,5', '12.5'],
    ['1,234.50', '1234.50'],
    ['1.234,50', '1234.50'],
    ['1 234,5', '1234.5'],
    ['1\u202f234\u202f567', '1234567'],
    ['１２３４．５', '1234.5'],
    ['12。5', '12.5'],
    ['1’234.5', '1234.5'],
    ['12,34,567.8', '1234567.8'],
    ['1.234.567', '1234567'],
    ['0,500', '0.500'],
    ['1234,567', '1234.567'],
    [' −7 ', '-7'],
    ['-0', '0'],
    ['.5', '0.5'],
    ['12.', '12'],
    ['007', '7'],
])('reads %j as %s on any device', (typed, number) => {
    expect([parseTypedNumber(typed, '.'), parseTypedNumber(typed, ',')]).toEqual([number, number]);
});

it.each([
    ['8,000', '8000', '8.000'],
    ['8.000', '8.000', '8000'],
])("reads %s by the device's decimal mark", (typed, withPoint, withComma) => {
    expect([parseTypedNumber(typed, '.'), parseTypedNumber(typed, ',')]).toEqual([
        withPoint,
        withComma,
    ]);
});

it.each([
    '',
    '.',
    '-',
    'ten',
    '1,2,3',
    '12 5',
    '1.234.5',
    '1,234.567,8',
    '1e3',
    '5k',
    '--1',
    '10²',
    '1½',
])('refuses %j', (typed) => expect(parseTypedNumber(typed, '.')).toBeNull());

it('reads back whatever it shows', () => {
    const number = fc.stringMatching(/^-?[1-9]\d{0,17}(\.\d{1,8})?$/);
    const marks = fc.constantFrom(
        { decimal: '.', group: ',' },
        { decimal: ',', group: '.' },
        { decimal: ',', group: '\u00a0' },
    );
    fc.assert(
        fc.property(number, marks, (value, locale) => {
            expect(parseTypedNumber(formatDecimal(value, locale), locale.decimal)).toBe(value);
        }),
        { seed: 1, numRuns: 500 },
    );
});

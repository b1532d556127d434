import { buildPath, checkPublishable, createDirectory, describeFault } from '../src';
import { definition, field, step } from './office';

const named = (name) => step('any', [], { name });
const branch = (fieldKey, operator, value, more = {}) => ({
    label: '',
    fieldKey,
    operator,
    value,
    afterStepOrder: 1,
    steps: [named('Extra')],
    ...more,
});
const fields = [
    field('amount', { format: 'number' }),
    field('due', { format: 'date' }),
    field('city'),
    field('way', { type: 'single', options: ['Air', 'Rail'] }),
    field('needs', { type: 'multi', options: ['Laptop', 'Laptop bag'] }),
];

describe('the path', () => {
    it.each([
        ['amount', 'gt', '5000', '8000', true],
        ['amount', 'gt', '5000', '900', false],
        ['amount', 'lt', '5000', '4999.99', true],
        ['amount', 'lte', '5000', '5000.01', false],
        ['amount', 'eq', '5000', '5000.00', true],
        ['amount', 'neq', '5000', undefined, true],
        ['amount', 'lt', '5000', undefined, false],
        ['due', 'lt', '2027-02-01', '2027-01-31', true],
        ['city', 'eq', 'New York', 'new  ＹＯＲＫ', true],
        ['city', 'eq', 'Rome', 'Rome \u200b', true],
        ['city', 'eq', 'Rome', 'Ro\ufe0fme', true],
        ['city', 'contains', 'york', 'New York', true],
        ['way', 'neq', 'Air', 'Air', false],
        ['needs', 'contains', 'Laptop', ['Laptop'], true],
        ['needs', 'contains', 'Laptop', ['Laptop bag'], false],
    ])(
        'with the rule %s %s %s and the value %j, adds the step: %s',
        (key, operator, threshold, value, adds) => {
            const form = definition({ fields, branches: [branch(key, operator, threshold)] });
            expect(buildPath(form, { [key]: value })).toHaveLength(adds ? 2 : 1);
        },
    );

    it('F3: matches gte and not gt at the threshold', () => {
        const branches = ['gt', 'gte'].map((operator) => branch('amount', operator, '5000'));
        const path = buildPath(definition({ fields, branches }), { amount: '5000.00' });
        expect(path.map(({ rule }) => rule?.operator)).toEqual([undefined, 'gte']);
    });

    it('puts branches after their step, in the order listed', () => {
        const always = (afterStepOrder, name) =>
            branch('city', 'neq', 'x', { afterStepOrder, steps: [named(name)] });
        const form = definition({
            fields,
            steps: [named('One'), named('Two')],
            branches: [always(2, 'Last'), always(1, 'B'), always(0, 'First'), always(1, 'A')],
        });
        expect(buildPath(form, {}).map(({ name }) => name)).toEqual([
            'First',
            'One',
            'B',
            'A',
            'Two',
            'Last',
        ]);
    });
});

describe('publishing', () => {
    const check = (parts) => checkPublishable(definition(parts), createDirectory([], []));
    const formula = (key, expression) => field(key, { type: 'formula', expression });
    const copy = (key, sourceKey, copyFrom?) => field(key, { type: 'copy', sourceKey, copyFrom });

    it('names the unknown key', () => {
        const problems = check({ fields: [field('a'), formula('ratio', '{a}/{b}')] });
        expect(problems.map(describeFault)).toEqual(['The formula uses the unknown key "b"']);
    });

    it.each([
        [{ steps: [] }, ['steps no_steps']],
        [{ fields: [field('a'), field('a')] }, ['fields.1.key key_repeated']],
        [{ fields: [field('__proto__')] }, ['fields.0.key key_invalid']],
        [{ fields: [field('a', { type: 'single' })] }, ['fields.0.options no_options']],
        [{ fields: [copy('a', 'gone')] }, ['fields.0.sourceKey copy_source_missing']],
        [{ fields: [copy('a', undefined, 'last')] }, []],
        [{ fields: [field('a'), copy('b', 'a'), formula('c', '{b}')] }, []],
        [
            { fields: [...fields, formula('f', '{due}')] },
            ['fields.5.expression formula_not_a_number'],
        ],
        [
            { fields: [formula('a', '{b}'), copy('b', 'a'), formula('c', '{a}')] },
            ['fields.0.expression circular_reference', 'fields.1.sourceKey circular_reference'],
        ],
        [{ branches: [branch('gone', 'eq', '1')] }, ['branches.0.fieldKey rule_field_missing']],
        [
            { fields, branches: [branch('way', 'gt', 'Air')] },
            ['branches.0.operator rule_operator_unfit'],
        ],
        [{ fields, branches: [branch('way', 'eq', 'Sea')] }, ['branches.0.value not_an_option']],
        [
            {
                fields,
                branches: [branch('amount', 'gt', 'lots', { afterStepOrder: 2, steps: [] })],
            },
            [
                'branches.0.value not_a_number',
                'branches.0.afterStepOrder rule_step_missing',
                'branches.0.steps no_steps',
            ],
        ],
        [
            {
                steps: [
                    step('all', [], {
                        approverKind: 'role',
                        independent: true,
                        needsPassword: true,
                    }),
                ],
            },
            [
                'steps.0.role unknown_role',
                'steps.0.independent independent_needs_any',
                'steps.0.needsPassword password_needs_signature',
            ],
        ],
    ])('finds each problem at its place (%#)', (parts, expected) => {
        expect(check(parts).map(({ path, code }) => `${path} ${code}`)).toEqual(expected);
    });
});

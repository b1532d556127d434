import { findField, valueKindOf } from '../forms/fields';
import { keysInFormula, parseFormula } from '../forms/formula';
import { isValidKey } from '../forms/keys';
import type { Fault, Problem } from '../problems';
import type { Field } from '../schemas/templates';

export function problemsAt(path: string, faults: (Fault | false | null)[]): Problem[] {
    return faults.flatMap((fault) => (fault ? [{ path, ...fault }] : []));
}

function dependenciesOf({ type, expression = '', copyFrom, sourceKey }: Field): string[] {
    if (type === 'formula') return keysInFormula(expression);
    return type === 'copy' && copyFrom !== 'last' && sourceKey ? [sourceKey] : [];
}

function circularKeys(fields: Field[]): Set<string> {
    const dependencies = new Map(fields.map((field) => [field.key, dependenciesOf(field)]));

    function reachesItself(start: string): boolean {
        // A set's iterator also visits what is added while it runs.
        const reached = new Set(dependencies.get(start));
        for (const key of reached) dependencies.get(key)?.forEach((next) => reached.add(next));
        return reached.has(start);
    }
    return new Set([...dependencies.keys()].filter(reachesItself));
}

function optionFaults({ options = [] }: Field): Fault[] {
    if (options.length === 0) return [{ code: 'no_options' }];
    if (options.includes('')) return [{ code: 'required' }];
    const option = options.find((candidate, index) => options.indexOf(candidate) < index);
    return option ? [{ code: 'option_repeated', params: { option } }] : [];
}

function formulaFaults({ expression }: Field, fields: Field[]): Fault[] {
    if (!expression) return [{ code: 'required' }];
    const formula = parseFormula(expression);
    if ('code' in formula) return [formula];

    const unknown = formula.keys.filter((key) => !findField(fields, key));
    if (unknown.length > 0) {
        return [{ code: 'formula_unknown_key', params: { key: unknown.join('", "') } }];
    }
    return fields
        .filter((field) => formula.keys.includes(field.key))
        .filter((field) => valueKindOf(field, fields) !== 'number')
        .map(({ label }) => ({ code: 'formula_not_a_number', params: { label } }));
}

function copyFaults({ copyFrom, sourceKey }: Field, fields: Field[]): Fault[] {
    // With no source named, a copy from the last request repeats its own earlier value.
    if (copyFrom === 'last' && !sourceKey) return [];
    const source = findField(fields, sourceKey);
    if (!source) return [{ code: 'copy_source_missing' }];
    return source.type === 'file' ? [{ code: 'copy_source_unfit' }] : [];
}

export function checkFields(fields: Field[]): Problem[] {
    const circular = circularKeys(fields);

    return fields.flatMap((field, index) => {
        const { key, label, type } = field;
        const at = (name: string, ...faults: (Fault | false)[]): Problem[] =>
            problemsAt(`fields.${index}.${name}`, faults);
        const loop: Fault | false = circular.has(key) && {
            code: 'circular_reference',
            params: { label },
        };
        return [
            ...at('label', label === '' && { code: 'required' }),
            ...at(
                'key',
                !isValidKey(key) && { code: 'key_invalid' },
                findField(fields, key) !== field && { code: 'key_repeated', params: { key } },
            ),
            ...(type === 'single' || type === 'multi' ? at('options', ...optionFaults(field)) : []),
            ...(type === 'formula' ? at('expression', ...formulaFaults(field, fields), loop) : []),
            ...(type === 'copy' ? at('sourceKey', ...copyFaults(field, fields), loop) : []),
        ];
    });
}

import type { ValueKind } from '../schemas/lists';
import type { Field } from '../schemas/templates';

/** Keys are users' text, so `constructor` must not find the prototype's. */
export function valueAt<T>(values: Record<string, T>, key: string): T | undefined {
    return Object.hasOwn(values, key) ? values[key] : undefined;
}

export function findField(fields: Field[], key: string | undefined): Field | undefined {
    return fields.find((field) => field.key === key);
}

/** The field that says what this one holds: itself or, for a copy, its source. */
export function originOf(field: Field, fields: Field[]): Field {
    if (field.type !== 'copy') return field;
    const visited = new Set<Field>();
    let origin = field;
    while (origin.type === 'copy' && !visited.has(origin)) {
        visited.add(origin);
        origin = findField(fields, origin.sourceKey) ?? origin;
    }
    return origin;
}

export function valueKindOf(field: Field, fields: Field[]): ValueKind {
    const { type, format = 'plain' } = originOf(field, fields);
    switch (type) {
        case 'formula':
            return 'number';
        case 'scan':
            return 'text';
        case 'text':
        case 'copy':
            return format === 'plain' ? 'text' : format;
        default:
            return type;
    }
}

export function optionsOf(field: Field, fields: Field[]): string[] {
    return originOf(field, fields).options ?? [];
}

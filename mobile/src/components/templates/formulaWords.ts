import { findField, type Field } from '@nodmark/core';

// A formula is stored with keys, which survive renaming. People read and type it with labels.

const REFERENCE = /[{｛]([^{}｛｝]*)[}｝]/g;

const onlyOne = (fields: Field[]): Field | undefined =>
    fields.length === 1 ? fields[0] : undefined;

function fieldCalled(name: string, fields: Field[]): Field | undefined {
    return (
        onlyOne(fields.filter(({ label }) => label.trim() === name)) ??
        findField(fields, name) ??
        onlyOne(fields.filter(({ label }) => label.trim().toLowerCase() === name.toLowerCase()))
    );
}

/** "{Unit price} × 2" becomes "{unit_price} × 2". A name that no field has stays as typed. */
export function withKeys(typed: string, fields: Field[]): string {
    return typed.replace(REFERENCE, (reference, name: string) => {
        const field = fieldCalled(name.trim(), fields);
        return field ? `{${field.key}}` : reference;
    });
}

/** The reverse. A field whose label would not lead back to it keeps its key. */
export function withLabels(expression: string, fields: Field[]): string {
    return expression.replace(REFERENCE, (reference, key: string) => {
        const field = findField(fields, key.trim());
        if (!field) return reference;
        const labelled = `{${field.label.trim()}}`;
        return withKeys(labelled, fields) === `{${field.key}}` ? labelled : reference;
    });
}

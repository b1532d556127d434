import {
    findField,
    readValues,
    valueAt,
    valueKindOf,
    type ApprovalRequest,
    type Field,
    type Problem,
    type Value,
    type Values,
} from '@nodmark/core';
import type { DraftFile } from '../../stores/drafts.store';
import { asTyped, readNumber } from '../common/NumberField';

/** What a form holds: text as it was typed, and the files that were picked. */
export interface Entries {
    typed: Values;
    files: DraftFile[];
}

export interface FormReading {
    /** What each input shows, with copies filled in. */
    shown: Values;
    /** In the API's form, with formulas computed. */
    values: Values;
    problems: Problem[];
}

function valuesFor(fields: Field[], valueOf: (field: Field) => Value | undefined): Values {
    return Object.fromEntries(
        fields.flatMap((field) => {
            const value = valueOf(field);
            return value === undefined ? [] : [[field.key, value]];
        }),
    );
}

function convertNumbers(
    fields: Field[],
    values: Values,
    convert: (text: string) => string,
): Values {
    return valuesFor(fields, (field) => {
        const value = valueAt(values, field.key);
        return typeof value === 'string' && valueKindOf(field, fields) === 'number'
            ? convert(value)
            : value;
    });
}

/** A request's values, as they would be typed on this device. */
function asTypedValues(fields: Field[], values: Values): Values {
    const typedFields = fields.filter(({ type }) => type !== 'file' && type !== 'formula');
    const typed = convertNumbers(fields, values, asTyped);
    return valuesFor(typedFields, ({ key }) => valueAt(typed, key));
}

/** What a resubmission starts from. A copy that was never edited goes on following its source. */
export function typedAgain(earlier: ApprovalRequest, fieldsNow: Field[]): Values {
    const { fields, values } = earlier;
    function isFollowing(key: string): boolean {
        const { type, copyFrom, sourceKey = '' } = findField(fieldsNow, key) ?? {};
        return (
            type === 'copy' &&
            copyFrom !== 'last' &&
            JSON.stringify(valueAt(values, key)) === JSON.stringify(valueAt(values, sourceKey))
        );
    }
    const typed = asTypedValues(fields, values);
    return valuesFor(fields, ({ key }) => (isFollowing(key) ? undefined : valueAt(typed, key)));
}

/** Reads a form by core's rules. `lastValues` are those of the applicant's last request. */
export function readForm(
    fields: Field[],
    { typed, files }: Entries,
    lastValues: Values = {},
): FormReading {
    function readWith(copies: Values): FormReading {
        const shown = valuesFor(fields, (field) => {
            if (field.type === 'file') {
                return files
                    .filter((file) => file.fieldKey === field.key)
                    .map((file) => file.uploadId ?? file.id);
            }
            const value = valueAt(typed, field.key) ?? valueAt(copies, field.key);
            // A field may have changed its type since this was typed.
            if (valueKindOf(field, fields) === 'multi')
                return value?.length ? [value].flat() : undefined;
            return Array.isArray(value) ? value.join(', ') : value;
        });
        return { shown, ...readValues(fields, convertNumbers(fields, shown, readNumber)) };
    }

    // A copy can feed a formula that feeds another copy, so this goes round until nothing changes.
    const following = fields.filter(
        ({ type, key }) => type === 'copy' && valueAt(typed, key) === undefined,
    );
    let copies: Values = {};
    let reading = readWith(copies);
    for (let round = 0; round < following.length; round++) {
        const { values } = reading;
        const next = valuesFor(following, ({ copyFrom, sourceKey, key }) =>
            valueAt(copyFrom === 'last' ? lastValues : values, sourceKey?.length ? sourceKey : key),
        );
        if (JSON.stringify(next) === JSON.stringify(copies)) break;
        copies = next;
        reading = readWith(asTypedValues(fields, copies));
    }
    return reading;
}

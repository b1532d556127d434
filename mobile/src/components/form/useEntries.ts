import type { Value } from '@nodmark/core';
import { useFormik } from 'formik';
import { useCallback } from 'react';
import type { DraftFile } from '../../stores/drafts.store';
import type { Entries } from './typedValues';

export interface EntriesForm {
    entries: Entries;
    setValue: (key: string, value: Value) => void;
    setFiles: (change: (files: DraftFile[]) => DraftFile[]) => void;
}

/** What has been put into a template's fields. Core's rules check it, through `readForm`. */
export function useEntries(initialValues: Entries): EntriesForm {
    const { values, setValues } = useFormik({
        initialValues,
        validateOnChange: false,
        onSubmit: () => undefined,
    });
    return {
        entries: values,
        setValue: useCallback(
            (key, value) =>
                void setValues((entries) => ({
                    ...entries,
                    typed: { ...entries.typed, [key]: value },
                })),
            [setValues],
        ),
        setFiles: (change) =>
            void setValues((entries) => ({ ...entries, files: change(entries.files) })),
    };
}

import { check } from '@nodmark/core';
import { useFormik } from 'formik';
import type { z } from 'zod';
import { messagesOf, messagesOfError, type Messages } from '../i18n/describe';
import { useAction, type Action } from './useAction';

/** What every input takes. */
export interface Binding<T> {
    value: T;
    onChange: (value: T) => void;
    error?: string;
}

/** For an input whose empty value stands for the API's null. */
export function orEmpty({ value, onChange, error }: Binding<string | null>): Binding<string> {
    return { value: value ?? '', error, onChange: (text) => onChange(text || null) };
}

export interface Submittable {
    submit: () => void;
    isDirty: boolean;
    /** Its error is what no input is showing. */
    action: Action;
}

export interface Form<Typed> extends Submittable {
    values: Typed;
    bind: <Name extends keyof Typed & string>(name: Name) => Binding<Typed[Name]>;
}

/** Formik's state, checked by the schema that the server uses too. */
export function useForm<Typed extends object, Checked>(
    schema: z.ZodType<Checked>,
    initialValues: Typed,
    send: (values: Checked, resetTo: (values: Typed) => void) => Promise<unknown>,
): Form<Typed> {
    const action = useAction();
    const formik = useFormik({
        initialValues,
        validate(values) {
            const result = check(schema, values);
            return result.ok ? {} : messagesOf(result.problems);
        },
        onSubmit: (typed, { resetForm }) =>
            action.run(() => send(schema.parse(typed), (values) => resetForm({ values }))),
    });
    const refused = messagesOfError(action.error);
    const messages: Messages =
        formik.submitCount > 0 ? { ...refused, ...(formik.errors as Messages) } : {};
    const isShownAtInput = Object.keys(refused).some((path) => path in initialValues);
    const submit = (): void => void formik.submitForm();

    return {
        values: formik.values,
        isDirty: formik.dirty,
        submit,
        action: { ...action, retry: submit, error: isShownAtInput ? undefined : action.error },
        bind: (name) => ({
            value: formik.values[name],
            error: messages[name],
            onChange(value) {
                action.clear();
                void formik.setFieldValue(name, value);
            },
        }),
    };
}

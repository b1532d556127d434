import { valueAt, type Field } from '@nodmark/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Messages } from '../../i18n/describe';
import { Card } from '../common/Layout';
import { Text } from '../common/Text';
import { FieldInput } from './FieldInput';
import { FieldStack } from './FieldStack';
import { FileField } from './FileField';
import type { FormReading } from './typedValues';
import type { EntriesForm } from './useEntries';

interface Props {
    fields: Field[];
    form: EntriesForm;
    reading: FormReading;
    messages?: Messages;
    /** In the editor's preview, where no file is taken. */
    isSample?: boolean;
}

export function FormFields({
    fields,
    form,
    reading,
    messages = {},
    isSample,
}: Props): ReactElement {
    const { t } = useTranslation();

    function inputFor(field: Field, index: number): ReactElement {
        const error = messages[`values.${field.key}`];
        if (field.type === 'file')
            return <FileField key={index} {...{ field, form, error, isSample }} />;
        const value = valueAt(field.type === 'formula' ? reading.values : reading.shown, field.key);
        return (
            <FieldInput key={index} {...{ field, fields, value, error }} onChange={form.setValue} />
        );
    }

    return (
        <Card>
            {fields.length === 0 ? (
                <Text variant="small" muted>
                    {t('form.noFields')}
                </Text>
            ) : (
                <FieldStack gap={16}>{fields.map(inputFor)}</FieldStack>
            )}
        </Card>
    );
}

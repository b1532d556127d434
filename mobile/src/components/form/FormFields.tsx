import { valueAt, type Field } from '@nodmark/core';
import type { ReactElement, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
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
    /** Is given the first field that has a message. */
    faultRef?: Ref<View>;
    /** In the editor's preview, where no file is taken. */
    isSample?: boolean;
}

export function FormFields({
    fields,
    form,
    reading,
    messages = {},
    faultRef,
    isSample,
}: Props): ReactElement {
    const { t } = useTranslation();
    const errorOf = ({ key }: Field): string | undefined => messages[`values.${key}`];
    const firstFaulty = fields.find(errorOf);

    function inputFor(field: Field): ReactElement {
        const error = errorOf(field);
        if (field.type === 'file') return <FileField {...{ field, form, error, isSample }} />;
        const value = valueAt(field.type === 'formula' ? reading.values : reading.shown, field.key);
        return <FieldInput {...{ field, fields, value, error }} onChange={form.setValue} />;
    }

    return (
        <Card>
            {fields.length === 0 ? (
                <Text variant="small" muted>
                    {t('form.noFields')}
                </Text>
            ) : (
                <FieldStack gap={16}>
                    {fields.map((field, index) => (
                        <View key={index} ref={field === firstFaulty ? faultRef : null}>
                            {inputFor(field)}
                        </View>
                    ))}
                </FieldStack>
            )}
        </Card>
    );
}

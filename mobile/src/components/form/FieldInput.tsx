import { optionsOf, originOf, valueKindOf, type Field, type Value } from '@nodmark/core';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes } from '../../constants/theme';
import { formatValue } from '../../i18n/format';
import { MultiChoiceField } from '../common/Choices';
import { DateField } from '../common/DateField';
import { FieldFrame } from '../common/FieldFrame';
import { NumberField } from '../common/NumberField';
import { SelectField } from '../common/SelectField';
import { Text } from '../common/Text';
import { TextField } from '../common/TextField';
import { ScanField } from './ScanField';

interface Props {
    field: Field;
    fields: Field[];
    value: Value | undefined;
    error: string | undefined;
    onChange: (key: string, value: Value) => void;
}

/** Every kind of field but files. Memoised, so that a keystroke redraws one field of a long form. */
export const FieldInput = memo(function FieldInput({
    field,
    fields,
    value,
    error,
    onChange,
}: Props): ReactElement {
    const { t } = useTranslation();
    const text = typeof value === 'string' ? value : '';
    const input = {
        label: field.label || t('editor.unnamed'),
        required: field.required,
        error,
        value: text,
        onChange: (changed: Value) => onChange(field.key, changed),
    };

    if (field.type === 'scan') return <ScanField {...input} />;
    if (field.type === 'formula') {
        return (
            <FieldFrame {...input} required={false}>
                <View role="status" aria-label={input.label} style={styles.result}>
                    <Text variant="amount">{formatValue('number', value)}</Text>
                </View>
            </FieldFrame>
        );
    }

    switch (valueKindOf(field, fields)) {
        case 'number':
            return <NumberField {...input} />;
        case 'date':
            return <DateField {...input} />;
        case 'multi':
            return (
                <MultiChoiceField
                    {...input}
                    options={optionsOf(field, fields)}
                    value={Array.isArray(value) ? value : []}
                />
            );
        case 'single': {
            const options = optionsOf(field, fields).map((option) => ({
                value: option,
                label: option,
            }));
            return (
                <SelectField
                    {...input}
                    options={[{ value: '', label: t('common.choose') }, ...options]}
                />
            );
        }
        default:
            return <TextField {...input} multiline={originOf(field, fields).multiline} />;
    }
});

const styles = StyleSheet.create({
    result: {
        justifyContent: 'center',
        minHeight: sizes.control,
        paddingHorizontal: 14,
        borderRadius: radii.input,
        backgroundColor: colors.selected,
    },
});

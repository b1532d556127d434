import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import type { Binding } from '../../hooks/useForm';
import { formatDay } from '../../i18n/format';
import { IconButton } from './Button';
import { FieldFrame, type FieldProps } from './FieldFrame';
import { Column, Row } from './Layout';
import { PickerBox } from './PickerBox';

/** The value is `YYYY-MM-DD`, or empty. */
export type DateFieldProps = FieldProps & Binding<string>;

function localDayOf(date: Date): string {
    return new Date(Date.UTC(date.getFullYear(), date.getMonth(), date.getDate()))
        .toISOString()
        .slice(0, 10);
}

export function DateField({ value, onChange, ...frame }: DateFieldProps): ReactElement {
    const { t } = useTranslation();
    const [isUnfolded, setUnfolded] = useState(false);
    const noon = new Date(`${value}T12:00:00`);
    const calendar = {
        mode: 'date',
        value: Number.isNaN(noon.getTime()) ? new Date() : noon,
        onValueChange: (_event: unknown, date: Date) => onChange(localDayOf(date)),
    } as const;

    // Not the component, which would put the dialog back to `value` on every render.
    const openDialog = (): void => DateTimePickerAndroid.open(calendar);

    // iOS's calendar stays until it is folded, because turning its year wheel is a change too.
    function toggleCalendar(): void {
        // It reports no tap on the day that it opens at.
        if (!isUnfolded) onChange(localDayOf(calendar.value));
        setUnfolded(!isUnfolded);
    }

    function clear(): void {
        setUnfolded(false);
        onChange('');
    }

    return (
        <FieldFrame {...frame}>
            <Row gap={4}>
                <Column fill>
                    <PickerBox
                        {...frame}
                        chosen={value ? formatDay(value) : undefined}
                        icon="calendar-outline"
                        onPress={Platform.OS === 'ios' ? toggleCalendar : openDialog}
                    />
                </Column>
                {value !== '' && (
                    <IconButton
                        icon="close"
                        label={t('common.remove', { name: frame.label })}
                        onPress={clear}
                    />
                )}
            </Row>
            {isUnfolded && <DateTimePicker {...calendar} display="inline" />}
        </FieldFrame>
    );
}

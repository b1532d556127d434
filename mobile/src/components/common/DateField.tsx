import DateTimePicker from '@react-native-community/datetimepicker';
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
    const [openAt, setOpenAt] = useState<Date | null>(null);

    function toggle(): void {
        const noon = new Date(`${value}T12:00:00`);
        const start = Number.isNaN(noon.getTime()) ? new Date() : noon;
        // iOS's calendar reports no tap on the day that it opens at.
        if (Platform.OS === 'ios' && !openAt) onChange(localDayOf(start));
        setOpenAt(openAt ? null : start);
    }

    function choose(day: string): void {
        setOpenAt(null);
        onChange(day);
    }

    return (
        <FieldFrame {...frame}>
            <Row gap={4}>
                <Column fill>
                    <PickerBox
                        {...frame}
                        chosen={value ? formatDay(value) : undefined}
                        icon="calendar-outline"
                        onPress={toggle}
                    />
                </Column>
                {value !== '' && (
                    <IconButton
                        icon="close"
                        label={t('common.remove', { name: frame.label })}
                        onPress={() => choose('')}
                    />
                )}
            </Row>
            {openAt && (
                <DateTimePicker
                    mode="date"
                    display={Platform.OS === 'ios' ? 'inline' : 'default'}
                    value={openAt}
                    onValueChange={(_event, date) => choose(localDayOf(date))}
                    onDismiss={() => setOpenAt(null)}
                />
            )}
        </FieldFrame>
    );
}

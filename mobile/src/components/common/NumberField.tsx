import { parseTypedNumber } from '@nodmark/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, type KeyboardTypeOptions } from 'react-native';
import { NUMBER_MARKS } from '../../i18n/format';
import { TextField, type TextFieldProps } from './TextField';

/** What was typed in the API's form or, if it is no number, as it was, for the rules to refuse. */
export const readNumber = (typed: string): string =>
    parseTypedNumber(typed, NUMBER_MARKS.decimal) ?? typed;

/** A number from the API, as it would be typed on this device. */
export const asTyped = (decimal: string): string => decimal.replace('.', NUMBER_MARKS.decimal);

// iOS's decimal pad has no minus sign.
const KEYBOARD = Platform.select<KeyboardTypeOptions>({
    ios: 'numbers-and-punctuation',
    android: 'numeric',
    default: 'decimal-pad',
});

/** Takes a number however it is typed, and says how it was read where that could be in doubt. */
export function NumberField({ hint, ...props }: TextFieldProps): ReactElement {
    const { t } = useTranslation();
    const number = parseTypedNumber(props.value, NUMBER_MARKS.decimal);
    const hasTwoReadings =
        parseTypedNumber(props.value, '.') !== parseTypedNumber(props.value, ',');
    const isInDoubt = number !== null && (hasTwoReadings || asTyped(number) !== props.value.trim());
    // "8.000" would say nothing to someone who meant eight thousand; "8" does.
    const shown = hasTwoReadings ? number?.replace(/\.0+$|(\.\d*?)0+$/, '$1') : number;

    return (
        <TextField
            {...props}
            keyboardType={KEYBOARD}
            hint={isInDoubt ? t('form.readAs', { number: asTyped(shown ?? '') }) : hint}
        />
    );
}

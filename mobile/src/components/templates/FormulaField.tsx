import { originOf, valueKindOf, type Field } from '@nodmark/core';
import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Binding } from '../../hooks/useForm';
import { Pill } from '../common/Choices';
import { Column, Row } from '../common/Layout';
import { TextField } from '../common/TextField';

const SIGNS = ['+', '−', '×', '÷', '(', ')'];

/** A text field with no format counts, since being used as a number makes it one. */
export function canBeNumber(field: Field, fields: Field[]): boolean {
    const { type, format, multiline } = originOf(field, fields);
    return valueKindOf(field, fields) === 'number' || (type === 'text' && !format && !multiline);
}

export function FormulaField({
    operands,
    value,
    onChange,
    error,
}: Binding<string> & { operands: Field[] }): ReactElement {
    const { t } = useTranslation();
    /** The caret is counted from the end, where typing and inserting leave it unchanged. */
    const afterCaret = useRef(0);

    function insert(text: string): void {
        const at = Math.max(0, value.length - afterCaret.current);
        onChange(`${value.slice(0, at).trimEnd()} ${text}${value.slice(at)}`.trimStart());
    }

    return (
        <Column gap={8}>
            <TextField
                label={t('editor.type.formula')}
                hint={t(operands.length > 0 ? 'editor.formulaHint' : 'editor.noOperands')}
                purpose="verbatim"
                {...{ value, onChange, error }}
                onSelectionChange={({ nativeEvent }) => {
                    afterCaret.current = Math.max(0, value.length - nativeEvent.selection.end);
                }}
            />
            <Row wrap gap={6}>
                {operands.map(({ key, label }, index) => (
                    <Pill
                        key={index}

                        label={t('editor.insert', { name: label })}
                        text={label}
                        onPress={() => insert(`{${key}}`)}
                    />
                ))}
            </Row>
            <Row wrap gap={6}>
                {SIGNS.map((sign) => (
                    <Pill
                        key={sign}
                        label={t('editor.insert', { name: sign })}
                        text={sign}
                        onPress={() => insert(sign)}
                    />
                ))}
            </Row>
        </Column>
    );
}

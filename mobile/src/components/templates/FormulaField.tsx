import { originOf, valueKindOf, type Field } from '@nodmark/core';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import type { Binding } from '../../hooks/useForm';
import { useWide } from '../../hooks/useWide';
import { Pill } from '../common/Choices';
import { Column, Row } from '../common/Layout';
import { TextField } from '../common/TextField';
import { withKeys, withLabels } from './formulaWords';

const SIGNS = ['+', '−', '×', '÷', '(', ')'];

/** A text field with no format counts, since being used as a number makes it one. */
export function canBeNumber(field: Field, fields: Field[]): boolean {
    const { type, format, multiline } = originOf(field, fields);
    return valueKindOf(field, fields) === 'number' || (type === 'text' && !format && !multiline);
}

interface Selection {
    start: number;
    end: number;
}

const caretAfter = ({ length }: string): Selection => ({ start: length, end: length });

interface Props extends Binding<string> {
    fields: Field[];
    /** The fields that are offered for inserting. */
    operands: Field[];
}

export function FormulaField({ fields, operands, value, onChange, error }: Props): ReactElement {
    const { t } = useTranslation();
    const isWide = useWide();
    const input = useRef<TextInput>(null);
    const [typed, setTyped] = useState(() => withLabels(value, fields));
    const selection = useRef(caretAfter(typed));
    /** Set by an insertion only. The rest of the time, the input moves its own caret. */
    const [placedCaret, placeCaret] = useState<Selection>();

    function change(text: string, caret?: Selection): void {
        setTyped(text);
        placeCaret(caret);
        onChange(withKeys(text, fields).trim());
    }

    function insert(piece: string): void {
        const { start, end } = selection.current;
        const head = `${typed.slice(0, start).trimEnd()} ${piece} `.trimStart();
        selection.current = caretAfter(head);
        change(head + typed.slice(end).trimStart(), selection.current);
        // On a phone, this would raise the keyboard over the signs.
        if (isWide) input.current?.focus();
    }

    return (
        <Column gap={8}>
            <TextField
                label={t('editor.type.formula')}
                hint={t(operands.length > 0 ? 'editor.formulaHint' : 'editor.noOperands')}
                purpose="verbatim"
                ref={input}
                value={typed}
                error={error}
                selection={placedCaret}
                onChange={change}
                onSelectionChange={({ nativeEvent }) => {
                    selection.current = nativeEvent.selection;
                    placeCaret(undefined);
                }}
            />
            <Row wrap gap={6}>
                {operands.map(({ key, label }, index) => (
                    <Pill
                        key={index}
                        label={t('editor.insert', { name: label })}
                        text={label}
                        onPress={() => insert(withLabels(`{${key}}`, fields))}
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

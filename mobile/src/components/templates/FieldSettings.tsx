import { LIMITS, textFormatSchema, type Field } from '@nodmark/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RadioField, TickField } from '../common/Choices';
import { SelectField } from '../common/SelectField';
import { TextField } from '../common/TextField';
import type { Tracked } from './blueprint';
import { canBeNumber, FormulaField } from './FormulaField';
import type { ItemSheetProps } from './ItemSheet';

type Props = ItemSheetProps<Tracked<Field>>;

const FILE_COUNTS = Array.from({ length: LIMITS.files }, (_, index) => String(index + 1));

const othersThan = ({ editor, item }: Props): Field[] =>
    editor.blueprint.fields.filter(({ uid, key }) => uid !== item.uid && key);

function TextSettings({ editor, item, onChange }: Props): ReactElement {
    const { t } = useTranslation();
    const format = editor.settled.fields[editor.blueprint.fields.indexOf(item)]?.format ?? 'plain';
    return (
        <>
            <RadioField
                label={t('editor.holds')}
                options={textFormatSchema.options.map((value) => ({
                    value,
                    label: t(`editor.format.${value}`),
                }))}
                value={format}
                onChange={(chosen) => onChange({ format: chosen })}
            />
            {format === 'plain' && (
                <TickField
                    label={t('editor.multiline')}
                    value={item.multiline ?? false}
                    onChange={(multiline) => onChange({ multiline })}
                />
            )}
        </>
    );
}

function OptionSettings({ editor, item, onChange }: Props): ReactElement {
    const { t } = useTranslation();
    const [typed, setTyped] = useState(item.options?.join('\n') ?? '');
    return (
        <TextField
            label={t('editor.options')}
            hint={t('editor.optionsHint')}
            multiline
            numberOfLines={typed.split('\n').length + 1}
            value={typed}
            error={editor.messagesAt(item.uid).options}
            onChange={(text) => {
                setTyped(text);
                onChange({
                    options: text
                        .split('\n')
                        .map((line) => line.trim())
                        .filter(Boolean),
                });
            }}
        />
    );
}

function FileSettings({ item, onChange }: Props): ReactElement {
    const { t } = useTranslation();
    return (
        <SelectField
            label={t('editor.maxFiles')}
            options={FILE_COUNTS.map((value) => ({ value, label: value }))}
            value={String(item.maxFiles ?? LIMITS.defaultFiles)}
            onChange={(count) => onChange({ maxFiles: Number(count) })}
        />
    );
}

function FormulaSettings(props: Props): ReactElement {
    const { editor, item, onChange } = props;
    const { fields } = editor.blueprint;
    return (
        <FormulaField
            fields={fields}
            operands={othersThan(props).filter((field) => canBeNumber(field, fields))}
            value={item.expression ?? ''}
            error={editor.messagesAt(item.uid).expression}
            onChange={(expression) => onChange({ expression })}
        />
    );
}

function CopySettings(props: Props): ReactElement {
    const { editor, item, onChange } = props;
    const { t } = useTranslation();
    const { copyFrom = 'form', sourceKey = '' } = item;
    const sources = othersThan(props)
        .filter(({ type }) => type !== 'file')
        .map(({ key, label }) => ({ value: key, label }));
    return (
        <>
            <RadioField
                label={t('editor.copyFrom')}
                options={(['form', 'last'] as const).map((value) => ({
                    value,
                    label: t(`editor.source.${value}`),
                }))}
                value={copyFrom}
                onChange={(chosen) => onChange({ copyFrom: chosen })}
            />
            <SelectField
                label={t('editor.sourceField')}
                options={
                    copyFrom === 'last'
                        ? [{ value: '', label: t('editor.sameField') }, ...sources]
                        : sources
                }
                value={sourceKey}
                error={editor.messagesAt(item.uid).sourceKey}
                onChange={(key) => onChange({ sourceKey: key })}
            />
            {copyFrom === 'last' && sourceKey === '' && <TextSettings {...props} />}
        </>
    );
}

/** What each type of field has to be told. */
export const FIELD_SETTINGS: Record<Field['type'], ((props: Props) => ReactElement) | null> = {
    text: TextSettings,
    single: OptionSettings,
    multi: OptionSettings,
    file: FileSettings,
    scan: null,
    formula: FormulaSettings,
    copy: CopySettings,
};

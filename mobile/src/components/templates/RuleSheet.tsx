import {
    findField,
    isOrdering,
    OPERATORS_FOR,
    optionsOf,
    valueKindOf,
    type Branch,
    type Definition,
    type Field,
    type Operator,
} from '@nodmark/core';
import { t } from 'i18next';
import { useState, type ReactElement } from 'react';
import { describeCondition, describeOperator } from '../../i18n/describe';
import { formatList } from '../../i18n/format';
import { DateField } from '../common/DateField';
import { Notice } from '../common/Notice';
import { asTyped, NumberField, readNumber } from '../common/NumberField';
import { SelectField } from '../common/SelectField';
import { TextField, type TextFieldProps } from '../common/TextField';
import type { TrackedBranch } from './blueprint';
import { canBeNumber } from './FormulaField';
import { ItemSheet, type ItemSheetProps } from './ItemSheet';

/** "When Amount is more than 5,000, add Finance after Manager" */
export function sentenceOf(branch: Branch, { fields, steps }: Definition): string {
    const anchor = steps[branch.afterStepOrder - 1];
    return t(anchor ? 'rule.sentenceAfter' : 'rule.sentenceFirst', {
        condition: describeCondition(branch, fields),
        steps: formatList(branch.steps.map(({ name }) => name)) || '…',
        anchor: anchor?.name,
    });
}

function operatorsFor(field: Field | undefined, fields: Field[]): Operator[] {
    if (!field) return OPERATORS_FOR.number;
    const own = OPERATORS_FOR[valueKindOf(field, fields)];
    return [...new Set([...own, ...(canBeNumber(field, fields) ? OPERATORS_FOR.number : [])])];
}

/** Keeps the number as it is being typed, and hands on the API's form. */
function ThresholdField({ value, onChange, ...props }: TextFieldProps): ReactElement {
    const [typed, setTyped] = useState(() => asTyped(value));
    return (
        <NumberField
            {...props}
            value={typed}
            onChange={(text) => {
                setTyped(text);
                onChange(readNumber(text));
            }}
        />
    );
}

export function RuleSheet({
    editor,
    item,
    onChange,
    onClose,
}: ItemSheetProps<TrackedBranch>): ReactElement {
    const { blueprint, settled } = editor;
    const messages = editor.messagesAt(item.uid);
    const field = findField(settled.fields, item.fieldKey);
    const kind = field ? valueKindOf(field, settled.fields) : 'text';
    const operatorsOf = (key: string): Operator[] =>
        operatorsFor(findField(blueprint.fields, key), blueprint.fields);
    const value = {
        label: t('rule.value'),
        value: item.value,
        error: messages.value,
        onChange: (text: string) => onChange({ value: text }),
    };

    return (
        <ItemSheet
            title={t('rule.title')}
            doneLabel={item.steps.length === 0 ? t('rule.next') : undefined}
            onClose={onClose}
        >
            <Notice tone="active" icon="git-branch-outline" title={sentenceOf(item, settled)} />
            <SelectField
                label={t('editor.field')}
                options={settled.fields
                    .filter(({ type, key }) => type !== 'file' && key)
                    .map(({ key, label }) => ({ value: key, label }))}
                value={item.fieldKey}
                error={messages.fieldKey}
                onChange={(fieldKey) =>
                    onChange({ fieldKey, operator: operatorsOf(fieldKey)[0], value: '' })
                }
            />
            <SelectField
                label={t('rule.comparison')}
                hint={
                    field && isOrdering(item.operator)
                        ? t('rule.makesRequired', { name: field.label })
                        : undefined
                }
                options={operatorsOf(item.fieldKey).map((operator) => ({
                    value: operator,
                    label: describeOperator(operator, kind),
                }))}
                value={item.operator}
                error={messages.operator}
                onChange={(operator) =>
                    onChange({
                        operator,
                        value:
                            kind === 'text' && isOrdering(operator)
                                ? readNumber(item.value)
                                : item.value,
                    })
                }
            />
            {kind === 'number' && <ThresholdField key={item.fieldKey} {...value} />}
            {kind === 'date' && <DateField {...value} />}
            {kind === 'text' && <TextField {...value} />}
            {field && (kind === 'single' || kind === 'multi') && (
                <SelectField
                    {...value}
                    options={optionsOf(field, settled.fields).map((option) => ({
                        value: option,
                        label: option,
                    }))}
                />
            )}
            <SelectField
                label={t('rule.place')}
                options={[
                    { value: '0', label: t('rule.first') },
                    ...blueprint.steps.map(({ name }, index) => ({
                        value: String(index + 1),
                        label: t('rule.after', { name }),
                    })),
                ]}
                value={String(item.afterStepOrder)}
                error={messages.afterStepOrder}
                onChange={(order) => onChange({ afterStepOrder: Number(order) })}
            />
            <TextField
                label={t('rule.label')}
                placeholder={t('rule.labelExample')}
                value={item.label}
                error={messages.label}
                onChange={(label) => onChange({ label })}
            />
        </ItemSheet>
    );
}

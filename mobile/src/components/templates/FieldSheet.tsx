import {
    fieldTypeSchema,
    keysRequiredByRules,
    suggestKey,
    valueKindOf,
    type Field,
} from '@nodmark/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RadioField, TickField } from '../common/Choices';
import { TextField } from '../common/TextField';
import { without, type Tracked } from './blueprint';
import { FIELD_SETTINGS } from './FieldSettings';
import { ItemSheet, type ItemSheetProps } from './ItemSheet';

export function FieldSheet(props: ItemSheetProps<Tracked<Field>>): ReactElement {
    const { editor, item, onChange, onClose } = props;
    const { t } = useTranslation();
    const { fields, branches } = editor.blueprint;
    const messages = editor.messagesAt(item.uid);
    // Formulas, rules and drafts hold on to a key, so it is open to change only at first.
    const [isKeyOpen] = useState(item.key === '' || messages.key !== undefined);
    const [keyFollowsLabel, setKeyFollowsLabel] = useState(item.key === '');
    const isRequiredByRule = item.key !== '' && keysRequiredByRules(branches).includes(item.key);
    const keyMatters = valueKindOf(item, fields) === 'number' || !keyFollowsLabel;
    const Settings = FIELD_SETTINGS[item.type];

    function rename(label: string): void {
        const takenKeys = without(fields, item.uid).map(({ key }) => key);
        onChange(
            keyFollowsLabel ? { label, key: label && suggestKey(label, takenKeys) } : { label },
        );
    }

    return (
        <ItemSheet title={t('editor.field')} onClose={onClose}>
            <TextField
                label={t('editor.label')}
                placeholder={t('editor.labelExample')}
                required
                autoFocus={item.label === ''}
                value={item.label}
                error={messages.label}
                onChange={rename}
            />
            <RadioField
                label={t('editor.fieldType')}
                hint={t(`editor.typeHint.${item.type}`)}
                options={fieldTypeSchema.options.map((value) => ({
                    value,
                    label: t(`editor.type.${value}`),
                }))}
                value={item.type}
                onChange={(type) => onChange({ type })}
            />
            {Settings && <Settings {...props} />}
            <TickField
                label={t('editor.required')}
                hint={isRequiredByRule ? t('editor.requiredByRule') : undefined}
                isFixed={isRequiredByRule}
                value={item.required || isRequiredByRule}
                onChange={(required) => onChange({ required })}
            />
            {isKeyOpen && keyMatters && (
                <TextField
                    label={t('editor.key')}
                    hint={t('editor.keyHint')}
                    purpose="verbatim"
                    value={item.key}
                    error={messages.key}
                    onChange={(key) => {
                        setKeyFollowsLabel(false);
                        onChange({ key });
                    }}
                />
            )}
        </ItemSheet>
    );
}

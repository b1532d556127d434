import { memberRoleSchema, stepModeSchema, stepSchema, type Step } from '@nodmark/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../common/Button';
import { RadioField, TickField } from '../common/Choices';
import { FieldFrame } from '../common/FieldFrame';
import { Column } from '../common/Layout';
import { Notice } from '../common/Notice';
import { SelectField } from '../common/SelectField';
import { TextField } from '../common/TextField';
import { PeopleField } from '../members/PeopleField';
import { RoleSheet } from '../members/RoleSheet';
import type { Tracked } from './blueprint';
import { ItemSheet, type ItemSheetProps } from './ItemSheet';
import { describeReach } from './stepReach';

type Props = ItemSheetProps<Tracked<Step>>;

function RolePicker({ editor, item, onChange }: Props): ReactElement {
    const { t } = useTranslation();
    const { roles, members } = editor.people;
    const [isCreating, setCreating] = useState(false);
    return (
        <Column gap={8}>
            <SelectField
                label={t('members.role')}
                options={[
                    ...roles.map(({ id, name }) => ({ value: id, label: name })),
                    ...memberRoleSchema.options.map((value) => ({
                        value,
                        label: t(`workflow.everyone.${value}`),
                    })),
                ]}
                value={item.role ?? ''}
                error={editor.messagesAt(item.uid).role}
                onChange={(role) => onChange({ role })}
            />
            <Button
                kind="add"
                compact
                icon="add"
                label={t('roles.new')}
                onPress={() => setCreating(true)}
            />
            {isCreating && (
                <RoleSheet
                    members={members}
                    onClose={(created) => {
                        if (created) onChange({ role: created.id });
                        setCreating(false);
                    }}
                />
            )}
        </Column>
    );
}

function ModeChoice({ item, onChange }: Props): ReactElement {
    const { t } = useTranslation();
    return (
        <FieldFrame label={t('workflow.howMany')}>
            <Column role="radiogroup" aria-label={t('workflow.howMany')} gap={8}>
                {stepModeSchema.options.map((mode) => (
                    <TickField
                        key={mode}
                        role="radio"
                        label={t(`workflow.mode.${mode}`)}
                        hint={t(`workflow.modeHint.${mode}`)}
                        value={item.mode === mode}
                        onChange={() =>
                            onChange({ mode, independent: item.independent && mode === 'any' })
                        }
                    />
                ))}
            </Column>
        </FieldFrame>
    );
}

function Safeguards({ item, onChange }: Props): ReactElement {
    const { t } = useTranslation();
    return (
        <FieldFrame label={t('workflow.safeguards')}>
            {(item.mode === 'any' || item.independent) && (
                <TickField
                    label={t('timeline.independent')}
                    hint={t('workflow.independentHint')}
                    value={item.independent}
                    onChange={(independent) => onChange({ independent })}
                />
            )}
            <TickField
                label={t('workflow.signature')}
                hint={t('workflow.signatureHint')}
                value={item.needsSignature}
                onChange={(needsSignature) => onChange({ needsSignature, needsPassword: false })}
            />
            {item.needsSignature && (
                <TickField
                    label={t('workflow.password')}
                    hint={t('workflow.passwordHint')}
                    value={item.needsPassword}
                    onChange={(needsPassword) => onChange({ needsPassword })}
                />
            )}
        </FieldFrame>
    );
}

export function StepSheet(props: Props): ReactElement {
    const { editor, item, onChange, onClose } = props;
    const { t } = useTranslation();
    const { members } = editor.people;
    const messages = editor.messagesAt(item.uid);
    const { who, warning } = describeReach(item, editor.people);

    return (
        <ItemSheet title={t('workflow.step')} onClose={onClose}>
            <TextField
                label={t('workflow.name')}
                placeholder={t('workflow.nameExample')}
                required
                autoFocus={item.name === ''}
                value={item.name}
                error={messages.name}
                onChange={(name) => onChange({ name })}
            />
            <RadioField
                label={t('workflow.who')}
                options={stepSchema.shape.approverKind.options.map((value) => ({
                    value,
                    label: t(`workflow.kind.${value}`),
                }))}
                value={item.approverKind}
                onChange={(approverKind) => onChange({ approverKind })}
            />
            {item.approverKind === 'members' && (
                <PeopleField
                    label={t('workflow.approvers')}
                    members={members}
                    value={item.approverIds}
                    error={messages.approverIds}
                    onChange={(approverIds) => onChange({ approverIds })}
                />
            )}
            {item.approverKind === 'role' && <RolePicker {...props} />}
            {item.approverKind !== 'manager' && <ModeChoice {...props} />}
            <Notice
                tone={warning ? 'waiting' : 'active'}
                icon={warning ? undefined : 'people-outline'}
                title={who}
                message={warning}
            />
            <Safeguards {...props} />
            <PeopleField
                label={t('workflow.cc')}
                hint={t('workflow.ccHint')}
                members={members}
                value={item.ccIds}
                error={messages.ccIds}
                onChange={(ccIds) => onChange({ ccIds })}
            />
        </ItemSheet>
    );
}

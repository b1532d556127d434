import {
    memberChangeSchema,
    memberRoleSchema,
    type Member,
    type MemberChange,
} from '@nodmark/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { membersApi } from '../../api/members.api';
import { useAction } from '../../hooks/useAction';
import { orEmpty, useForm } from '../../hooks/useForm';
import { askToDiscard } from '../../hooks/useUnsavedGuard';
import { showToast } from '../../stores/overlays.store';
import { Button } from '../common/Button';
import { RadioField } from '../common/Choices';
import { FormSheet } from '../common/FormSheet';
import { ErrorNotice } from '../common/Notice';
import { SelectField } from '../common/SelectField';
import { Sheet } from '../common/Sheet';
import { Text } from '../common/Text';
import { TextField } from '../common/TextField';
import { optionsOfMembers } from './memberOptions';

interface Props {
    member: Member;
    members: Member[];
    onDeactivate: () => void;
    onClose: () => void;
}

export function MemberSheet({ member, members, onDeactivate, onClose }: Props): ReactElement {
    const { t } = useTranslation();
    const reactivation = useAction();

    async function save(change: MemberChange): Promise<void> {
        // Only what was edited here, so that another admin's change to the rest stands.
        const edits = Object.entries(change).filter(
            ([name, value]) => value !== member[name as keyof MemberChange],
        );
        await membersApi.change(member.id, Object.fromEntries(edits));
        showToast(t('common.saved'));
        onClose();
    }
    const form = useForm(memberChangeSchema, member, save);
    const managers = [
        { value: '', label: t('members.noManager') },
        ...optionsOfMembers(members, member.id),
    ];

    if (!member.active) {
        return (
            <Sheet title={member.displayName} onClose={onClose}>
                <Text variant="small">{t('members.reactivateMessage')}</Text>
                <ErrorNotice {...reactivation} />
                <Button
                    label={t('members.reactivate')}
                    needsServer
                    isBusy={reactivation.isBusy}
                    onPress={() => reactivation.run(() => save({ active: true }))}
                />
            </Sheet>
        );
    }
    return (
        <FormSheet title={member.displayName} form={form} onClose={onClose}>
            <Text variant="small" muted selectable>
                {member.email}
            </Text>
            <TextField
                label={t('members.name')}
                onSubmitEditing={form.submit}
                {...form.bind('displayName')}
            />
            <TextField
                label={t('members.title')}
                onSubmitEditing={form.submit}
                {...orEmpty(form.bind('title'))}
            />
            <SelectField
                label={t('members.manager')}
                options={managers}
                {...orEmpty(form.bind('managerId'))}
            />
            <RadioField
                label={t('members.role')}
                hint={t('members.roleHint')}
                options={memberRoleSchema.options.map((value) => ({
                    value,
                    label: t(`members.${value}`),
                }))}
                {...form.bind('role')}
            />
            <Button
                kind="danger"
                compact
                label={t('members.deactivate')}
                onPress={() => (form.isDirty ? askToDiscard(onDeactivate) : onDeactivate())}
            />
        </FormSheet>
    );
}

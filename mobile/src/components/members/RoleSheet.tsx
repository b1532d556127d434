import { approverRoleInputSchema, type ApproverRole, type Member } from '@nodmark/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { membersApi } from '../../api/members.api';
import { useAction } from '../../hooks/useAction';
import { useForm } from '../../hooks/useForm';
import { ask } from '../../stores/overlays.store';
import { Button } from '../common/Button';
import { FormSheet } from '../common/FormSheet';
import { ErrorNotice } from '../common/Notice';
import { TextField } from '../common/TextField';
import { PeopleField } from './PeopleField';

interface Props {
    /** Missing for a new role. */
    role?: ApproverRole;
    members: Member[];
    onClose: (saved?: ApproverRole) => void;
}

export function RoleSheet({ role, members, onClose }: Props): ReactElement {
    const { t } = useTranslation();
    const deletion = useAction();
    const form = useForm(
        approverRoleInputSchema,
        { name: role?.name ?? '', memberIds: role?.memberIds ?? [] },
        (details) => membersApi.saveRole(role?.id, details).then(onClose),
    );

    function askToDelete({ id, name }: ApproverRole): void {
        const remove = (): void =>
            deletion.run(() => membersApi.deleteRole(id).then(() => onClose()));
        ask({
            title: t('roles.delete'),
            message: t('roles.deleteMessage', { name }),
            answers: [{ label: t('common.delete'), isDestructive: true, onChoose: remove }],
        });
    }

    return (
        <FormSheet title={role?.name ?? t('roles.new')} form={form} onClose={() => onClose()}>
            <TextField
                label={t('roles.name')}
                placeholder={t('roles.nameExample')}
                required
                autoFocus={!role}
                {...form.bind('name')}
            />
            <PeopleField
                label={t('roles.members')}
                hint={t('roles.membersHint')}
                members={members}
                {...form.bind('memberIds')}
            />
            {role && (
                <Button
                    kind="danger"
                    compact
                    label={t('roles.delete')}
                    needsServer
                    isBusy={deletion.isBusy}
                    onPress={() => askToDelete(role)}
                />
            )}
            <ErrorNotice {...deletion} />
        </FormSheet>
    );
}

import { changePasswordSchema, profileChangeSchema } from '@nodmark/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { authApi } from '../../api/auth.api';
import { membersApi } from '../../api/members.api';
import { orEmpty, useForm } from '../../hooks/useForm';
import { useMe } from '../../hooks/useMe';
import { showToast } from '../../stores/overlays.store';
import { FormSheet } from '../common/FormSheet';
import { TextField } from '../common/TextField';

export function ProfileSheet({ onClose }: { onClose: () => void }): ReactElement {
    const { t } = useTranslation();
    const { displayName, title } = useMe().member;
    const form = useForm(profileChangeSchema, { displayName, title }, (change) =>
        membersApi.changeProfile(change).then(onClose),
    );
    return (
        <FormSheet title={t('me.profile')} form={form} onClose={onClose}>
            <TextField
                label={t('auth.name')}
                purpose="name"
                onSubmitEditing={form.submit}
                {...form.bind('displayName')}
            />
            <TextField
                label={t('members.title')}
                onSubmitEditing={form.submit}
                {...orEmpty(form.bind('title'))}
            />
        </FormSheet>
    );
}

export function PasswordSheet({ onClose }: { onClose: () => void }): ReactElement {
    const { t } = useTranslation();
    const form = useForm(
        changePasswordSchema,
        { currentPassword: '', password: '' },
        async (change) => {
            await authApi.changePassword(change);
            showToast(t('me.passwordChanged'));
            onClose();
        },
    );
    return (
        <FormSheet title={t('me.password')} form={form} onClose={onClose}>
            <TextField
                label={t('me.currentPassword')}
                purpose="password"
                {...form.bind('currentPassword')}
            />
            <TextField
                label={t('auth.newPassword')}
                hint={t('me.newPasswordHint')}
                purpose="newPassword"
                onSubmitEditing={form.submit}
                {...form.bind('password')}
            />
        </FormSheet>
    );
}

import { signInSchema } from '@nodmark/core';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { authApi } from '../../api/auth.api';
import { useForm } from '../../hooks/useForm';
import { Button } from '../common/Button';
import { SubmitButton } from '../common/FormSheet';
import { Column } from '../common/Layout';
import { TextField } from '../common/TextField';
import { AuthPage } from './AuthPage';

export function SignInScreen(): ReactElement {
    const { t } = useTranslation();
    const form = useForm(signInSchema, { email: '', password: '' }, authApi.signIn);
    const { email } = form.values;
    return (
        <AuthPage title={t('auth.signIn')} lead={t('auth.tagline')}>
            <TextField label={t('auth.email')} purpose="email" {...form.bind('email')} />
            <TextField
                label={t('auth.password')}
                purpose="password"
                onSubmitEditing={form.submit}
                {...form.bind('password')}
            />
            <Column gap={8}>
                <SubmitButton form={form} label={t('auth.signIn')} />
                <Button
                    kind="link"
                    compact
                    label={t('auth.forgot')}
                    onPress={() => router.push({ pathname: '/reset-password', params: { email } })}
                />
                <Button
                    kind="secondary"
                    label={t('auth.join')}
                    onPress={() => router.push('/sign-up')}
                />
                <Button
                    kind="secondary"
                    label={t('auth.found')}
                    onPress={() => router.push('/sign-up?as=founder')}
                />
            </Column>
        </AuthPage>
    );
}

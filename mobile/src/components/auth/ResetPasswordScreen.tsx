import { addressSchema, resetPasswordSchema } from '@nodmark/core';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { authApi } from '../../api/auth.api';
import { detailOf } from '../../api/client';
import { useForm } from '../../hooks/useForm';
import { Button } from '../common/Button';
import { SubmitButton } from '../common/FormSheet';
import { Notice } from '../common/Notice';
import { goBack } from '../common/Screen';
import { TextField } from '../common/TextField';
import { AuthPage } from './AuthPage';

function NewPasswordForm({ email }: { email: string }): ReactElement {
    const { t } = useTranslation();
    const form = useForm(
        resetPasswordSchema,
        { email, code: '', password: '' },
        authApi.resetPassword,
    );
    return (
        <>
            <TextField label={t('auth.email')} purpose="email" {...form.bind('email')} />
            <TextField label={t('auth.resetCode')} purpose="code" {...form.bind('code')} />
            <TextField
                label={t('auth.newPassword')}
                hint={t('auth.passwordHint')}
                purpose="newPassword"
                onSubmitEditing={form.submit}
                {...form.bind('password')}
            />
            <SubmitButton form={form} label={t('auth.reset')} />
        </>
    );
}

export function ResetPasswordScreen(): ReactElement {
    const { t } = useTranslation();
    const { email = '' } = useLocalSearchParams<{ email?: string }>();
    const [codeFrom, setCodeFrom] = useState<'mail' | 'operator' | 'earlier' | null>(null);
    const form = useForm(addressSchema, { email }, async (address) => {
        try {
            await authApi.askForResetCode(address.email);
            setCodeFrom('mail');
        } catch (error) {
            if (detailOf(error)?.code !== 'mail_not_set_up') throw error;
            setCodeFrom('operator');
        }
    });

    return (
        <AuthPage title={t('auth.reset')} lead={t('auth.resetLead')}>
            {codeFrom === 'mail' && (
                <Notice tone="active" title={t('auth.codeSent')} message={t('auth.codeSentHint')} />
            )}
            {codeFrom === 'operator' && (
                <Notice
                    tone="waiting"
                    title={t('refusals.mail_not_set_up')}
                    message={t('auth.askOperator')}
                />
            )}
            {codeFrom ? (
                <NewPasswordForm email={form.values.email} />
            ) : (
                <>
                    <TextField
                        label={t('auth.email')}
                        purpose="email"
                        onSubmitEditing={form.submit}
                        {...form.bind('email')}
                    />
                    <SubmitButton form={form} label={t('auth.sendCode')} />
                    <Button
                        kind="secondary"
                        label={t('auth.haveCode')}
                        onPress={() => setCodeFrom('earlier')}
                    />
                </>
            )}
            <Button
                kind="link"
                compact
                label={t('auth.backToSignIn')}
                onPress={() => goBack('/sign-in')}
            />
        </AuthPage>
    );
}

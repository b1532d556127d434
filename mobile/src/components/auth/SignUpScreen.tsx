import { foundSchema, joinSchema, timeZoneSchema, type SignUp } from '@nodmark/core';
import { getCalendars } from 'expo-localization';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { authApi } from '../../api/auth.api';
import { useForm } from '../../hooks/useForm';
import { currentLanguage } from '../../i18n';
import { Button } from '../common/Button';
import { SubmitButton } from '../common/FormSheet';
import { goBack } from '../common/Screen';
import { TextField } from '../common/TextField';
import { AuthPage } from './AuthPage';

export function SignUpScreen(): ReactElement {
    const { t } = useTranslation();
    const { as, code = '' } = useLocalSearchParams<{ as?: string; code?: string }>();
    const isFounder = as === 'founder';
    const schema: z.ZodType<SignUp> = isFounder ? foundSchema : joinSchema;
    const form = useForm(
        schema,
        {
            organisationName: '',
            inviteCode: code,
            displayName: '',
            email: '',
            password: '',
            timeZone: timeZoneSchema.catch('UTC').parse(getCalendars()[0].timeZone),
        },
        (details) => authApi.signUp({ ...details, locale: currentLanguage() }),
    );

    return (
        <AuthPage
            title={t(isFounder ? 'auth.found' : 'auth.join')}
            lead={t(isFounder ? 'auth.foundLead' : 'auth.joinLead')}
        >
            {isFounder ? (
                <TextField label={t('organisation.name')} {...form.bind('organisationName')} />
            ) : (
                <TextField
                    label={t('members.inviteCode')}
                    purpose="code"
                    {...form.bind('inviteCode')}
                />
            )}
            <TextField label={t('auth.name')} purpose="name" {...form.bind('displayName')} />
            <TextField label={t('auth.email')} purpose="email" {...form.bind('email')} />
            <TextField
                label={t('auth.password')}
                hint={t('auth.passwordHint')}
                purpose="newPassword"
                onSubmitEditing={form.submit}
                {...form.bind('password')}
            />
            <SubmitButton
                form={form}
                label={t(isFounder ? 'auth.foundSubmit' : 'auth.joinSubmit')}
            />
            <Button
                kind="link"
                compact
                label={t('auth.backToSignIn')}
                onPress={() => goBack('/sign-in')}
            />
        </AuthPage>
    );
}

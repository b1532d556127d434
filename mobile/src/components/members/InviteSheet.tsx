import { addressSchema } from '@nodmark/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { serverUrl } from '../../api/client';
import { membersApi } from '../../api/members.api';
import { organisationApi } from '../../api/organisation.api';
import { useAction } from '../../hooks/useAction';
import { useForm } from '../../hooks/useForm';
import { useMe } from '../../hooks/useMe';
import { useNow } from '../../hooks/useNow';
import { formatTime } from '../../i18n/format';
import { appWindow } from '../../services/appWindow';
import { ask, showToast } from '../../stores/overlays.store';
import { Button } from '../common/Button';
import { CopyButton } from '../common/CopyButton';
import { FieldFrame } from '../common/FieldFrame';
import { FormSheet } from '../common/FormSheet';
import { Row } from '../common/Layout';
import { ErrorNotice } from '../common/Notice';
import { Text } from '../common/Text';
import { TextField } from '../common/TextField';

function InviteCode(): ReactElement {
    const { t } = useTranslation();
    const { inviteCode = '', inviteExpiresAt = '' } = useMe().organisation;
    const hasExpired = Date.parse(inviteExpiresAt) <= useNow();
    const action = useAction();
    const replace = (): void => action.run(organisationApi.replaceInviteCode);

    function askToReplace(): void {
        ask({
            title: t('members.newCode'),
            message: t('members.newCodeMessage'),
            answers: [{ label: t('members.replaceCode'), isDestructive: true, onChoose: replace }],
        });
    }

    return (
        <>
            <FieldFrame
                label={t('members.inviteCode')}
                hint={t('members.codeWorksUntil', { time: formatTime(inviteExpiresAt) })}
                error={hasExpired ? t('members.codeExpired') : undefined}
            >
                <Text variant="serial" selectable muted={hasExpired} style={styles.code}>
                    {inviteCode}
                </Text>
            </FieldFrame>
            <Row wrap gap={8}>
                {!hasExpired && <CopyButton label={t('members.copyCode')} text={inviteCode} />}
                {!hasExpired && (
                    <CopyButton
                        label={t('members.copyLink')}
                        text={`${appWindow.origin || serverUrl()}/sign-up?code=${inviteCode}`}
                    />
                )}
                <Button
                    kind="secondary"
                    compact
                    icon="refresh"
                    label={t('members.newCode')}
                    needsServer
                    isBusy={action.isBusy}
                    onPress={hasExpired ? replace : askToReplace}
                />
            </Row>
            <ErrorNotice {...action} />
        </>
    );
}

export function InviteSheet({ onClose }: { onClose: () => void }): ReactElement {
    const { t } = useTranslation();
    const form = useForm(addressSchema, { email: '' }, async ({ email }, resetTo) => {
        await membersApi.invite(email);
        resetTo({ email: '' });
        showToast(t('members.invited'));
    });
    return (
        <FormSheet
            title={t('members.invite')}
            label={t('members.sendInvitation')}
            form={form}
            onClose={onClose}
        >
            <InviteCode />
            <TextField
                label={t('members.inviteByMail')}
                purpose="email"
                onSubmitEditing={form.submit}
                {...form.bind('email')}
            />
        </FormSheet>
    );
}

const styles = StyleSheet.create({
    code: { fontSize: 28, lineHeight: 36, letterSpacing: 2 },
});

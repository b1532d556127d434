import { recentReminderOf, type ApprovalRequest } from '@nodmark/core';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { requestsApi } from '../../api/requests.api';
import { useAction } from '../../hooks/useAction';
import { useNow } from '../../hooks/useNow';
import { ask, showToast } from '../../stores/overlays.store';
import { Button } from '../common/Button';
import { ErrorNotice } from '../common/Notice';
import { FooterButtons } from '../common/FooterButtons';

export function ApplicantBar({ request }: { request: ApprovalRequest }): ReactElement {
    const { t } = useTranslation();
    const action = useAction();
    const hasReminded = recentReminderOf(request, new Date(useNow()).toISOString()) !== undefined;

    function run(move: 'withdraw' | 'remind'): void {
        action.run(
            () => requestsApi[move](request.id).then(() => showToast(t(`detail.done.${move}`))),
            move,
        );
    }

    function askToWithdraw(): void {
        ask({
            title: t('detail.withdrawTitle'),
            message: t('detail.withdrawMessage'),
            answers: [
                {
                    label: t('detail.confirmWithdraw'),
                    isDestructive: true,
                    onChoose: () => run('withdraw'),
                },
            ],
        });
    }

    if (request.status !== 'in_progress') {
        return (
            <FooterButtons>
                <Button
                    flex={1}
                    icon="create-outline"
                    label={t('detail.resubmit')}
                    onPress={() => router.push(`/form/${request.templateId}?from=${request.id}`)}
                />
            </FooterButtons>
        );
    }
    return (
        <>
            <ErrorNotice {...action} />
            <FooterButtons>
                <Button
                    kind="danger"
                    flex={1}
                    label={t('detail.withdraw')}
                    needsServer
                    isBusy={action.running === 'withdraw'}
                    onPress={askToWithdraw}
                />
                <Button
                    kind="secondary"
                    flex={1}
                    label={t(hasReminded ? 'detail.reminded' : 'detail.remind')}
                    needsServer
                    disabled={hasReminded}
                    isBusy={action.running === 'remind'}
                    onPress={() => run('remind')}
                />
            </FooterButtons>
        </>
    );
}

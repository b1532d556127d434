import { currentStepOf, isPending, type ApprovalRequest } from '@nodmark/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWide } from '../../hooks/useWide';
import { formatNames } from '../../i18n/format';
import { Notice } from '../common/Notice';

/** Where the request stands. On a phone, the timeline that says so is below all of its fields. */
export function WaitingFor({ request }: { request: ApprovalRequest }): ReactElement | null {
    const { t } = useTranslation();
    const isWide = useWide();
    const { name: step, tasks } = currentStepOf(request);
    const names = tasks.filter(isPending).map(({ approverName }) => approverName);
    if (isWide || names.length === 0) return null;
    return (
        <Notice
            tone="quiet"
            icon="time-outline"
            title={t('detail.waitingAt', { step })}
            message={formatNames(names, 3)}
        />
    );
}

import type { ApprovalRequest } from '@nodmark/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../common/Notice';

export function RejectionNotice({ request }: { request: ApprovalRequest }): ReactElement | null {
    const { t } = useTranslation();
    const rejection = request.history.find((entry) => entry.action === 'rejected');
    if (!rejection) return null;
    return (
        <Notice
            tone="bad"
            title={t('detail.rejectedBy', { name: rejection.actorName })}
            message={rejection.comment ?? ''}
        />
    );
}

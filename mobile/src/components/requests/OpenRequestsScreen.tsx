import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { requestsApi } from '../../api/requests.api';
import { useNow } from '../../hooks/useNow';
import { formatWait } from '../../i18n/format';
import { EmptyState } from '../common/EmptyState';
import { Screen } from '../common/Screen';
import { PagedList } from './PagedList';
import { RequestCard } from './RequestCard';

export function OpenRequestsScreen(): ReactElement {
    const { t } = useTranslation();
    const now = useNow();
    return (
        <Screen title={t('nav.openRequests')} backTo="/me" holdsList>
            <PagedList
                resource={requestsApi.open}
                keyOf={(row) => row.id}
                renderRow={({ row, isLocked }) => (
                    <RequestCard
                        requestId={row.id}
                        row={row}
                        byline={`${row.applicantName} · ${row.currentStepName}`}
                        chips={[{ label: formatWait(row.stepStartedAt, now), tone: 'waiting' }]}
                        isLocked={isLocked}
                    />
                )}
                empty={
                    <EmptyState
                        icon="hourglass-outline"
                        title={t('requests.noneOpenTitle')}
                        message={t('requests.noneOpenMessage')}
                    />
                }
            />
        </Screen>
    );
}

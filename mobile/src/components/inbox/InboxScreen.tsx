import { inboxTabSchema, outcomeOfTask, type InboxRow } from '@nodmark/core';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { requestsApi } from '../../api/requests.api';
import { useMe } from '../../hooks/useMe';
import { useNow } from '../../hooks/useNow';
import { describeOutcome } from '../../i18n/describe';
import { formatTime, formatWait } from '../../i18n/format';
import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';
import { Screen } from '../common/Screen';
import { TopTabs } from '../common/TopTabs';
import { PagedList } from '../requests/PagedList';
import { RequestCard } from '../requests/RequestCard';
import type { SteadyRow } from '../requests/useSteadyRows';

const EMPTY_ICONS = {
    pending: 'checkmark-done-outline',
    handled: 'archive-outline',
    cc: 'eye-outline',
} as const;

function InboxCard({ row, isGone, isLocked }: SteadyRow<InboxRow>): ReactElement {
    const { t } = useTranslation();
    const { member } = useMe();
    const now = useNow();
    const { task, requestId, applicantName } = row;
    const card = { requestId, row, isLocked };

    if (task?.state !== 'pending') {
        const outcome = task && outcomeOfTask(task);
        const at = outcome?.at ?? row.finishedAt ?? row.createdAt;
        return (
            <RequestCard
                {...card}
                byline={`${applicantName} · ${formatTime(at)}`}
                note={outcome ? describeOutcome(outcome, member.id) : undefined}
            />
        );
    }

    const { takenBy, stepName, needsSignature, createdAt } = task;
    const holder =
        takenBy &&
        (takenBy.id === member.id
            ? t('inbox.youAreOnIt')
            : t('inbox.isOnIt', { name: takenBy.name }));
    return (
        <RequestCard
            {...card}
            byline={`${applicantName} · ${stepName}`}
            needsSignature={needsSignature}
            chips={[
                isGone
                    ? { label: t('inbox.handled'), tone: 'quiet' }
                    : { label: formatWait(createdAt, now), tone: 'waiting' },
                holder !== null && { label: holder, tone: 'active' },
            ]}
        />
    );
}

export function InboxScreen(): ReactElement {
    const { t } = useTranslation();
    const { counts } = useMe();
    const tab = inboxTabSchema.safeParse(useLocalSearchParams().tab).data ?? 'pending';
    const tabs = inboxTabSchema.options.map((value) => ({
        value,
        label: t(`inbox.${value}`),
        count: value === 'pending' ? counts.toApprove : 0,
    }));
    return (
        <Screen
            title={t('nav.inbox')}
            toolbar={
                <TopTabs
                    tabs={tabs}
                    value={tab}
                    onChange={(chosen) => router.setParams({ tab: chosen })}
                />
            }
            holdsList
        >
            <PagedList
                resource={requestsApi.inbox(tab)}
                keyOf={(row) => row.taskId ?? row.requestId}
                renderRow={(steady) => <InboxCard {...steady} />}
                empty={
                    <EmptyState
                        icon={EMPTY_ICONS[tab]}
                        title={t(`inbox.empty.${tab}`)}
                        message={t(`inbox.emptyHint.${tab}`)}
                    >
                        <Button
                            kind="secondary"
                            icon="add"
                            label={t('requests.start')}
                            onPress={() => router.navigate('/new')}
                        />
                    </EmptyState>
                }
            />
        </Screen>
    );
}

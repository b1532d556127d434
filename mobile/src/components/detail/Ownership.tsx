import {
    currentStepOf,
    isPending,
    isSharedWithOthers,
    type ApprovalRequest,
    type Task,
} from '@nodmark/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { requestsApi } from '../../api/requests.api';
import { useAction } from '../../hooks/useAction';
import { formatTime } from '../../i18n/format';
import { Button } from '../common/Button';
import { Row } from '../common/Layout';
import { ErrorNotice, Notice } from '../common/Notice';

/** Who is on an any-one step and, for its approvers, the ways to take it on or leave it. */
export function Ownership({
    request,
    task,
}: {
    request: ApprovalRequest;
    task: Task | undefined;
}): ReactElement | null {
    const { t } = useTranslation();
    const action = useAction();
    const waiting = currentStepOf(request).tasks.filter(isPending);
    const holder = waiting.find(({ takenAt }) => takenAt);
    const isShared = isSharedWithOthers(request);
    if (!holder && !(task && isShared)) return null;

    const isMine = holder !== undefined && holder === task;
    const whoIsOnIt =
        holder &&
        (isMine ? t('inbox.youAreOnIt') : t('inbox.isOnIt', { name: holder.approverName }));
    const button = (
        move: 'take' | 'release' | 'stepAside',
        label: string,
    ): ReactElement | undefined =>
        task && (
            <Button
                kind="secondary"
                compact
                label={label}
                needsServer
                isBusy={action.running === move}
                onPress={() => action.run(() => requestsApi[move](task.id), move)}
            />
        );

    return (
        <Notice
            tone="active"
            icon={holder ? 'hand-right-outline' : 'people-outline'}
            title={whoIsOnIt ?? t('decision.anyOne', { people: waiting.length })}
            message={
                holder?.takenAt
                    ? t('decision.takenSince', { time: formatTime(holder.takenAt) })
                    : t('decision.nobodyOnIt')
            }
        >
            {task && (
                <Row wrap gap={8}>
                    {isMine
                        ? button('release', t('decision.release'))
                        : button('take', t(holder ? 'decision.takeOver' : 'decision.take'))}
                    {isShared && button('stepAside', t('decision.stepAside'))}
                </Row>
            )}
            <ErrorNotice {...action} />
        </Notice>
    );
}

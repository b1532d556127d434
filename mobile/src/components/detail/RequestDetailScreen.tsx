import { mayResubmit, type ApprovalRequest } from '@nodmark/core';
import { useIsFocused, useLocalSearchParams } from 'expo-router';
import { useEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';
import { isRefusal } from '../../api/client';
import { requestsApi } from '../../api/requests.api';
import { useIsInFront } from '../../hooks/useIsInFront';
import { useMe } from '../../hooks/useMe';
import { useResource, type Reading } from '../../hooks/useResource';
import { useOnline } from '../../stores/connection.store';
import { Beside, Section } from '../common/Layout';
import { NotLoaded, RefreshFailure } from '../common/Loaded';
import { Screen } from '../common/Screen';
import { RequestTimeline } from '../timeline/RequestTimeline';
import { AlreadyHandled } from './AlreadyHandled';
import { ApplicantBar } from './ApplicantBar';
import { DecisionBar } from './DecisionBar';
import { Ownership } from './Ownership';
import { RejectionNotice } from './RejectionNotice';
import { RequestTools } from './RequestTools';
import { RequestValues } from './RequestValues';
import { useDecision } from './useDecision';
import { WaitingFor } from './WaitingFor';

/** Clears the unread dot, again for each thing that happens while the request is being looked at. */
function useMarkRead({ id, history }: ApprovalRequest): void {
    const canMark = [useIsFocused(), useIsInFront(), useOnline()].every(Boolean);
    useEffect(() => {
        // At worst the dot stays until the next look.
        if (canMark) requestsApi.markRead(id).catch(() => undefined);
    }, [id, history.length, canMark]);
}

function RequestDetail({
    request,
    reading,
}: {
    request: ApprovalRequest;
    reading: Reading<unknown>;
}): ReactElement {
    const { t } = useTranslation();
    const { member } = useMe();
    const decision = useDecision(request);
    const { task, overtaken } = decision;
    useMarkRead(request);

    // "Already handled" appears at the top.
    const scroller = useRef<ScrollView>(null);
    useEffect(() => void scroller.current?.scrollTo({ y: 0 }), [overtaken?.id]);

    const isMineAndOpen = request.applicantId === member.id && request.status === 'in_progress';
    const awaitsResubmission = mayResubmit(request, member.id) && !request.resubmittedAs;
    const applicantBar = (isMineAndOpen || awaitsResubmission) && (
        <ApplicantBar request={request} />
    );

    return (
        <Screen
            title={request.templateName}
            backTo="/"
            twoColumns
            scrollRef={scroller}
            footer={
                task ? (
                    <DecisionBar key={task.id} request={request} task={task} decision={decision} />
                ) : (
                    applicantBar
                )
            }
        >
            <RefreshFailure reading={reading} />
            <AlreadyHandled decision={decision} />
            <RejectionNotice request={request} />
            {!task && <WaitingFor request={request} />}
            <Ownership request={request} task={task} />
            <Beside
                main={
                    <Section title={t('form.details')}>
                        <RequestValues request={request} />
                    </Section>
                }
                side={
                    <Section title={t('timeline.title')}>
                        <RequestTimeline request={request} />
                        <RequestTools request={request} />
                    </Section>
                }
            />
            {task && applicantBar}
        </Screen>
    );
}

export function RequestDetailScreen(): ReactElement {
    const { t } = useTranslation();
    const { id } = useLocalSearchParams<{ id: string }>();
    const reading = useResource(requestsApi.one(id));
    if (reading.data && !isRefusal(reading.error))
        return <RequestDetail key={id} request={reading.data} reading={reading} />;
    return (
        <Screen title={t('detail.title')} backTo="/">
            <NotLoaded reading={reading} />
        </Screen>
    );
}

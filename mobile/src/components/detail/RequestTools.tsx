import type { ApprovalRequest, Verification } from '@nodmark/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { requestsApi } from '../../api/requests.api';
import { uploadsApi } from '../../api/uploads.api';
import { useAction } from '../../hooks/useAction';
import { useIsAdmin } from '../../hooks/useMe';
import { usePeople } from '../../hooks/usePeople';
import { Button } from '../common/Button';
import { Row } from '../common/Layout';
import { ErrorNotice } from '../common/Notice';
import { ReassignSheet } from './ReassignSheet';
import { VerificationSheet } from './VerificationSheet';

const TOOL = { kind: 'secondary', compact: true, needsServer: true } as const;

/** What stands under the timeline: Verify, the PDF record, and an admin's change of approvers. */
export function RequestTools({ request }: { request: ApprovalRequest }): ReactElement {
    const { t } = useTranslation();
    const isAdmin = useIsAdmin();
    const people = usePeople().data;
    const action = useAction();
    const [verification, setVerification] = useState<Verification>();
    const [reassignedStep, setReassignedStep] = useState<number>();

    const isOpen = request.status === 'in_progress';
    // An approval that should have a signature counts too, since a lost one is worth finding.
    const isSigned = request.steps.some(({ tasks, needsSignature }) =>
        tasks.some(
            (task) => task.signature !== null || (needsSignature && task.state === 'approved'),
        ),
    );

    return (
        <>
            <Row wrap gap={8}>
                {isSigned && (
                    <Button
                        {...TOOL}
                        icon="shield-checkmark-outline"
                        label={t('verify.action')}
                        isBusy={action.running === 'verify'}
                        onPress={() =>
                            action.run(
                                () => requestsApi.verify(request.id).then(setVerification),
                                'verify',
                            )
                        }
                    />
                )}
                {!isOpen && (
                    <Button
                        {...TOOL}
                        icon="download-outline"
                        label={t('detail.record')}
                        isBusy={action.running === 'record'}
                        onPress={() =>
                            action.run(() => uploadsApi.downloadRecord(request), 'record')
                        }
                    />
                )}
                {isOpen && isAdmin && (
                    <Button
                        {...TOOL}
                        icon="swap-horizontal"
                        label={t('reassign.title')}
                        onPress={() => setReassignedStep(request.currentStepIndex)}
                    />
                )}
            </Row>
            <ErrorNotice {...action} />
            {verification && (
                <VerificationSheet
                    verification={verification}
                    onClose={() => setVerification(undefined)}
                />
            )}
            {isOpen && people && reassignedStep === request.currentStepIndex && (
                <ReassignSheet
                    request={request}
                    people={people}
                    onClose={() => setReassignedStep(undefined)}
                />
            )}
        </>
    );
}

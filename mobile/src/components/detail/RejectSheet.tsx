import { check, isSharedWithOthers, rejectionSchema } from '@nodmark/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { requestsApi } from '../../api/requests.api';
import { useAction } from '../../hooks/useAction';
import { messagesOf } from '../../i18n/describe';
import { Button } from '../common/Button';
import { ErrorNotice, Notice } from '../common/Notice';
import { Sheet } from '../common/Sheet';
import { TextField } from '../common/TextField';
import type { DecisionProps } from './DecisionBar';

export function RejectSheet({
    request,
    task,
    decision,
    onClose,
}: DecisionProps & { onClose: () => void }): ReactElement {
    const { t } = useTranslation();
    const action = useAction();
    const [hasTried, setTried] = useState(false);
    const checked = check(rejectionSchema, { comment: decision.comment });
    const isShared = isSharedWithOthers(request);

    function reject(): void {
        setTried(true);
        if (checked.ok) action.run(() => decision.reject(task), 'reject');
    }

    const footer = (
        <>
            <ErrorNotice {...action} />
            <Button
                kind="danger"
                label={t('decision.confirmReject')}
                needsServer
                isBusy={action.running === 'reject'}
                onPress={reject}
            />
            {isShared && (
                <Button
                    kind="secondary"
                    label={t('decision.stepAside')}
                    needsServer
                    isBusy={action.running === 'stepAside'}
                    onPress={() => action.run(() => requestsApi.stepAside(task.id), 'stepAside')}
                />
            )}
        </>
    );
    return (
        <Sheet title={t('decision.rejectTitle')} onClose={onClose} footer={footer}>
            <Notice
                tone="waiting"
                title={t('decision.rejectEndsIt')}
                message={isShared ? t('decision.rejectAlternative') : undefined}
            />
            <TextField
                label={t('decision.reason')}
                hint={t('decision.reasonHint', { name: request.applicantName })}
                required
                multiline
                autoFocus={decision.comment === ''}
                value={decision.comment}
                onChange={(comment) => {
                    decision.setComment(comment);
                    action.clear();
                }}
                error={hasTried && !checked.ok ? messagesOf(checked.problems).comment : undefined}
            />
        </Sheet>
    );
}

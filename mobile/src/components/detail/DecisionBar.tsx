import {
    approvalSchema,
    check,
    currentStepOf,
    type ApprovalRequest,
    type Task,
} from '@nodmark/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { sizes } from '../../constants/theme';
import { useAction } from '../../hooks/useAction';
import { useUnsavedGuard } from '../../hooks/useUnsavedGuard';
import { useWide } from '../../hooks/useWide';
import { messagesOf } from '../../i18n/describe';
import { Button } from '../common/Button';
import { FieldMessage } from '../common/FieldFrame';
import { Column, layout } from '../common/Layout';
import { ErrorNotice } from '../common/Notice';
import { FooterButtons } from '../common/FooterButtons';
import { TextBox } from '../common/TextField';
import { SignaturePad } from '../signature/SignaturePad';
import { RejectSheet } from './RejectSheet';
import type { Decision } from './useDecision';

export interface DecisionProps {
    request: ApprovalRequest;
    task: Task;
    decision: Decision;
}

export function DecisionBar(props: DecisionProps): ReactElement {
    const { request, task, decision } = props;
    const { t } = useTranslation();
    const isWide = useWide();
    const action = useAction();
    const [opened, setOpened] = useState<'pad' | 'rejection' | null>(null);
    const { needsSignature } = currentStepOf(request);
    const checked = check(approvalSchema, { comment: decision.comment });
    const error = checked.ok ? undefined : messagesOf(checked.problems).comment;
    useUnsavedGuard(decision.comment !== '' || opened === 'pad');

    const approve = (): void =>
        needsSignature ? setOpened('pad') : action.run(() => decision.approve(task));

    return (
        <>
            <ErrorNotice error={action.error} retry={approve} />
            <Column gap={10} style={isWide && layout.row}>
                <Column fill={isWide} gap={4}>
                    <TextBox
                        label={t('decision.comment')}
                        placeholder={t('decision.commentPrompt')}
                        multiline
                        value={decision.comment}
                        onChange={decision.setComment}
                        error={error}
                        style={[styles.comment, decision.comment !== '' && styles.written]}
                    />
                    <FieldMessage error={error} />
                </Column>
                <FooterButtons>
                    <Button
                        kind="danger"
                        flex={1}
                        label={t('decision.reject')}
                        needsServer
                        disabled={action.isBusy}
                        onPress={() => setOpened('rejection')}
                    />
                    <Button
                        kind="approve"
                        flex={2}
                        icon={needsSignature ? 'create-outline' : 'checkmark'}
                        label={t('decision.approve')}
                        needsServer
                        disabled={!checked.ok}
                        isBusy={action.isBusy}
                        onPress={approve}
                    />
                </FooterButtons>
            </Column>
            {opened === 'rejection' && <RejectSheet {...props} onClose={() => setOpened(null)} />}
            {opened === 'pad' && (
                <SignaturePad
                    request={request}
                    onSign={(signing) => decision.approve(task, signing)}
                    onClose={() => setOpened(null)}
                />
            )}
        </>
    );
}

const styles = StyleSheet.create({
    comment: { height: sizes.control, minHeight: sizes.control },
    written: { height: 70 },
});

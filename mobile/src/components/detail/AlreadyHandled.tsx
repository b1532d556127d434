import { outcomeOfTask } from '@nodmark/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { describeOutcome } from '../../i18n/describe';
import { formatTime } from '../../i18n/format';
import { CopyButton } from '../common/CopyButton';
import { Card } from '../common/Layout';
import { Notice } from '../common/Notice';
import { Text } from '../common/Text';
import type { Decision } from './useDecision';

export function AlreadyHandled({
    decision: { overtaken, comment },
}: {
    decision: Decision;
}): ReactElement | null {
    const { t } = useTranslation();
    const outcome = overtaken && outcomeOfTask(overtaken);
    if (!outcome) return null;
    return (
        <Notice
            tone="waiting"
            icon="checkmark-done-outline"
            title={t('refusals.already_handled')}
            message={`${describeOutcome(outcome, overtaken.approverId)} · ${formatTime(outcome.at)}`}
        >
            {comment !== '' && (
                <Card gap={8}>
                    <Text variant="caption" muted>
                        {t('decision.unsentComment')}
                    </Text>
                    <Text variant="small" selectable>
                        {comment}
                    </Text>
                    <CopyButton label={t('decision.copyComment')} text={comment} />
                </Card>
            )}
        </Notice>
    );
}

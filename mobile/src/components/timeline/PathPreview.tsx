import type { Circumstances, Field, PathStep } from '@nodmark/core';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors } from '../../constants/theme';
import { usePeople } from '../../hooks/usePeople';
import { describeCondition } from '../../i18n/describe';
import { formatNames } from '../../i18n/format';
import { Avatar } from '../common/Badges';
import { Card, Row } from '../common/Layout';
import { Text } from '../common/Text';
import { factsOf, reachOf } from './stepFacts';
import { StepNode } from './StepNode';

interface StepProps {
    step: PathStep;
    fields: Field[];
    /** Missing until the organisation's people are known. */
    given: Circumstances | undefined;
    isLast: boolean;
}

/** A step that has not started, with the people whom it would reach today. */
export function StepAhead({ step, fields, given, isLast }: StepProps): ReactElement {
    const { t } = useTranslation();
    const reach = given && reachOf(step, given);
    return (
        <StepNode
            state="ahead"
            title={step.name || t('workflow.unnamed')}
            facts={factsOf(step, reach?.names.length ?? 0)}
            condition={step.rule && describeCondition(step.rule, fields)}
            isLast={isLast}
        >
            {reach && (
                <Row gap={10}>
                    <Row gap={0}>
                        {reach.names.slice(0, 3).map((name, index) => (
                            <View key={index} style={styles.face}>
                                <Avatar name={name} size={28} tone="quiet" />
                            </View>
                        ))}
                    </Row>
                    <Text variant="small">{formatNames(reach.names)}</Text>
                </Row>
            )}
            {reach?.fallsToAdmins && (
                <Text variant="caption" muted>
                    {t(
                        step.approverKind === 'manager'
                            ? 'timeline.noManager'
                            : 'timeline.willFall',
                    )}
                </Text>
            )}
            {step.independent && (
                <Text variant="caption" muted>
                    {t('timeline.independentHint')}
                </Text>
            )}
        </StepNode>
    );
}

interface Props {
    path: PathStep[];
    fields: Field[];
    applicantId: string;
}

function Path({ path, fields, applicantId }: Props): ReactElement {
    const { t } = useTranslation();
    const directory = usePeople().data?.directory;
    const given = directory && { directory, applicantId, earlierApproverIds: [] };
    return (
        <Card role="list" aria-label={t('timeline.path')} gap={0}>
            {path.map((step, index) => (
                <StepAhead
                    key={index}
                    step={step}
                    fields={fields}
                    given={given}
                    isLast={index === path.length - 1}
                />
            ))}
        </Card>
    );
}

/** A form builds its path anew at each keystroke, and it seldom comes out different. */
export const PathPreview = memo(
    Path,
    (before, now) =>
        before.fields === now.fields &&
        before.applicantId === now.applicantId &&
        JSON.stringify(before.path) === JSON.stringify(now.path),
);

const styles = StyleSheet.create({
    face: { marginRight: -6, borderWidth: 2, borderRadius: 16, borderColor: colors.card },
});

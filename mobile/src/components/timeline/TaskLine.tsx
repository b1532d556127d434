import { outcomeOfTask, type Signature, type Task } from '@nodmark/core';
import { t } from 'i18next';
import type { ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { uploadsApi } from '../../api/uploads.api';
import { colors, radii, tones, type Tone } from '../../constants/theme';
import { useResource } from '../../hooks/useResource';
import { formatTime } from '../../i18n/format';
import { Avatar } from '../common/Badges';
import { Column, layout, Row } from '../common/Layout';
import { Text } from '../common/Text';

function standingOf(task: Task): { text: string; tone: Tone } {
    const outcome = outcomeOfTask(task);
    if (task.takenAt)
        return {
            text: t('timeline.onItSince', { time: formatTime(task.takenAt) }),
            tone: 'active',
        };
    if (!outcome) return { text: t('timeline.waiting'), tone: 'waiting' };
    if (task.skipReason)
        return {
            text: t(`timeline.skipped.${task.skipReason}`, { name: outcome.by.name }),
            tone: 'quiet',
        };

    const decision = task.state === 'approved' ? 'approved' : 'rejected';
    return {
        text: t(`timeline.${decision}`, { time: formatTime(outcome.at) }),
        tone: decision === 'approved' ? 'good' : 'bad',
    };
}

function SignatureBlock({ signature, name }: { signature: Signature; name: string }): ReactElement {
    const { data: uri, error } = useResource(uploadsApi.signatureImage(signature.uploadId));
    return (
        <Column gap={2}>
            <View style={styles.ruled}>
                {uri ? (
                    <Image
                        accessibilityLabel={t('signature.of', { name })}
                        source={{ uri }}
                        resizeMode="contain"
                        style={layout.fill}
                    />
                ) : null}
                {!uri && error ? (
                    <Text variant="caption" muted>
                        {t('common.notLoaded')}
                    </Text>
                ) : null}
            </View>
            <Text variant="caption">{signature.statement}</Text>
            <Text variant="caption" muted>
                {t(`signature.method.${signature.method}`)}
            </Text>
        </Column>
    );
}

export function TaskLine({ task, applicantId }: { task: Task; applicantId: string }): ReactElement {
    const { text, tone } = standingOf(task);
    const remarks = [
        task.approverId === applicantId && t('timeline.ownRequest'),
        task.inPlaceOf && t('timeline.inPlaceOf', { name: task.inPlaceOf.name }),
        task.origin === 'asked_again' && t('timeline.askedAgain'),
    ].filter(Boolean);

    return (
        <Column gap={8}>
            <Row top gap={10}>
                <Avatar name={task.approverName} tone={tone} />
                <Column fill gap={0}>
                    <Text variant="label">{task.approverName}</Text>
                    <Text variant="caption" color={tones[tone].color}>
                        {text}
                    </Text>
                    {remarks.length > 0 && (
                        <Text variant="caption" muted>
                            {remarks.join(' · ')}
                        </Text>
                    )}
                </Column>
            </Row>
            {task.comment ? (
                <View style={styles.comment}>
                    <Text variant="small" selectable>
                        {task.comment}
                    </Text>
                </View>
            ) : null}
            {task.signature && (
                <SignatureBlock signature={task.signature} name={task.approverName} />
            )}
        </Column>
    );
}

const styles = StyleSheet.create({
    comment: { padding: 10, borderRadius: radii.input, backgroundColor: colors.page },
    ruled: {
        height: 72,
        maxWidth: 260,
        marginBottom: 4,
        borderBottomWidth: 1,
        borderColor: colors.inputBorder,
        backgroundColor: colors.card,
    },
});

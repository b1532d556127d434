import type { KeyValue, RequestRow } from '@nodmark/core';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { glyphOf } from '../../constants/templateIcons';
import { colors } from '../../constants/theme';
import { formatTime, formatValue } from '../../i18n/format';
import { Chip, STATUS_TONES, type ChipContent } from '../common/Badges';
import { Icon, IconTile } from '../common/Icon';
import { Column, layout, Row } from '../common/Layout';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';

export function summaryOf(keyValues: KeyValue[]): string {
    const inWords = ({ label, kind, value }: KeyValue): string =>
        kind === 'number' || kind === 'date'
            ? `${label} ${formatValue(kind, value)}`
            : formatValue(kind, value);
    // A copy field would say the same twice.
    return [...new Set(keyValues.map(inWords))].join(' · ');
}

interface Props {
    requestId: string;
    row: Omit<RequestRow, 'id'>;
    byline: string;
    /** The request's status unless given. */
    chips?: (ChipContent | false)[];
    note?: string;
    needsSignature?: boolean;
    isLocked?: boolean;
}

export function RequestCard({
    requestId,
    row,
    byline,
    chips,
    note,
    needsSignature,
    isLocked,
}: Props): ReactElement {
    const { t } = useTranslation();
    const shownChips = chips?.filter((chip) => chip !== false) ?? [
        { label: t(`status.${row.status}`), tone: STATUS_TONES[row.status] },
    ];
    const summary = summaryOf(row.keyValues);
    const spoken = [
        row.unread && t('requests.unread'),
        row.templateName,
        byline,
        summary,
        ...shownChips.map((chip) => chip.label),
        note,
        needsSignature && t('inbox.toSign'),
        row.serialNo,
    ];

    return (
        <Touchable
            label={spoken.filter(Boolean).join(', ')}
            disabled={isLocked}
            onPress={() => router.push(`/request/${requestId}`)}
            style={[layout.card, styles.card]}
        >
            <Row>
                <IconTile name={glyphOf(row.templateIcon)} />
                <Column fill gap={0}>
                    <Text variant="strong">{row.templateName}</Text>
                    <Text variant="caption" muted>
                        {byline}
                    </Text>
                </Column>
                {needsSignature && <Icon name="create-outline" />}
                {row.unread && <View style={styles.unread} />}
            </Row>
            {summary !== '' && (
                <Text variant="small" numberOfLines={2}>
                    {summary}
                </Text>
            )}
            <Row wrap gap={8}>
                {shownChips.map((chip) => (
                    <Chip key={chip.label} {...chip} />
                ))}
                {note !== undefined && (
                    <Text variant="caption" muted>
                        {note}
                    </Text>
                )}
                <Text variant="serial" muted style={styles.serial}>
                    {row.serialNo}
                </Text>
            </Row>
        </Touchable>
    );
}

export function MyRequestCard({
    row,
    isLocked,
}: {
    row: RequestRow;
    isLocked?: boolean;
}): ReactElement {
    const step = row.status === 'in_progress' ? ` · ${row.currentStepName}` : '';
    return (
        <RequestCard
            requestId={row.id}
            row={row}
            byline={formatTime(row.createdAt) + step}
            isLocked={isLocked}
        />
    );
}

const styles = StyleSheet.create({
    card: { gap: 10 },
    unread: { width: 10, height: 10, borderRadius: 5, backgroundColor: colors.action },
    serial: { marginLeft: 'auto' },
});

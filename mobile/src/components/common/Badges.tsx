import type { RequestStatus } from '@nodmark/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, tones, type Tone } from '../../constants/theme';
import { formatCount } from '../../i18n/format';
import { layout } from './Layout';
import { Text } from './Text';

export interface ChipContent {
    label: string;
    tone: Tone;
}

export const STATUS_TONES: Record<RequestStatus, Tone> = {
    in_progress: 'active',
    approved: 'good',
    rejected: 'bad',
    withdrawn: 'quiet',
};

export function Chip({ label, tone }: ChipContent): ReactElement {
    return (
        <View style={[styles.chip, { backgroundColor: tones[tone].tint }]}>
            <Text variant="chip" color={tones[tone].color}>
                {label}
            </Text>
        </View>
    );
}

export function StatusChip({ status }: { status: RequestStatus }): ReactElement {
    const { t } = useTranslation();
    return <Chip label={t(`status.${status}`)} tone={STATUS_TONES[status]} />;
}

export function CountBadge({ count }: { count: number }): ReactElement | null {
    if (count === 0) return null;
    return (
        <View style={[layout.centered, styles.count]}>
            <Text variant="chip" color={colors.onNavy} numberOfLines={1}>
                {formatCount(count)}
            </Text>
        </View>
    );
}

function initialsOf(name: string): string {
    const [first = '', ...rest] = name.split(/\s+/).flatMap((word) => /\p{L}/u.exec(word) ?? []);
    return (first + (rest.at(-1) ?? '')).toUpperCase();
}

export function Avatar({
    name,
    size = 32,
    tone = 'active',
}: {
    name: string;
    size?: number;
    tone?: Tone;
}): ReactElement {
    const circle = {
        width: size,
        height: size,
        borderRadius: size,
        backgroundColor: tones[tone].tint,
    };
    return (
        <View aria-hidden style={[layout.centered, circle]}>
            <Text
                variant="chip"
                color={tones[tone].color}
                allowFontScaling={false}
                style={{ fontSize: size * 0.38, lineHeight: size * 0.5 }}
            >
                {initialsOf(name)}
            </Text>
        </View>
    );
}

const styles = StyleSheet.create({
    chip: { maxWidth: '100%', paddingHorizontal: 10, paddingVertical: 4, borderRadius: 12 },
    count: {
        minWidth: 20,
        minHeight: 20,
        paddingHorizontal: 6,
        borderRadius: 10,
        backgroundColor: colors.reject,
    },
});

import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { colors, radii, shadows } from '../../constants/theme';
import { useWide } from '../../hooks/useWide';
import { Text } from './Text';

interface Props extends ViewProps {
    gap?: number;
    /** Takes the room that its siblings leave. */
    fill?: boolean;
}

export function Column({ gap = 12, fill, style, ...props }: Props): ReactElement {
    return <View {...props} style={[{ gap }, fill && layout.fill, style]} />;
}

export function Row({
    wrap,
    top,
    style,
    ...props
}: Props & { wrap?: boolean; top?: boolean }): ReactElement {
    return (
        <Column {...props} style={[layout.row, wrap && layout.wrap, top && layout.top, style]} />
    );
}

export function Card({ style, ...props }: Props): ReactElement {
    return <Column {...props} style={[layout.card, style]} />;
}

export function Section({ title, children }: { title: string; children: ReactNode }): ReactElement {
    return (
        <Column gap={10}>
            <Text variant="section" level={2} muted>
                {title}
            </Text>
            {children}
        </Column>
    );
}

/** Side by side on a computer, and one above the other on a phone. */
export function Beside({ main, side }: { main: ReactNode; side: ReactNode }): ReactElement {
    const isWide = useWide();
    return (
        <Column gap={20} style={isWide && [layout.row, layout.top]}>
            <Column gap={20} fill={isWide}>
                {main}
            </Column>
            <Column gap={20} fill={isWide}>
                {side}
            </Column>
        </Column>
    );
}

export const layout = StyleSheet.create({
    fill: { flex: 1 },
    row: { flexDirection: 'row', alignItems: 'center' },
    wrap: { flexWrap: 'wrap' },
    top: { alignItems: 'flex-start' },
    centered: { alignItems: 'center', justifyContent: 'center' },
    card: {
        padding: 16,
        borderRadius: radii.card,
        backgroundColor: colors.card,
        boxShadow: shadows.card,
    },
});

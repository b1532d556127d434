import type { ReactElement } from 'react';
import { Text as NativeText, StyleSheet, type TextProps } from 'react-native';
import { colors, typography } from '../../constants/theme';

interface Props extends TextProps {
    variant?: keyof typeof typography;
    color?: string;
    muted?: boolean;
    centered?: boolean;
    /** Makes it a heading for screen readers. */
    level?: 1 | 2 | 3;
}

export function Text({
    variant = 'body',
    color,
    muted,
    centered,
    level,
    style,
    ...props
}: Props): ReactElement {
    return (
        <NativeText
            {...(level && { role: 'heading', 'aria-level': level })}
            {...props}
            style={[
                styles[variant],
                styles.text,
                muted && styles.muted,
                centered && styles.centered,
                color !== undefined && { color },
                style,
            ]}
        />
    );
}

const styles = StyleSheet.create({
    ...typography,
    text: { color: colors.text, flexShrink: 1, maxWidth: '100%', minWidth: 0 },
    muted: { color: colors.muted },
    centered: { textAlign: 'center' },
});

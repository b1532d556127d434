import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { colors, radii, sizes } from '../../constants/theme';
import { useOnline } from '../../stores/connection.store';
import { Icon, type IconName } from './Icon';
import { layout } from './Layout';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

const KINDS = {
    primary: { color: colors.onNavy, backgroundColor: colors.action, borderColor: colors.action },
    approve: { color: colors.onNavy, backgroundColor: colors.approve, borderColor: colors.approve },
    secondary: {
        color: colors.action,
        backgroundColor: colors.card,
        borderColor: colors.inputBorder,
    },
    danger: { color: colors.reject, backgroundColor: colors.card, borderColor: colors.reject },
    add: {
        color: colors.action,
        backgroundColor: colors.selected,
        borderColor: colors.action,
        borderStyle: 'dashed',
    },
    link: { color: colors.action, borderColor: 'transparent', paddingHorizontal: 4 },
} as const;

interface Props extends TouchableProps {
    kind?: keyof typeof KINDS;
    icon?: IconName;
    compact?: boolean;
    isBusy?: boolean;
    /** Disables it while the server is out of reach. */
    needsServer?: boolean;
    /** Its share of a row's width. */
    flex?: number;
}

export function Button({
    kind = 'primary',
    icon,
    compact,
    isBusy,
    needsServer,
    flex,
    disabled,
    style,
    ...props
}: Props): ReactElement {
    const isOnline = useOnline();
    const { color, ...box } = KINDS[kind];
    return (
        <Touchable
            {...props}
            aria-busy={isBusy}
            disabled={(needsServer === true && !isOnline) || disabled}
            style={[
                layout.centered,
                styles.button,
                compact && styles.compact,
                box,
                { flex },
                style,
            ]}
        >
            {isBusy ? (
                <ActivityIndicator aria-hidden color={color} />
            ) : (
                icon && <Icon name={icon} size={compact ? 18 : 20} color={color} />
            )}
            <Text variant={compact ? 'label' : 'strong'} color={color} centered>
                {props.label}
            </Text>
        </Touchable>
    );
}

export function IconButton({
    icon,
    color,
    style,
    ...props
}: TouchableProps & { icon: IconName; color?: string }): ReactElement {
    return (
        <Touchable {...props} style={[layout.centered, styles.iconButton, style]}>
            <Icon name={icon} size={22} color={color} />
        </Touchable>
    );
}

const styles = StyleSheet.create({
    button: {
        flexDirection: 'row',
        gap: 6,
        minHeight: sizes.control,
        maxWidth: '100%',
        paddingHorizontal: 12,
        paddingVertical: 4,
        borderWidth: 1,
        borderRadius: radii.button,
    },
    compact: { minHeight: sizes.target, minWidth: sizes.target, borderRadius: radii.input },
    iconButton: { width: sizes.target, height: sizes.target, borderRadius: radii.input },
});

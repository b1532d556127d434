import type { KeyboardEvent, ReactElement, ReactNode } from 'react';
import {
    Pressable,
    StyleSheet,
    type PressableProps,
    type StyleProp,
    type ViewStyle,
} from 'react-native';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'children' | 'onPress'> {
    /** What a screen reader says. */
    label: string;
    onPress: () => void;
    style?: StyleProp<ViewStyle>;
    children?: ReactNode;
}

/** Everything that can be pressed is made of this. */
export function Touchable({
    label,
    role = 'button',
    onPress,
    style,
    ...props
}: TouchableProps): ReactElement {
    // In a browser, Pressable answers Space for buttons alone.
    const keyboard = role !== 'button' && {
        onKeyDown(event: KeyboardEvent) {
            if (event.key !== ' ' || props.disabled) return;
            event.preventDefault();
            onPress();
        },
    };
    return (
        <Pressable
            {...props}
            {...keyboard}
            role={role}
            aria-label={label}
            onPress={() => onPress()}
            style={({ pressed, hovered }) => [
                style,
                hovered && styles.hovered,
                pressed && styles.pressed,
                props.disabled && styles.disabled,
            ]}
        />
    );
}

const styles = StyleSheet.create({
    hovered: { filter: 'brightness(0.96)' },
    pressed: { opacity: 0.7 },
    disabled: { opacity: 0.45 },
});

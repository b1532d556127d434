import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, tones, type Tone } from '../../constants/theme';

export type IconName = keyof typeof Ionicons.glyphMap;

interface Props {
    name: IconName;
    size?: number;
}

/** Decoration only: the control around it has the label. */
export function Icon({
    name,
    size = 20,
    color = colors.muted,
}: Props & { color?: string }): ReactElement {
    return <Ionicons aria-hidden name={name} size={size} color={color} />;
}

export function IconTile({
    name,
    size = 44,
    tone = 'active',
}: Props & { tone?: Tone }): ReactElement {
    const { color, tint } = tones[tone];
    return (
        <View
            style={[
                styles.tile,
                { width: size, height: size, borderRadius: size / 4, backgroundColor: tint },
            ]}
        >
            <Icon name={name} size={size / 2} color={color} />
        </View>
    );
}

const styles = StyleSheet.create({
    tile: { alignItems: 'center', justifyContent: 'center' },
});

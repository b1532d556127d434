import scriptFont from '@expo-google-fonts/caveat/500Medium/Caveat_500Medium.ttf';
import { loadAsync, useFonts } from 'expo-font';
import type { ReactElement, Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { fonts } from '../../constants/theme';
import { Text } from '../common/Text';
import type { Size } from './strokes';

const FONT = { [fonts.script]: scriptFont };
const LARGEST = 72;

export const scriptFontLoaded = (): Promise<void> => loadAsync(FONT);

/** The largest size at which the name fits the pad, on several lines if it must. */
function fontSizeFor(name: string, pad: Size): number {
    const ems = Array.from(name).reduce(
        (sum, letter) => sum + (/[\u2e80-\uffef]/.test(letter) ? 1 : 0.45),
        1,
    );
    const onOneLine = Math.min(pad.width / ems, pad.height / 1.6);
    return Math.min(
        LARGEST,
        Math.max(onOneLine, Math.min(40, Math.sqrt((pad.width * pad.height) / (3 * ems)))),
    );
}

export function TypedName({
    name,
    pad,
    ref,
}: {
    name: string;
    pad: Size;
    ref: Ref<View>;
}): ReactElement {
    const [hasFont] = useFonts(FONT);
    const fontSize = fontSizeFor(name, pad);
    return (
        <View ref={ref} collapsable={false} style={styles.frame}>
            <Text
                centered
                allowFontScaling={false}
                style={[hasFont && styles.script, { fontSize, lineHeight: fontSize * 1.3 }]}
            >
                {name}
            </Text>
        </View>
    );
}

const styles = StyleSheet.create({
    frame: { maxWidth: '100%' },
    // A script's letters lean out of their boxes.
    script: { fontFamily: fonts.script, paddingHorizontal: 12 },
});

import { useIsFocused } from 'expo-router';
import { useEffect, useLayoutEffect, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
    Keyboard,
    KeyboardAvoidingView,
    Modal,
    Platform,
    Pressable,
    StyleSheet,
} from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider, SafeAreaView } from 'react-native-safe-area-context';
import { colors, radii, sizes } from '../../constants/theme';
import { useWide } from '../../hooks/useWide';
import { IconButton } from './Button';
import { Column, layout, Row } from './Layout';
import { Scroller } from './Scroller';
import { Text } from './Text';

interface LayerProps {
    title: string;
    onClose: () => void;
    children: ReactNode;
}

/** Covers the whole app while its screen is in front. Escape and Android's Back close it. */
export function Layer({ title, onClose, children }: LayerProps): ReactElement | null {
    const isFocused = useIsFocused();
    // KeyboardAvoidingView makes no room for a keyboard that was open before it.
    useLayoutEffect(() => {
        if (Keyboard.isVisible()) Keyboard.dismiss();
    }, []);

    // iOS refuses a modal while another is still going, as when one sheet leads to the next.
    const [isClear, setClear] = useState(Platform.OS !== 'ios');
    useEffect(() => {
        const timer = setTimeout(() => setClear(true), 80);
        return () => clearTimeout(timer);
    }, []);

    // A tapped push opens a screen on top. iOS would leave the modal over it, and Android lose it.
    if (!isFocused || !isClear) return null;
    return (
        <Modal
            transparent
            statusBarTranslucent
            navigationBarTranslucent
            supportedOrientations={['portrait', 'landscape']}
            aria-label={title}
            onRequestClose={onClose}
        >
            {/* A modal is a window of its own on a phone, so it needs its own roots. */}
            <GestureHandlerRootView>
                <SafeAreaProvider>
                    <KeyboardAvoidingView behavior="padding" style={layout.fill}>
                        {children}
                    </KeyboardAvoidingView>
                </SafeAreaProvider>
            </GestureHandlerRootView>
        </Modal>
    );
}

interface Props extends LayerProps {
    footer?: ReactNode;
    /** For a form, which needs more room than a question does. */
    roomy?: boolean;
}

/** A bottom sheet on a phone, and a dialog on a computer. */
export function Sheet({ title, onClose, footer, roomy, children }: Props): ReactElement {
    const { t } = useTranslation();
    const isWide = useWide();
    const maxWidth = isWide && !roomy ? sizes.dialog : sizes.sheet;
    return (
        <Layer title={title} onClose={onClose}>
            <SafeAreaView
                edges={['top']}
                style={[styles.scrim, isWide && (roomy ? styles.hung : styles.centred)]}
            >
                <SafeAreaView
                    edges={isWide ? [] : ['bottom']}
                    style={[styles.sheet, isWide && styles.dialog, { maxWidth }]}
                >
                    <Row style={styles.head}>
                        <Text variant="heading" level={2} style={layout.fill}>
                            {title}
                        </Text>
                        <IconButton icon="close" label={t('common.close')} onPress={onClose} />
                    </Row>
                    <Scroller>
                        <Column gap={16} style={styles.body}>
                            {children}
                        </Column>
                    </Scroller>
                    {footer ? (
                        <Column gap={10} style={styles.foot}>
                            {footer}
                        </Column>
                    ) : null}
                </SafeAreaView>
                <Pressable
                    aria-hidden
                    tabIndex={-1}
                    onPress={onClose}
                    style={StyleSheet.absoluteFill}
                />
            </SafeAreaView>
        </Layer>
    );
}

const styles = StyleSheet.create({
    scrim: {
        flex: 1,
        alignItems: 'center',
        justifyContent: 'flex-end',
        paddingTop: 24,
        backgroundColor: colors.scrim,
    },
    centred: { justifyContent: 'center', paddingBottom: 24 },
    // A centred form would move under the pointer whenever its height changed.
    hung: { justifyContent: 'flex-start', paddingTop: 48, paddingBottom: 48 },
    sheet: {
        zIndex: 1,
        flexShrink: 1,
        width: '100%',
        borderTopLeftRadius: radii.sheet,
        borderTopRightRadius: radii.sheet,
        backgroundColor: colors.card,
    },
    dialog: {
        borderRadius: radii.card,
        borderTopLeftRadius: radii.card,
        borderTopRightRadius: radii.card,
    },
    head: { padding: 8, paddingLeft: 20 },
    body: { paddingHorizontal: 20, paddingTop: 4, paddingBottom: 20 },
    foot: {
        paddingHorizontal: 20,
        paddingVertical: 12,
        borderTopWidth: 1,
        borderColor: colors.rule,
    },
});

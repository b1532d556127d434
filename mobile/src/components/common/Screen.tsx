import { router, useIsFocused, type Href } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactElement, type ReactNode, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import {
    KeyboardAvoidingView,
    Platform,
    StyleSheet,
    View,
    type ScrollView,
    type ViewStyle,
} from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { colors, sizes } from '../../constants/theme';
import { useWide } from '../../hooks/useWide';
import { appWindow } from '../../services/appWindow';
import { IconButton } from './Button';
import { Column, layout, Row } from './Layout';
import { OfflineBanner } from './Notice';
import { Scroller } from './Scroller';
import { Text } from './Text';

export function usePageTitle(title: string): void {
    const { language } = useTranslation().i18n;
    const isFocused = useIsFocused();
    useEffect(() => {
        if (isFocused) appWindow.setTitle(title, language);
    }, [isFocused, title, language]);
}

export function goBack(fallback: Href): void {
    if (router.canGoBack()) router.back();
    else router.replace(fallback);
}

export const centredAt = (maxWidth: number): ViewStyle => ({
    width: '100%',
    maxWidth,
    alignSelf: 'center',
});

interface Props {
    title: string;
    /** Where Back leads when the screen was opened directly. A tab has none. */
    backTo?: Href;
    /** In place of the title bar. */
    header?: ReactNode;
    /** Stays put between the header and the content. */
    toolbar?: ReactNode;
    footer?: ReactNode;
    twoColumns?: boolean;
    /** For a list, which scrolls by itself. */
    holdsList?: boolean;
    scrollRef?: Ref<ScrollView>;
    children: ReactNode;
}

export function Screen({
    title,
    backTo,
    header,
    toolbar,
    footer,
    twoColumns,
    holdsList,
    scrollRef,
    children,
}: Props): ReactElement {
    const { t } = useTranslation();
    const isWide = useWide();
    const isFocused = useIsFocused();
    usePageTitle(title);

    const width = centredAt(twoColumns && isWide ? sizes.twoColumns : sizes.column);
    const isNavy = !isWide || header !== undefined;
    const color = isNavy ? colors.onNavy : colors.text;

    return (
        <KeyboardAvoidingView
            role="main"
            behavior="padding"
            style={[styles.page, !isFocused && styles.behind]}
        >
            {isFocused && <StatusBar style={isNavy ? 'light' : 'dark'} />}
            <SafeAreaView
                edges={['top', 'left', 'right']}
                style={isNavy ? styles.navy : styles.white}
            >
                {header ?? (
                    <Row
                        gap={4}
                        style={[width, styles.titleBar, backTo !== undefined && styles.withBack]}
                    >
                        {backTo !== undefined && (
                            <IconButton
                                icon="arrow-back"
                                color={color}
                                label={t('common.back')}
                                onPress={() => goBack(backTo)}
                            />
                        )}
                        <Text variant={isWide ? 'title' : 'heading'} level={1} color={color}>
                            {title}
                        </Text>
                    </Row>
                )}
            </SafeAreaView>
            <OfflineBanner />
            <SafeAreaView
                edges={backTo && !footer ? ['left', 'right', 'bottom'] : ['left', 'right']}
                style={layout.fill}
            >
                {toolbar !== undefined && (
                    <View style={styles.white}>
                        <View style={width}>{toolbar}</View>
                    </View>
                )}
                {holdsList ? (
                    children
                ) : (
                    <Scroller ref={scrollRef} tabIndex={0}>
                        <Column gap={20} style={[width, styles.content]}>
                            {children}
                        </Column>
                    </Scroller>
                )}
            </SafeAreaView>
            {footer ? (
                <SafeAreaView edges={['bottom', 'left', 'right']} style={styles.footer}>
                    <Column gap={10} style={[width, styles.footerContent]}>
                        {footer}
                    </Column>
                </SafeAreaView>
            ) : null}
        </KeyboardAvoidingView>
    );
}

const styles = StyleSheet.create({
    page: { flex: 1, backgroundColor: colors.page },
    // A browser would leave the tabs behind the current one in reach of the keyboard.
    behind: { display: Platform.OS === 'web' ? 'none' : 'flex' },
    navy: { backgroundColor: colors.navy },
    white: { backgroundColor: colors.card, borderBottomWidth: 1, borderColor: colors.rule },
    titleBar: { minHeight: 56, paddingHorizontal: 16, paddingVertical: 6 },
    withBack: { paddingLeft: 4 },
    content: { padding: 16, paddingBottom: 32 },
    footer: { backgroundColor: colors.card, borderTopWidth: 1, borderColor: colors.rule },
    footerContent: { paddingHorizontal: 16, paddingVertical: 12 },
});

import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { colors, sizes } from '../../constants/theme';
import { currentLanguage, LANGUAGES, setLanguage } from '../../i18n';
import { Button } from '../common/Button';
import { Column, layout } from '../common/Layout';
import { Mark } from '../common/Mark';
import { OfflineBanner } from '../common/Notice';
import { centredAt, usePageTitle } from '../common/Screen';
import { Scroller } from '../common/Scroller';
import { Text } from '../common/Text';

interface Props {
    title: string;
    lead: string;
    children: ReactNode;
}

export function AuthPage({ title, lead, children }: Props): ReactElement {
    usePageTitle(title);
    return (
        <SafeAreaView role="main" style={styles.page}>
            <StatusBar style="dark" />
            <OfflineBanner />
            <KeyboardAvoidingView behavior="padding" style={layout.fill}>
                <Scroller contentContainerStyle={styles.content}>
                    <Column gap={16} style={centredAt(sizes.dialog)}>
                        <Column gap={6} style={layout.centered}>
                            <Mark size={80} />
                            <Text variant="display" level={1} color={colors.navy}>
                                Nodmark
                            </Text>
                            <Text muted centered>
                                {lead}
                            </Text>
                        </Column>
                        {children}
                        {LANGUAGES.filter(({ value }) => value !== currentLanguage()).map(
                            ({ value, label }) => (
                                <Button
                                    key="other"
                                    kind="link"
                                    compact
                                    icon="language-outline"
                                    label={label}
                                    onPress={() => setLanguage(value)}
                                />
                            ),
                        )}
                    </Column>
                </Scroller>
            </KeyboardAvoidingView>
        </SafeAreaView>
    );
}

const styles = StyleSheet.create({
    page: { flex: 1, backgroundColor: colors.card },
    content: { flexGrow: 1, justifyContent: 'center', padding: 24 },
});

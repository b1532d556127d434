import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { colors, radii, shadows } from '../../constants/theme';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useOnline } from '../../stores/connection.store';
import { useOverlays } from '../../stores/overlays.store';
import { Icon } from '../common/Icon';
import { Row } from '../common/Layout';
import { Text } from '../common/Text';
import { QuestionDialog } from './QuestionDialog';

const TOAST_MS = 3000;

export function Overlays(): ReactElement {
    const { t } = useTranslation();
    const { toast, question } = useOverlays();
    // Here, because each screen in the stack has a banner of its own.
    useAnnouncement(useOnline() ? undefined : t('common.offline'));

    useEffect(() => {
        if (!toast) return undefined;
        AccessibilityInfo.announceForAccessibility(toast.message);
        const timer = setTimeout(() => useOverlays.setState({ toast: null }), TOAST_MS);
        return () => clearTimeout(timer);
    }, [toast]);

    return (
        <>
            <SafeAreaView role="status" edges={['top']} style={styles.shelf}>
                {toast && (
                    <Row gap={8} style={styles.toast}>
                        <Icon name="checkmark-circle" color={colors.onNavy} />
                        <Text variant="label" color={colors.onNavy}>
                            {toast.message}
                        </Text>
                    </Row>
                )}
            </SafeAreaView>
            {question && <QuestionDialog question={question} />}
        </>
    );
}

const styles = StyleSheet.create({
    shelf: {
        position: 'absolute',
        top: 8,
        right: 8,
        left: 8,
        alignItems: 'flex-end',
        pointerEvents: 'none',
    },
    toast: {
        paddingHorizontal: 14,
        paddingVertical: 10,
        borderRadius: radii.button,
        backgroundColor: colors.approve,
        boxShadow: shadows.raised,
    },
});

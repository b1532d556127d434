import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors } from '../../constants/theme';
import { Column } from '../common/Layout';
import { Text } from '../common/Text';
import type { UploadProgress } from './submitDraft';

export function UploadBar({ fileName, share }: UploadProgress): ReactElement {
    const { t } = useTranslation();
    const percent = Math.round(share * 100);
    const label = t('form.uploading', { name: fileName, percent });
    return (
        <Column role="progressbar" aria-label={label} aria-valuenow={percent} gap={4}>
            <Text variant="caption" muted numberOfLines={1}>
                {label}
            </Text>
            <View style={styles.track}>
                <View style={[styles.track, styles.sent, { width: `${percent}%` }]} />
            </View>
        </Column>
    );
}

const styles = StyleSheet.create({
    track: { height: 6, borderRadius: 3, backgroundColor: colors.rule },
    sent: { backgroundColor: colors.action },
});

import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { isRefusal } from '../../api/client';
import { radii, tones, type Tone } from '../../constants/theme';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { describeError } from '../../i18n/describe';
import { useOnline } from '../../stores/connection.store';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { Column, Row } from './Layout';
import { Text } from './Text';

const ICONS: Record<Tone, IconName> = {
    waiting: 'warning-outline',
    active: 'information-circle-outline',
    quiet: 'information-circle-outline',
    good: 'checkmark-circle-outline',
    bad: 'alert-circle-outline',
};

interface Props {
    tone: Tone;
    title: string;
    message?: string;
    icon?: IconName;
    children?: ReactNode;
}

export function Notice({
    tone,
    title,
    message,
    icon = ICONS[tone],
    children,
}: Props): ReactElement {
    const { color, tint } = tones[tone];
    useAnnouncement(message ? `${title}\n${message}` : title);
    return (
        <Column
            role={tone === 'bad' ? 'alert' : 'status'}
            gap={8}
            style={[styles.notice, { backgroundColor: tint }]}
        >
            <Row top gap={8}>
                <Icon name={icon} color={color} />
                <Column fill gap={2}>
                    <Text variant="label" color={color}>
                        {title}
                    </Text>
                    {message ? <Text variant="small">{message}</Text> : null}
                </Column>
            </Row>
            {children}
        </Column>
    );
}

/** Why something failed, with Retry where another try could help. */
export function ErrorNotice({
    error,
    retry,
}: {
    error: unknown;
    retry: () => unknown;
}): ReactElement | null {
    const { t } = useTranslation();
    if (!error) return null;
    return (
        <Notice tone="bad" title={describeError(error)}>
            {!isRefusal(error) && (
                <Button kind="secondary" compact label={t('common.retry')} onPress={retry} />
            )}
        </Notice>
    );
}

export function OfflineBanner(): ReactElement | null {
    const { t } = useTranslation();
    if (useOnline()) return null;
    return (
        <Row role="status" gap={8} style={styles.offline}>
            <Icon name="cloud-offline-outline" size={18} color={tones.waiting.color} />
            <Text variant="label" color={tones.waiting.color}>
                {t('common.offline')}
            </Text>
        </Row>
    );
}

const styles = StyleSheet.create({
    notice: { padding: 12, borderRadius: radii.button },
    offline: {
        justifyContent: 'center',
        paddingHorizontal: 16,
        paddingVertical: 8,
        backgroundColor: tones.waiting.tint,
    },
});

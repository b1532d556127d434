import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, Platform } from 'react-native';
import { useAction } from '../../hooks/useAction';
import { enablePush, usePushPermission } from '../../hooks/usePush';
import { useServices } from '../../services/appServices';
import { Button } from '../common/Button';
import { ErrorNotice, Notice } from '../common/Notice';

export function PushHint(): ReactElement | null {
    const { t } = useTranslation();
    const { push } = useServices();
    const { permission } = usePushPermission();
    const action = useAction();
    if (permission === null || permission === 'granted') return null;

    const isDenied = permission === 'denied';
    return (
        <Notice
            tone="waiting"
            icon="notifications-off-outline"
            title={t('me.pushOff')}
            message={t(isDenied ? 'me.pushDenied' : 'me.pushUnasked')}
        >
            {!isDenied && (
                <Button
                    kind="secondary"
                    compact
                    label={t('me.turnOnPush')}
                    onPress={() => action.run(() => enablePush(push))}
                />
            )}
            {isDenied && Platform.OS !== 'web' && (
                <Button
                    kind="secondary"
                    compact
                    label={t('me.openSettings')}
                    onPress={() => action.run(() => Linking.openSettings())}
                />
            )}
            <ErrorNotice {...action} />
        </Notice>
    );
}

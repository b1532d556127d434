import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsAdmin, useMe } from '../../hooks/useMe';
import { Button } from '../common/Button';
import { Notice } from '../common/Notice';

export function ExpiryNotice(): ReactElement | null {
    const { t } = useTranslation();
    const isAdmin = useIsAdmin();
    if (useMe().organisation.subscriptionStatus !== 'expired') return null;
    return (
        <Notice
            tone="bad"
            title={t('subscription.expired')}
            message={t(isAdmin ? 'subscription.expiredForAdmin' : 'subscription.expiredForMember')}
        >
            {isAdmin && (
                <Button
                    compact
                    label={t('subscription.renew')}
                    onPress={() => router.push('/organisation')}
                />
            )}
        </Notice>
    );
}

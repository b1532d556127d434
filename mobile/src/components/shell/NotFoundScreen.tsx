import { router } from 'expo-router';
import { use, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MeContext } from '../../hooks/useMe';
import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';
import { Screen } from '../common/Screen';

export function NotFoundScreen(): ReactElement {
    const { t } = useTranslation();
    const start = use(MeContext) ? '/' : '/sign-in';
    return (
        <Screen title={t('refusals.not_found')} backTo={start}>
            <EmptyState
                icon="compass-outline"
                title={t('shell.lostTitle')}
                message={t('shell.lostMessage')}
            >
                <Button label={t('shell.toStart')} onPress={() => router.dismissTo(start)} />
            </EmptyState>
        </Screen>
    );
}

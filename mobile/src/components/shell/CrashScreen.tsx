import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';
import { Column, layout } from '../common/Layout';

export function CrashScreen({ retry }: ErrorBoundaryProps): ReactElement {
    const { t } = useTranslation();
    return (
        <Column fill style={layout.centered}>
            <EmptyState
                icon="alert-circle-outline"
                title={t('shell.crashTitle')}
                message={t('failures.unexpected')}
            >
                <Button label={t('common.retry')} onPress={() => void retry()} />
            </EmptyState>
        </Column>
    );
}

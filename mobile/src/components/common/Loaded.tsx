import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { isRefusal } from '../../api/client';
import { colors } from '../../constants/theme';
import { useAction } from '../../hooks/useAction';
import type { Reading } from '../../hooks/useResource';
import { describeError } from '../../i18n/describe';
import { useOnline } from '../../stores/connection.store';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { ErrorNotice } from './Notice';

export function Spinner(): ReactElement {
    const { t } = useTranslation();
    return (
        <ActivityIndicator
            aria-label={t('common.loading')}
            size="large"
            color={colors.action}
            style={styles.spinner}
        />
    );
}

/** What stands in for data that has not come: a spinner, or the reason. */
export function NotLoaded({
    reading: { error, reload },
}: {
    reading: Reading<unknown>;
}): ReactElement {
    const { t } = useTranslation();
    const retry = useAction();
    if (!error || retry.isBusy) return <Spinner />;
    if (isRefusal(error)) {
        return (
            <EmptyState
                icon="lock-closed-outline"
                title={describeError(error)}
                message={t('common.refusedHint')}
            />
        );
    }
    return (
        <EmptyState
            icon="cloud-offline-outline"
            title={t('common.notLoaded')}
            message={describeError(error)}
        >
            <Button label={t('common.retry')} onPress={() => retry.run(reload)} />
        </EmptyState>
    );
}

/** Says that what is showing may be out of date, unless the offline banner already does. */
export function RefreshFailure({
    reading: { error, reload },
}: {
    reading: Reading<unknown>;
}): ReactNode {
    return useOnline() && <ErrorNotice error={error} retry={reload} />;
}

interface Props<T> {
    reading: Reading<T>;
    children: (data: T) => ReactNode;
}

export function Loaded<T>({ reading, children }: Props<T>): ReactElement {
    if (reading.data === undefined || isRefusal(reading.error))
        return <NotLoaded reading={reading} />;
    return (
        <>
            <RefreshFailure reading={reading} />
            {children(reading.data)}
        </>
    );
}

const styles = StyleSheet.create({
    spinner: { padding: 48 },
});

import { requestStatusSchema } from '@nodmark/core';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { requestsApi } from '../../api/requests.api';
import { Button } from '../common/Button';
import { RadioPills } from '../common/Choices';
import { EmptyState } from '../common/EmptyState';
import { Screen } from '../common/Screen';
import { PagedList } from './PagedList';
import { MyRequestCard } from './RequestCard';

export function MyRequestsScreen(): ReactElement {
    const { t } = useTranslation();
    const status = requestStatusSchema.safeParse(useLocalSearchParams().status).data;
    const filter = (
        <View style={styles.filter}>
            <RadioPills
                label={t('requests.filter')}
                options={(['all', ...requestStatusSchema.options] as const).map((value) => ({
                    value,
                    label: t(`status.${value}`),
                }))}
                value={status ?? 'all'}
                onChange={(chosen) => router.setParams({ status: chosen })}
            />
        </View>
    );
    return (
        <Screen title={t('home.myRequests')} backTo="/" toolbar={filter} holdsList>
            <PagedList
                resource={requestsApi.mine(status)}
                keyOf={(row) => row.id}
                renderRow={(steady) => <MyRequestCard {...steady} />}
                empty={
                    <EmptyState
                        icon="paper-plane-outline"
                        title={t(status ? 'requests.noMatch' : 'requests.noneTitle')}
                        message={t('requests.noneMessage')}
                    >
                        <Button
                            icon="add"
                            label={t('requests.start')}
                            onPress={() => router.dismissTo('/new')}
                        />
                    </EmptyState>
                }
            />
        </Screen>
    );
}

const styles = StyleSheet.create({
    filter: { paddingHorizontal: 16, paddingVertical: 10 },
});

import { router, type Href } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { requestsApi } from '../../api/requests.api';
import { colors, radii, sizes, type Tone } from '../../constants/theme';
import { useIsAdmin, useMe } from '../../hooks/useMe';
import { useNow } from '../../hooks/useNow';
import { useResource } from '../../hooks/useResource';
import { useWide } from '../../hooks/useWide';
import { formatCount } from '../../i18n/format';
import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';
import { IconTile, type IconName } from '../common/Icon';
import { Column, layout, Row, Section } from '../common/Layout';
import { Loaded } from '../common/Loaded';
import { centredAt, Screen } from '../common/Screen';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import { ExpiryNotice } from '../organisation/ExpiryNotice';
import { MyRequestCard } from '../requests/RequestCard';
import { GettingStarted } from './GettingStarted';

const LATEST = 5;

const COUNTS = [
    {
        name: 'toApprove',
        href: '/inbox?tab=pending',
        icon: 'checkmark-done-outline',
        tone: 'waiting',
    },
    { name: 'myRequests', href: '/my-requests', icon: 'paper-plane-outline', tone: 'active' },
    { name: 'cc', href: '/inbox?tab=cc', icon: 'eye-outline', tone: 'good' },
] as const satisfies { name: string; href: Href; icon: IconName; tone: Tone }[];

function Greeting(): ReactElement {
    const { t } = useTranslation();
    const { member, organisation } = useMe();
    const hour = new Date(useNow()).getHours();
    const afterNoon = hour < 18 ? 'afternoon' : 'evening';
    return (
        <>
            <Column gap={2} style={[centredAt(sizes.column), styles.greeting]}>
                <Text color={colors.onNavyMuted}>
                    {t(`home.${hour < 12 ? 'morning' : afterNoon}`)}
                </Text>
                <Text variant="display" level={1} color={colors.onNavy}>
                    {member.displayName}
                </Text>
                <Text variant="small" color={colors.onNavyMuted}>
                    {organisation.name}
                </Text>
            </Column>
            <View style={styles.rise} />
        </>
    );
}

function Counts(): ReactElement {
    const { t } = useTranslation();
    const { counts } = useMe();
    const isWide = useWide();
    return (
        <Row gap={10} style={styles.counts}>
            {COUNTS.map(({ name, href, icon, tone }) => (
                <Touchable
                    key={name}
                    label={`${t(`home.${name}`)}: ${formatCount(counts[name])}`}
                    onPress={() => router.navigate(href)}
                    style={[layout.card, styles.count, isWide && styles.wideCount]}
                >
                    <IconTile name={icon} tone={tone} size={isWide ? 56 : 40} />
                    <Column gap={0}>
                        <Text variant="display">{formatCount(counts[name])}</Text>
                        <Text variant="caption" muted>
                            {t(`home.${name}`)}
                        </Text>
                    </Column>
                </Touchable>
            ))}
        </Row>
    );
}

export function HomeScreen(): ReactElement {
    const { t } = useTranslation();
    const mine = useResource(requestsApi.mine());
    const isAdmin = useIsAdmin();
    return (
        <Screen title={t('nav.home')} header={<Greeting />}>
            <Counts />
            <ExpiryNotice />
            {isAdmin && <GettingStarted />}
            <Section title={t('home.latest')}>
                <Loaded reading={mine}>
                    {({ rows }) => (
                        <>
                            {rows.slice(0, LATEST).map((row) => (
                                <MyRequestCard key={row.id} row={row} />
                            ))}
                            {rows.length > LATEST && (
                                <Button
                                    kind="link"
                                    label={t('home.seeAll')}
                                    onPress={() => router.push('/my-requests')}
                                />
                            )}
                            {rows.length === 0 && (
                                <EmptyState
                                    icon="paper-plane-outline"
                                    title={t('requests.noneTitle')}
                                    message={t('requests.noneMessage')}
                                >
                                    <Button
                                        icon="add"
                                        label={t('requests.start')}
                                        onPress={() => router.navigate('/new')}
                                    />
                                </EmptyState>
                            )}
                        </>
                    )}
                </Loaded>
            </Section>
        </Screen>
    );
}

const styles = StyleSheet.create({
    greeting: { paddingHorizontal: 16, paddingVertical: 20 },
    rise: {
        height: radii.page,
        borderTopLeftRadius: radii.page,
        borderTopRightRadius: radii.page,
        backgroundColor: colors.page,
    },
    counts: { alignItems: 'stretch', marginTop: -12 },
    count: { flex: 1, gap: 8, padding: 12, paddingRight: 4 },
    wideCount: { flexDirection: 'row', alignItems: 'center', gap: 14, padding: 16 },
});

import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { authApi } from '../../api/auth.api';
import { membersApi } from '../../api/members.api';
import { colors, sizes } from '../../constants/theme';
import { useAction } from '../../hooks/useAction';
import { useIsAdmin, useMe } from '../../hooks/useMe';
import { LANGUAGES } from '../../i18n';
import { Avatar } from '../common/Badges';
import { Button } from '../common/Button';
import { RadioField } from '../common/Choices';
import { IconTile } from '../common/Icon';
import { Card, Column, layout, Row, Section } from '../common/Layout';
import { MenuRow } from '../common/MenuRow';
import { ErrorNotice } from '../common/Notice';
import { centredAt, Screen } from '../common/Screen';
import { Text } from '../common/Text';
import { SubscriptionChip } from '../organisation/SubscriptionCard';
import { ADMIN_PAGES } from '../shell/destinations';
import { PasswordSheet, ProfileSheet } from './AccountSheets';
import { PushHint } from './PushHint';

function Identity(): ReactElement {
    const { t } = useTranslation();
    const { displayName, email, title, role } = useMe().member;
    return (
        <Row gap={16} style={[centredAt(sizes.column), styles.identity]}>
            <Avatar name={displayName} size={64} />
            <Column fill gap={0}>
                <Text variant="title" level={1} color={colors.onNavy}>
                    {displayName}
                </Text>
                <Text variant="small" color={colors.onNavyMuted}>
                    {[title, t(`members.${role}`)].filter(Boolean).join(' · ')}
                </Text>
                <Text variant="small" color={colors.onNavyMuted}>
                    {email}
                </Text>
            </Column>
        </Row>
    );
}

export function MeScreen(): ReactElement {
    const { t } = useTranslation();
    const { member, organisation } = useMe();
    const isAdmin = useIsAdmin();
    const action = useAction();
    const [opened, setOpened] = useState<'profile' | 'password' | null>(null);

    return (
        <Screen title={t('nav.me')} header={<Identity />}>
            <Card style={layout.row}>
                <Text variant="strong" style={layout.fill}>
                    {organisation.name}
                </Text>
                <SubscriptionChip status={organisation} />
            </Card>
            <PushHint />
            {isAdmin && (
                <Section title={t('nav.admin')}>
                    <Card>
                        {ADMIN_PAGES.map(({ name, icon, href }) => (
                            <MenuRow
                                key={name}
                                picture={<IconTile name={`${icon}-outline`} />}
                                title={t(`nav.${name}`)}
                                subtitle={t(`me.about.${name}`)}
                                onPress={() => router.push(href)}
                            />
                        ))}
                    </Card>
                </Section>
            )}
            <Section title={t('me.account')}>
                <Card>
                    <MenuRow
                        picture={<IconTile name="person-outline" tone="quiet" />}
                        title={t('me.profile')}
                        onPress={() => setOpened('profile')}
                    />
                    <MenuRow
                        picture={<IconTile name="key-outline" tone="quiet" />}
                        title={t('me.password')}
                        onPress={() => setOpened('password')}
                    />
                    <RadioField
                        label={t('me.language')}
                        options={LANGUAGES}
                        value={member.locale}
                        onChange={(locale) =>
                            action.run(() => membersApi.changeProfile({ locale }))
                        }
                    />
                </Card>
            </Section>
            <ErrorNotice {...action} />
            <Button
                kind="danger"
                icon="log-out-outline"
                label={t('me.signOut')}
                needsServer
                isBusy={action.running === 'signOut'}
                onPress={() => action.run(authApi.signOut, 'signOut')}
            />
            {opened === 'profile' && <ProfileSheet onClose={() => setOpened(null)} />}
            {opened === 'password' && <PasswordSheet onClose={() => setOpened(null)} />}
        </Screen>
    );
}

const styles = StyleSheet.create({
    identity: { paddingHorizontal: 16, paddingVertical: 24 },
});

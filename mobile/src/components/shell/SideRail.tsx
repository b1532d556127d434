import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { colors, sizes } from '../../constants/theme';
import { useIsAdmin, useMe } from '../../hooks/useMe';
import { Column, Row } from '../common/Layout';
import { Mark } from '../common/Mark';
import { Text } from '../common/Text';
import { ADMIN_PAGES, TABS } from './destinations';
import { NavLink } from './NavLink';

export function SideRail(): ReactElement {
    const { t } = useTranslation();
    const { organisation } = useMe();
    const isAdmin = useIsAdmin();
    return (
        <SafeAreaView role="navigation" edges={['top', 'left', 'bottom']} style={styles.rail}>
            <ScrollView contentContainerStyle={styles.links}>
                <Row gap={4} style={styles.brand}>
                    <Mark size={44} />
                    <Column fill gap={0}>
                        <Text variant="heading" color={colors.onNavy}>
                            Nodmark
                        </Text>
                        <Text variant="caption" color={colors.onNavyMuted}>
                            {organisation.name}
                        </Text>
                    </Column>
                </Row>
                {TABS.map((tab) => (
                    <NavLink key={tab.name} to={tab} place="rail" />
                ))}
                {isAdmin && (
                    <>
                        <Text variant="chip" color={colors.onNavyMuted} style={styles.group}>
                            {t('nav.admin')}
                        </Text>
                        {ADMIN_PAGES.map((page) => (
                            <NavLink key={page.name} to={page} place="rail" />
                        ))}
                    </>
                )}
            </ScrollView>
        </SafeAreaView>
    );
}

const styles = StyleSheet.create({
    rail: { backgroundColor: colors.navy },
    links: { width: sizes.rail, gap: 4, padding: 12 },
    brand: { marginBottom: 16 },
    group: { marginTop: 20, marginBottom: 4, paddingHorizontal: 12, textTransform: 'uppercase' },
});

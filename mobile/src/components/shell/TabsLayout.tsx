import { Tabs } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { colors } from '../../constants/theme';
import { useWide } from '../../hooks/useWide';
import { TABS } from './destinations';
import { NavLink } from './NavLink';

function TabBar(): ReactElement | null {
    if (useWide()) return null;
    return (
        <SafeAreaView role="navigation" edges={['bottom', 'left', 'right']} style={styles.bar}>
            {TABS.map((tab) => (
                <NavLink key={tab.name} to={tab} place="bar" />
            ))}
        </SafeAreaView>
    );
}

export function TabsLayout(): ReactElement {
    return (
        <Tabs
            backBehavior="fullHistory"
            tabBar={() => <TabBar />}
            screenOptions={{ headerShown: false }}
        >
            {TABS.map(({ route }) => (
                <Tabs.Screen key={route} name={route} />
            ))}
        </Tabs>
    );
}

const styles = StyleSheet.create({
    bar: {
        flexDirection: 'row',
        borderTopWidth: 1,
        borderColor: colors.rule,
        backgroundColor: colors.card,
    },
});

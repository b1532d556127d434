import { router, Stack, usePathname, useSegments } from 'expo-router';
import { use, useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { requestsApi } from '../../api/requests.api';
import { templatesApi } from '../../api/templates.api';
import { MeContext } from '../../hooks/useMe';
import { usePeople } from '../../hooks/usePeople';
import { useResource } from '../../hooks/useResource';
import { useWide } from '../../hooks/useWide';
import { trimStoredCopies } from '../../stores/cache.store';
import { loadDrafts } from '../../stores/drafts.store';
import { useSession } from '../../stores/session.store';
import { layout } from '../common/Layout';
import { SideRail } from './SideRail';

/** Keeps on the device what is needed to fill in a form, or see what waits, with no connection. */
function OfflineSupplies(): null {
    useResource(templatesApi.published);
    useResource(requestsApi.inbox('pending'));
    usePeople();
    useEffect(() => void loadDrafts().then(trimStoredCopies), []);
    return null;
}

function DestinationOpener(): null {
    const destination = useSession((state) => state.destination);
    const pathname = usePathname();
    const isPastSignIn = useSegments()[0] !== '(auth)';

    useEffect(() => {
        if (!destination || !isPastSignIn) return;
        useSession.setState({ destination: null });
        if (destination !== pathname) router.push(destination);
    }, [destination, isPastSignIn, pathname]);
    return null;
}

export function Navigator(): ReactElement {
    const me = use(MeContext);
    const isWide = useWide();
    return (
        <View style={styles.frame}>
            {me && isWide && <SideRail />}
            <View style={layout.fill}>
                <Stack screenOptions={{ headerShown: false }}>
                    <Stack.Protected guard={me !== undefined}>
                        <Stack.Screen name="(tabs)" />
                        <Stack.Screen name="request/[id]" />
                        <Stack.Screen name="form/[templateId]" />
                        <Stack.Screen name="my-requests" />
                    </Stack.Protected>
                    <Stack.Protected guard={me?.member.role === 'admin'}>
                        <Stack.Screen name="(admin)/templates/index" />
                        <Stack.Screen name="(admin)/templates/[id]" />
                        <Stack.Screen name="(admin)/members" />
                        <Stack.Screen name="(admin)/open-requests" />
                        <Stack.Screen name="(admin)/organisation" />
                    </Stack.Protected>
                    <Stack.Protected guard={me === undefined}>
                        <Stack.Screen name="(auth)/sign-in" />
                        <Stack.Screen name="(auth)/sign-up" />
                        <Stack.Screen name="(auth)/reset-password" />
                    </Stack.Protected>
                </Stack>
            </View>
            {me && <OfflineSupplies />}
            {me && <DestinationOpener />}
        </View>
    );
}

const styles = StyleSheet.create({
    frame: { flex: 1, flexDirection: 'row' },
});

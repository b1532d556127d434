import interRegular from '@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf';
import interSemiBold from '@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf';
import interBold from '@expo-google-fonts/inter/700Bold/Inter_700Bold.ttf';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { membersApi } from '../../api/members.api';
import { colors, fonts } from '../../constants/theme';
import { useLiveUpdates } from '../../hooks/useLiveUpdates';
import { MeContext } from '../../hooks/useMe';
import { usePush } from '../../hooks/usePush';
import { useResource } from '../../hooks/useResource';
import { setLanguage } from '../../i18n';
import { useSession } from '../../stores/session.store';
import { NotLoaded } from '../common/Loaded';
import { Navigator } from './Navigator';
import { Overlays } from './Overlays';

void SplashScreen.preventAutoHideAsync();

const FONT_FILES = {
    [fonts.regular]: interRegular,
    [fonts.semiBold]: interSemiBold,
    [fonts.bold]: interBold,
};

export function RootLayout(): ReactElement | null {
    const [hasFonts, fontError] = useFonts(FONT_FILES);
    const hasSession = useSession((state) => state.session !== null);
    const me = useResource(hasSession ? membersApi.me : null);
    useLiveUpdates();
    usePush();

    const locale = me.data?.member.locale;
    useEffect(() => locale && setLanguage(locale), [locale]);

    const canDraw = hasFonts || fontError !== null;
    useEffect(() => {
        if (canDraw) SplashScreen.hide();
    }, [canDraw]);

    // The router waits to learn who is signed in, or it would turn their link away at the start.
    const isUnknown = hasSession && !me.data;
    const [isStarting, setStarting] = useState(isUnknown);
    if (isStarting && !isUnknown) setStarting(false);

    if (!canDraw) return null;
    return (
        <GestureHandlerRootView style={styles.app}>
            <MeContext value={me.data}>
                {isUnknown && (isStarting || me.error) ? <NotLoaded reading={me} /> : <Navigator />}
            </MeContext>
            <Overlays />
        </GestureHandlerRootView>
    );
}

const styles = StyleSheet.create({
    app: { flex: 1, justifyContent: 'center', backgroundColor: colors.page },
});

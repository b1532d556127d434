import type { MemberNotification } from '@nodmark/core';
import { Column, layout } from '@nodmark/mobile/src/components/common/Layout';
import { Mark } from '@nodmark/mobile/src/components/common/Mark';
import { Text } from '@nodmark/mobile/src/components/common/Text';
import { Touchable } from '@nodmark/mobile/src/components/common/Touchable';
import { shadows } from '@nodmark/mobile/src/constants/theme';
import type { PushService } from '@nodmark/mobile/src/services/appServices';
import { newId } from '@nodmark/mobile/src/services/newId';
import { useEffect, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { create } from 'zustand';

const SHOWN_MS = 10_000;
const TOKEN = `dev-${newId()}`;

const useBanner = create<{
    push?: MemberNotification;
    open?: (push: { requestId: string }) => void;
}>(() => ({}));

const hide = (): void => useBanner.setState({ push: undefined });

/** Shows each push as a banner in the app, so that the flow can be tried with no relay or phone. */
export const bannerPush: PushService = {
    platform: 'android',
    register: () => Promise.resolve(TOKEN),
    permissionState: () => Promise.resolve('granted'),
    show: (push) => useBanner.setState({ push }),
    onOpen(open) {
        useBanner.setState({ open });
        return () => useBanner.setState({ open: undefined });
    },
};

export function PushBanner(): ReactElement | null {
    const { push, open } = useBanner();
    useEffect(() => {
        const timer = setTimeout(hide, SHOWN_MS);
        return () => clearTimeout(timer);
    }, [push]);

    if (!push) return null;
    return (
        <Touchable
            label={`Push: ${push.title}`}
            onPress={() => {
                hide();
                open?.(push);
            }}
            style={[layout.card, layout.row, styles.banner]}
        >
            <Mark size={40} />
            <Column fill gap={0}>
                <Text variant="label">{push.title}</Text>
                <Text variant="caption">{push.message}</Text>
            </Column>
        </Touchable>
    );
}

const styles = StyleSheet.create({
    banner: {
        position: 'absolute',
        top: 60,
        right: 10,
        width: 340,
        gap: 12,
        boxShadow: shadows.raised,
    },
});

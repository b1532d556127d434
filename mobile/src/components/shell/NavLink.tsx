import { router, usePathname } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes } from '../../constants/theme';
import { useMe } from '../../hooks/useMe';
import { formatCount } from '../../i18n/format';
import { CountBadge } from '../common/Badges';
import { Icon } from '../common/Icon';
import { layout } from '../common/Layout';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import type { Destination } from './destinations';

interface Props {
    to: Destination;
    place: 'rail' | 'bar';
}

export function NavLink({ to: { name, href, icon }, place }: Props): ReactElement {
    const { t } = useTranslation();
    const { counts } = useMe();
    const pathname = usePathname();
    const isCurrent = pathname === href || pathname.startsWith(`${href}/`);
    const count = name === 'inbox' ? counts.toApprove : 0;
    const inRail = place === 'rail';
    const [current, other] = inRail
        ? [colors.onNavy, colors.onNavyMuted]
        : [colors.action, colors.muted];
    const color = isCurrent ? current : other;

    return (
        <Touchable
            label={
                count ? t('nav.inboxWaiting', { waiting: formatCount(count) }) : t(`nav.${name}`)
            }
            aria-current={isCurrent && 'page'}
            // Phones have no aria-current.
            accessibilityState={{ selected: isCurrent }}
            onPress={() => (router.canDismiss() ? router.dismissTo(href) : router.navigate(href))}
            style={
                inRail
                    ? [layout.row, styles.inRail, isCurrent && styles.currentInRail]
                    : [layout.centered, styles.inBar]
            }
        >
            <Icon
                name={isCurrent ? icon : `${icon}-outline`}
                size={inRail ? 20 : 24}
                color={color}
            />
            <Text variant={inRail ? 'label' : 'chip'} color={color} maxFontSizeMultiplier={1.3}>
                {t(`nav.${name}`)}
            </Text>
            <View style={inRail ? styles.badgeInRail : styles.badgeInBar}>
                <CountBadge count={count} />
            </View>
        </Touchable>
    );
}

const styles = StyleSheet.create({
    inRail: {
        gap: 10,
        minHeight: sizes.target,
        paddingHorizontal: 12,
        borderRadius: radii.input,
        backgroundColor: colors.navy,
    },
    currentInRail: { backgroundColor: colors.onNavyTint },
    badgeInRail: { position: 'absolute', right: 12 },
    inBar: { flex: 1, gap: 2, minHeight: 56 },
    badgeInBar: { position: 'absolute', top: 2, left: '56%' },
});

import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { sizes } from '../../constants/theme';
import { Chip, type ChipContent } from './Badges';
import { Icon, type IconName } from './Icon';
import { Column, layout, Row } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
    /** An icon tile or an avatar. */
    picture: ReactNode;
    title: string;
    subtitle?: string | null;
    chips?: (ChipContent | false)[];
    trailingIcon?: IconName;
    /** Stands alone as a card, rather than in a group. */
    isCard?: boolean;
    onPress: () => void;
}

export function MenuRow({
    picture,
    title,
    subtitle,
    chips = [],
    trailingIcon = 'chevron-forward',
    isCard,
    onPress,
}: Props): ReactElement {
    const shownChips = chips.filter((chip) => chip !== false);
    const label = [title, subtitle, ...shownChips.map((chip) => chip.label)]
        .filter(Boolean)
        .join(', ');
    return (
        <Touchable
            label={label}
            onPress={onPress}
            style={[layout.row, styles.row, isCard && layout.card]}
        >
            {picture}
            <Column fill gap={2}>
                <Text variant="strong">{title}</Text>
                {subtitle ? (
                    <Text variant="caption" muted>
                        {subtitle}
                    </Text>
                ) : null}
                {shownChips.length > 0 && (
                    <Row wrap gap={6} style={styles.chips}>
                        {shownChips.map((chip, index) => (
                            <Chip key={index} {...chip} />
                        ))}
                    </Row>
                )}
            </Column>
            <Icon name={trailingIcon} />
        </Touchable>
    );
}

const styles = StyleSheet.create({
    row: { gap: 12, minHeight: sizes.target },
    chips: { marginTop: 4 },
});

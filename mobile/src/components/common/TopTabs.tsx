import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { colors, sizes } from '../../constants/theme';
import type { Binding } from '../../hooks/useForm';
import { useWide } from '../../hooks/useWide';
import { CountBadge } from './Badges';
import type { Option } from './FieldFrame';
import { layout, Row } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props<T extends string> extends Binding<T> {
    tabs: (Option<T> & { count?: number })[];
}

export function TopTabs<T extends string>({ tabs, value, onChange }: Props<T>): ReactElement {
    const isWide = useWide();
    return (
        <Row role="tablist" gap={0} style={styles.tabs}>
            {tabs.map((tab) => {
                const isOn = tab.value === value;
                return (
                    <Touchable
                        key={tab.value}
                        role="tab"
                        label={tab.label}
                        aria-selected={isOn}
                        onPress={() => onChange(tab.value)}
                        style={[
                            layout.centered,
                            styles.tab,
                            isWide ? styles.snug : layout.fill,
                            isOn && styles.on,
                        ]}
                    >
                        <Text variant="label" color={isOn ? colors.action : colors.muted}>
                            {tab.label}
                        </Text>
                        <CountBadge count={tab.count ?? 0} />
                    </Touchable>
                );
            })}
        </Row>
    );
}

const styles = StyleSheet.create({
    tabs: { paddingHorizontal: 16 },
    tab: {
        flexDirection: 'row',
        gap: 6,
        minHeight: sizes.control,
        borderBottomWidth: 2,
        borderColor: 'transparent',
    },
    snug: { paddingHorizontal: 24 },
    on: { borderColor: colors.action },
});

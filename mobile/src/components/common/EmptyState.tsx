import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { sizes } from '../../constants/theme';
import { Icon, type IconName } from './Icon';
import { Column } from './Layout';
import { Text } from './Text';

interface Props {
    icon: IconName;
    title: string;
    message: string;
    /** The next action. */
    children?: ReactNode;
}

export function EmptyState({ icon, title, message, children }: Props): ReactElement {
    return (
        <Column style={styles.empty}>
            <Icon name={icon} size={52} />
            <Text variant="heading" centered>
                {title}
            </Text>
            <Text variant="small" muted centered>
                {message}
            </Text>
            {children}
        </Column>
    );
}

const styles = StyleSheet.create({
    empty: {
        alignItems: 'center',
        alignSelf: 'center',
        maxWidth: sizes.dialog,
        paddingHorizontal: 16,
        paddingVertical: 36,
    },
});

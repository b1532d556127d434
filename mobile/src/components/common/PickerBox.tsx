import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import type { FieldProps } from './FieldFrame';
import { Icon, type IconName } from './Icon';
import { layout } from './Layout';
import { Text } from './Text';
import { boxStyles } from './TextField';
import { Touchable } from './Touchable';

interface Props extends FieldProps {
    chosen: string | undefined;
    icon: IconName;
    onPress: () => void;
}

/** Looks like an input, and opens one of the phone's pickers. */
export function PickerBox({ label, error, chosen, icon, onPress }: Props): ReactElement {
    const { t } = useTranslation();
    return (
        <Touchable
            label={label}
            aria-valuetext={chosen}
            onPress={() => {
                // The picker unfolds where the last input's keyboard still is.
                Keyboard.dismiss();
                onPress();
            }}
            style={[boxStyles.box, layout.row, error ? boxStyles.invalid : null]}
        >
            <Text muted={!chosen} style={layout.fill}>
                {chosen ?? t('common.choose')}
            </Text>
            <Icon name={icon} />
        </Touchable>
    );
}

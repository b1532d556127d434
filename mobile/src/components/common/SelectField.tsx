import { Picker } from '@react-native-picker/picker';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import type { Binding } from '../../hooks/useForm';
import { FieldFrame, type FieldProps, type Option } from './FieldFrame';
import { Icon } from './Icon';
import { PickerBox } from './PickerBox';
import { boxStyles } from './TextField';

interface Props<T extends string> extends FieldProps, Binding<T> {
    options: Option<T>[];
}

export function SelectField<T extends string>({
    value,
    onChange,
    options,
    ...frame
}: Props<T>): ReactElement {
    const { t } = useTranslation();
    const [isOpen, setOpen] = useState(false);
    const chosen = options.find((option) => option.value === value);
    const box = [boxStyles.box, frame.error ? boxStyles.invalid : null];

    const picker = (
        <Picker
            // The phones' pickers drop aria props.
            accessibilityLabel={frame.label}
            selectedValue={value}
            onValueChange={(picked) => onChange(picked)}
            style={Platform.OS === 'web' && [box, styles.select]}
        >
            {/* With no item of its own, the value would look like the first option. */}
            {!chosen && <Picker.Item value={value} label={t('common.choose')} />}
            {options.map((option, index) => (
                <Picker.Item key={index} {...option} />
            ))}
        </Picker>
    );
    return (
        <FieldFrame {...frame}>
            {Platform.select({
                // iOS draws a tall wheel, so it unfolds on request.
                ios: (
                    <>
                        <PickerBox
                            {...frame}
                            chosen={chosen?.label}
                            icon="chevron-down"
                            onPress={() => setOpen(!isOpen)}
                        />
                        {isOpen && picker}
                    </>
                ),
                android: <View style={[box, styles.outline]}>{picker}</View>,
                default: (
                    <View>
                        {picker}
                        <View style={styles.chevron}>
                            <Icon name="chevron-down" />
                        </View>
                    </View>
                ),
            })}
        </FieldFrame>
    );
}

const styles = StyleSheet.create({
    select: { width: '100%', paddingRight: 40 },
    chevron: { position: 'absolute', top: 14, right: 14, pointerEvents: 'none' },
    outline: { paddingHorizontal: 0 },
});

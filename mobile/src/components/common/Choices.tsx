import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { colors, sizes } from '../../constants/theme';
import type { Binding } from '../../hooks/useForm';
import { FieldFrame, FieldMessage, type FieldProps, type Option } from './FieldFrame';
import { Icon, type IconName } from './Icon';
import { Column, layout, Row } from './Layout';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface PillProps extends TouchableProps {
    text?: string;
    icon?: IconName;
    isOn?: boolean;
}

export function Pill({ text, icon, isOn, ...props }: PillProps): ReactElement {
    const color = isOn ? colors.action : colors.text;
    return (
        <Touchable {...props} style={[layout.row, styles.pill, isOn && styles.on]}>
            {icon && <Icon name={icon} size={18} color={color} />}
            {text !== '' && (
                <Text variant="small" color={color}>
                    {text ?? props.label}
                </Text>
            )}
        </Touchable>
    );
}

interface RadioProps<T extends string> extends FieldProps, Binding<T> {
    options: (Option<T> & { icon?: IconName })[];
}

/** One of a few, with no label on the screen. */
export function RadioPills<T extends string>({
    label,
    options,
    value,
    onChange,
}: RadioProps<T>): ReactElement {
    return (
        <Row role="radiogroup" aria-label={label} wrap gap={8}>
            {options.map((option) => (
                <Pill
                    key={option.value}
                    role="radio"
                    label={option.label}
                    icon={option.icon}
                    aria-checked={option.value === value}
                    isOn={option.value === value}
                    onPress={() => onChange(option.value)}
                />
            ))}
        </Row>
    );
}

export function RadioField<T extends string>(props: RadioProps<T>): ReactElement {
    return (
        <FieldFrame {...props}>
            <RadioPills {...props} />
        </FieldFrame>
    );
}

export function MultiChoiceField({
    options,
    value,
    onChange,
    ...frame
}: FieldProps & Binding<string[]> & { options: string[] }): ReactElement {
    return (
        <FieldFrame {...frame}>
            <Row role="group" aria-label={frame.label} wrap gap={8}>
                {/* A choice that the form no longer offers stays in view, so that it can be undone. */}
                {[...new Set([...options, ...value])].map((option) => {
                    const isOn = value.includes(option);
                    return (
                        <Pill
                            key={option}
                            role="checkbox"
                            label={option}
                            icon={isOn ? 'checkbox' : 'square-outline'}
                            aria-checked={isOn}
                            isOn={isOn}
                            onPress={() =>
                                onChange(
                                    isOn
                                        ? value.filter((other) => other !== option)
                                        : [...value, option],
                                )
                            }
                        />
                    );
                })}
            </Row>
        </FieldFrame>
    );
}

const TICKS = {
    checkbox: { on: 'checkbox', off: 'square-outline' },
    radio: { on: 'radio-button-on', off: 'radio-button-off' },
} as const;

interface TickProps extends FieldProps, Binding<boolean> {
    role?: keyof typeof TICKS;
    /** Ticked for a reason that the hint gives, and not to be changed. */
    isFixed?: boolean;
}

/** A choice with a sentence that explains it. */
export function TickField({
    role = 'checkbox',
    label,
    hint,
    error,
    value,
    onChange,
    isFixed,
}: TickProps): ReactElement {
    return (
        <Touchable
            role={role}
            label={label}
            accessibilityHint={hint}
            aria-checked={value}
            onPress={() => !isFixed && onChange(!value)}
            style={styles.tick}
        >
            <Row top gap={10}>
                <Icon
                    name={TICKS[role][value ? 'on' : 'off']}
                    size={22}
                    color={value && !isFixed ? colors.action : colors.muted}
                />
                <Column fill gap={2}>
                    <Text variant="label">{label}</Text>
                    <FieldMessage hint={hint} error={error} />
                </Column>
            </Row>
        </Touchable>
    );
}

const styles = StyleSheet.create({
    pill: {
        gap: 6,
        maxWidth: '100%',
        minHeight: sizes.target,
        minWidth: sizes.target,
        justifyContent: 'center',
        paddingHorizontal: 12,
        paddingVertical: 4,
        borderWidth: 1,
        borderColor: colors.inputBorder,
        borderRadius: 20,
        backgroundColor: colors.card,
    },
    on: {
        borderColor: colors.action,
        backgroundColor: colors.selected,
        boxShadow: `inset 0 0 0 1px ${colors.action}`,
    },
    tick: { minHeight: sizes.target, justifyContent: 'center' },
});

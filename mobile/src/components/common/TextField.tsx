import type { ReactElement, ReactNode, Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { colors, inputBox } from '../../constants/theme';
import type { Binding } from '../../hooks/useForm';
import { FieldFrame, type FieldProps } from './FieldFrame';
import { layout, Row } from './Layout';

const VERBATIM = { autoCapitalize: 'none', autoCorrect: false } as const;

const PURPOSES = {
    text: {},
    verbatim: VERBATIM,
    name: { autoComplete: 'name', autoCapitalize: 'words' },
    email: { ...VERBATIM, autoComplete: 'email', inputMode: 'email' },
    password: { ...VERBATIM, autoComplete: 'current-password', secureTextEntry: true },
    newPassword: { ...VERBATIM, autoComplete: 'new-password', secureTextEntry: true },
    code: { autoCapitalize: 'characters', autoCorrect: false, autoComplete: 'one-time-code' },
    count: { inputMode: 'numeric' },
} as const satisfies Record<string, TextInputProps>;

export interface TextFieldProps
    extends FieldProps, Binding<string>, Omit<TextInputProps, 'value' | 'onChange'> {
    purpose?: keyof typeof PURPOSES;
    ref?: Ref<TextInput>;
}

/** An input whose label only screen readers get. */
export function TextBox({
    label,
    required,
    error,
    onChange,
    purpose = 'text',
    style,
    ...props
}: TextFieldProps): ReactElement {
    return (
        <TextInput
            aria-label={label}
            aria-required={required}
            aria-invalid={Boolean(error)}
            placeholderTextColor={colors.muted}
            onChangeText={onChange}
            {...PURPOSES[purpose]}
            {...props}
            style={[
                boxStyles.box,
                props.multiline && boxStyles.multiline,
                error ? boxStyles.invalid : null,
                style,
            ]}
        />
    );
}

export function TextField({
    hint,
    beside,
    ...props
}: TextFieldProps & { beside?: ReactNode }): ReactElement {
    const { label, required, error } = props;
    return (
        <FieldFrame {...{ label, required, hint, error }}>
            <Row gap={8}>
                <TextBox {...props} style={layout.fill} />
                {beside}
            </Row>
        </FieldFrame>
    );
}

export const boxStyles = StyleSheet.create({
    box: { ...inputBox, minWidth: 0 },
    multiline: { minHeight: 96, paddingTop: 12, paddingBottom: 12, textAlignVertical: 'top' },
    invalid: { borderColor: colors.reject },
});

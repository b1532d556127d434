import type { CSSProperties, ReactElement } from 'react';
import { colors, inputBox } from '../../constants/theme';
import type { DateFieldProps } from './DateField';
import { FieldFrame } from './FieldFrame';

const { fontFamily, fontSize, minHeight, borderRadius, backgroundColor, color } = inputBox;

const BOX: CSSProperties = {
    ...{ fontFamily, fontSize, minHeight, borderRadius, backgroundColor, color },
    boxSizing: 'border-box',
    width: '100%',
    paddingInline: inputBox.paddingHorizontal,
};

export function DateField({ value, onChange, ...frame }: DateFieldProps): ReactElement {
    return (
        <FieldFrame {...frame}>
            <input
                type="date"
                max="9999-12-31"
                aria-label={frame.label}
                aria-required={frame.required}
                aria-invalid={Boolean(frame.error)}
                value={value}
                onChange={(event) => onChange(event.target.value)}
                style={{
                    ...BOX,
                    border: `1px solid ${frame.error ? colors.reject : colors.inputBorder}`,
                }}
            />
        </FieldFrame>
    );
}

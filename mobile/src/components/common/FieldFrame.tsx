import type { ReactElement, ReactNode } from 'react';
import { colors } from '../../constants/theme';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { Column } from './Layout';
import { Text } from './Text';

export interface FieldProps {
    label: string;
    required?: boolean;
    hint?: string;
    error?: string;
}

export interface Option<T extends string = string> {
    value: T;
    label: string;
}

export function FieldMessage({
    hint,
    error,
}: Pick<FieldProps, 'hint' | 'error'>): ReactElement | null {
    if (error) {
        return (
            <Text variant="caption" role="alert" color={colors.reject}>
                {error}
            </Text>
        );
    }
    return hint ? (
        <Text variant="caption" muted>
            {hint}
        </Text>
    ) : null;
}

/** The label above an input, and its hint or error below. */
export function FieldFrame({
    label,
    required,
    hint,
    error,
    children,
}: FieldProps & { children: ReactNode }): ReactElement {
    useAnnouncement(error && `${label}\n${error}`);
    return (
        <Column gap={6}>
            <Text variant="label">
                {label}
                {required && (
                    <Text aria-hidden variant="label" color={colors.reject}>
                        {' *'}
                    </Text>
                )}
            </Text>
            {children}
            <FieldMessage hint={hint} error={error} />
        </Column>
    );
}

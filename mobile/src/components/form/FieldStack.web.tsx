import { useMemo, type ReactElement, type SyntheticEvent } from 'react';
import type { FieldStackProps } from './FieldStack';

const stayOnPage = (event: SyntheticEvent): void => event.preventDefault();

/**
 * Keeps a keystroke's cost from growing with the form. In a flex box, a browser would measure
 * every field again; and its autofill would read every input that shares a form, or lacks one.
 */
export function FieldStack({ gap, children }: FieldStackProps): ReactElement {
    const spacing = useMemo(() => ({ marginBottom: gap }), [gap]);
    return (
        <div style={{ marginBottom: -gap }}>
            {children.map((field) => (
                <form key={field.key} noValidate onSubmit={stayOnPage} style={spacing}>
                    {field}
                </form>
            ))}
        </div>
    );
}

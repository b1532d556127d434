import type { ReactElement } from 'react';
import { Column } from '../common/Layout';

export interface FieldStackProps {
    gap: number;
    children: ReactElement[];
}

export function FieldStack(props: FieldStackProps): ReactElement {
    return <Column {...props} />;
}

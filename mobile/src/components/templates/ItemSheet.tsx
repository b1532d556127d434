import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../common/Button';
import { Sheet } from '../common/Sheet';
import type { Editor } from './useEditor';

export interface ItemSheetProps<T> {
    editor: Editor;
    item: T;
    onChange: (changes: Partial<T>) => void;
    onClose: () => void;
}

/** Its edits go straight into the blueprint, so there is nothing to lose by closing it. */
export function ItemSheet({
    title,
    doneLabel,
    onClose,
    children,
}: {
    title: string;
    doneLabel?: string;
    onClose: () => void;
    children: ReactNode;
}): ReactElement {
    const { t } = useTranslation();
    return (
        <Sheet
            roomy
            title={title}
            onClose={onClose}
            footer={<Button label={doneLabel ?? t('common.done')} onPress={onClose} />}
        >
            {children}
        </Sheet>
    );
}

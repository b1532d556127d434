import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Submittable } from '../../hooks/useForm';
import { askToDiscard } from '../../hooks/useUnsavedGuard';
import { Button } from './Button';
import { ErrorNotice } from './Notice';
import { Sheet } from './Sheet';

interface SubmitProps {
    form: Submittable;
    label?: string;
    kind?: 'primary' | 'secondary' | 'danger';
}

export function SubmitButton({ form, label, kind }: SubmitProps): ReactElement {
    const { t } = useTranslation();
    return (
        <>
            <ErrorNotice {...form.action} />
            <Button
                kind={kind}
                label={label ?? t('common.save')}
                needsServer
                isBusy={form.action.isBusy}
                onPress={form.submit}
            />
        </>
    );
}

interface Props extends SubmitProps {
    title: string;
    onClose: () => void;
    children: ReactNode;
}

export function FormSheet({ title, onClose, children, ...submit }: Props): ReactElement {
    return (
        <Sheet
            roomy
            title={title}
            onClose={() => (submit.form.isDirty ? askToDiscard(onClose) : onClose())}
            footer={<SubmitButton {...submit} />}
        >
            {children}
        </Sheet>
    );
}

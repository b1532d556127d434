import type { Template } from '@nodmark/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { templatesApi } from '../../api/templates.api';
import { useAction } from '../../hooks/useAction';
import { ask } from '../../stores/overlays.store';
import { Button } from '../common/Button';
import { ErrorNotice } from '../common/Notice';

/** Archives a template that has been published, or deletes one that never was. */
export function Retirement({
    template,
    onDone,
}: {
    template: Template;
    onDone: () => void;
}): ReactElement | null {
    const { t } = useTranslation();
    const action = useAction();
    if (template.status === 'archived') return null;

    const way = template.version > 0 ? 'archive' : 'delete';
    const label = t(`templates.${way}`);
    const retire = (): void => action.run(() => templatesApi[way](template.id).then(onDone));
    const question = {
        title: label,
        message: t(`templates.${way}Message`),
        answers: [{ label, isDestructive: true, onChoose: retire }],
    };
    return (
        <>
            <Button
                kind="link"
                compact
                icon={way === 'archive' ? 'archive-outline' : 'trash-outline'}
                label={label}
                needsServer
                isBusy={action.isBusy}
                onPress={() => ask(question)}
            />
            <ErrorNotice {...action} />
        </>
    );
}

import type { Problem, Template } from '@nodmark/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { detailOf } from '../../api/client';
import { templatesApi } from '../../api/templates.api';
import { useAction } from '../../hooks/useAction';
import { askToDiscard } from '../../hooks/useUnsavedGuard';
import { showToast } from '../../stores/overlays.store';
import { Button } from '../common/Button';
import { Row } from '../common/Layout';
import { ErrorNotice } from '../common/Notice';
import { FooterButtons } from '../common/FooterButtons';
import type { Editor } from './useEditor';

interface Props {
    editor: Editor;
    onProblems: (problems: Problem[]) => void;
    onSaved: (template: Template) => void;
    onPublished: () => void;
}

export function EditorFooter({ editor, onProblems, onSaved, onPublished }: Props): ReactElement {
    const { t } = useTranslation();
    const action = useAction();
    const [lastAttempt, setLastAttempt] = useState<Parameters<typeof attempt>>(['save']);
    const { saved } = editor;

    function attempt(step: 'save' | 'publish', as?: 'copy'): void {
        setLastAttempt([step, as]);
        const problems = editor.problemsBefore(step);
        if (problems.length > 0) {
            onProblems(problems);
            return;
        }
        action.run(async () => {
            const stored = await editor.save(as);
            if (step === 'save') onSaved(stored);
            else await templatesApi.publish(stored).then(onPublished);
            showToast(t(`editor.done.${step}`));
        }, step);
    }

    return (
        <>
            <ErrorNotice error={action.error} retry={() => attempt(...lastAttempt)} />
            {saved && detailOf(action.error)?.code === 'template_changed' && (
                <Row wrap>
                    <Button
                        kind="link"
                        compact
                        label={t('editor.loadTheirs')}
                        onPress={() =>
                            askToDiscard(() =>
                                action.run(() =>
                                    templatesApi.read(saved.id).then(editor.startOverFrom),
                                ),
                            )
                        }
                    />
                    <Button
                        kind="link"
                        compact
                        label={t('editor.saveCopy')}
                        onPress={() => attempt('save', 'copy')}
                    />
                </Row>
            )}
            <FooterButtons>
                <Button
                    kind="secondary"
                    flex={1}
                    label={t('common.saveDraft')}
                    needsServer
                    isBusy={action.running === 'save'}
                    onPress={() => attempt('save')}
                />
                <Button
                    flex={1}
                    label={t('editor.publish')}
                    needsServer
                    isBusy={action.running === 'publish'}
                    onPress={() => attempt('publish')}
                />
            </FooterButtons>
        </>
    );
}

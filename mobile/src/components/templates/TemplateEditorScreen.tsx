import type { Problem, Template } from '@nodmark/core';
import { router, useLocalSearchParams } from 'expo-router';
import { useDeferredValue, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ScrollView } from 'react-native';
import { templatesApi } from '../../api/templates.api';
import { usePeople, type People } from '../../hooks/usePeople';
import { useResource } from '../../hooks/useResource';
import { useUnsavedGuard } from '../../hooks/useUnsavedGuard';
import { useWide } from '../../hooks/useWide';
import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';
import { Beside } from '../common/Layout';
import { NotLoaded } from '../common/Loaded';
import { Notice } from '../common/Notice';
import { Screen } from '../common/Screen';
import { TopTabs } from '../common/TopTabs';
import { EditorFooter } from './EditorFooter';
import { FormPart } from './FormPart';
import { Preview } from './Preview';
import { ProblemList } from './ProblemList';
import { Retirement } from './Retirement';
import { useEditor } from './useEditor';
import { WorkflowPart } from './WorkflowPart';

const PARTS = ['form', 'workflow', 'preview'] as const;
type Part = (typeof PARTS)[number];

const partOf = ({ path }: Problem): Part => (/^(steps|branches)/.test(path) ? 'workflow' : 'form');

function TemplateEditor({
    template,
    people,
}: {
    template: Template | undefined;
    people: People;
}): ReactElement {
    const { t } = useTranslation();
    const isWide = useWide();
    const editor = useEditor(template, people);
    const { saved, problems } = editor;
    const guard = useUnsavedGuard(editor.isUnsaved);
    const scroller = useRef<ScrollView>(null);
    // The preview may lag a keystroke behind, so that it never slows typing.
    const previewed = useDeferredValue(editor.settled);

    // A computer shows the preview beside the other two parts.
    const parts = PARTS.filter((value) => !isWide || value !== 'preview');
    const { tab } = useLocalSearchParams();
    const part = parts.find((value) => value === tab) ?? 'form';
    const tabs = parts.map((value) => ({
        value,
        label: t(`editor.part.${value}`),
        count: problems.filter((problem) => partOf(problem) === value).length,
    }));

    function show(next: Part): void {
        router.setParams({ tab: next });
        scroller.current?.scrollTo({ y: 0, animated: false });
    }

    function leave(): void {
        guard.lift();
        router.dismissTo('/templates');
    }

    return (
        <Screen
            title={saved?.name ?? t('templates.new')}
            backTo="/templates"
            twoColumns
            scrollRef={scroller}
            toolbar={<TopTabs tabs={tabs} value={part} onChange={show} />}
            footer={
                <EditorFooter
                    editor={editor}
                    onProblems={(found) => show(found.map(partOf)[0] ?? part)}
                    onSaved={({ id }) => router.setParams({ id })}
                    onPublished={leave}
                />
            }
        >
            <ProblemList editor={editor} />
            {saved && saved.status !== 'draft' && (
                <Notice
                    tone="quiet"
                    title={t(`editor.state.${saved.status}`, { version: saved.version })}
                />
            )}
            <Beside
                main={
                    <>
                        {part === 'workflow' && <WorkflowPart editor={editor} />}
                        {part === 'form' && (
                            <>
                                <FormPart editor={editor} />
                                <Button
                                    kind="secondary"
                                    icon="arrow-forward"
                                    label={t('editor.toWorkflow')}
                                    onPress={() => show('workflow')}
                                />
                                {saved && <Retirement template={saved} onDone={leave} />}
                            </>
                        )}
                    </>
                }
                side={
                    // Hidden rather than removed, so that it keeps its sample values.
                    <View style={!isWide && part !== 'preview' && styles.hidden}>
                        <Preview
                            definition={previewed}
                            members={people.members}
                            pathFirst={part === 'workflow'}
                        />
                    </View>
                }
            />
        </Screen>
    );
}

export function TemplateEditorScreen(): ReactElement {
    const { t } = useTranslation();
    // Saving a new template gives the address its id, and the editor carries on.
    const [id] = useState(useLocalSearchParams<{ id: string }>().id);
    const people = usePeople();
    const templates = useResource(templatesApi.all);
    const template = templates.data?.find((candidate) => candidate.id === id);

    if (people.data && (template || id === 'new'))
        return <TemplateEditor template={template} people={people.data} />;
    return (
        <Screen title={t('nav.templates')} backTo="/templates">
            {people.data && templates.data ? (
                <EmptyState
                    icon="documents-outline"
                    title={t('refusals.not_found')}
                    message={t('form.chooseAnother')}
                />
            ) : (
                <NotLoaded reading={people.data ? templates : people} />
            )}
        </Screen>
    );
}

const styles = StyleSheet.create({
    hidden: { display: 'none' },
});

import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../common/Button';
import { FieldMessage } from '../common/FieldFrame';
import { IconTile } from '../common/Icon';
import { Card, Row, Section } from '../common/Layout';
import { Text } from '../common/Text';
import {
    newBranch,
    newStep,
    patched,
    withEachStepList,
    without,
    withSteps,
    type Tracked,
    type TrackedBranch,
} from './blueprint';
import { ItemRow } from './ItemRow';
import { RuleSheet, sentenceOf } from './RuleSheet';
import { StepList } from './StepList';
import { StepSheet } from './StepSheet';
import type { Editor } from './useEditor';

/** The Workflow Editor: the steps, and the rules that add more. */
export function WorkflowPart({ editor }: { editor: Editor }): ReactElement {
    const { t } = useTranslation();
    const { blueprint, settled, edit } = editor;
    const { steps, branches } = blueprint;
    /** A new item itself, which is dropped again if it is closed untouched, or just a uid. */
    const [opened, setOpened] = useState<Tracked | null>(null);
    const step = [...steps, ...branches.flatMap((branch) => branch.steps)].find(
        ({ uid }) => uid === opened?.uid,
    );
    const rule = branches.find(({ uid }) => uid === opened?.uid);

    const open = (uid: string): void => setOpened({ uid });
    const changeRule = (uid: string, changes: Partial<TrackedBranch>): void =>
        edit((now) => ({ branches: patched(now.branches, uid, changes) }));
    const removeRule = (uid: string): void =>
        edit((now) => ({ branches: without(now.branches, uid) }));

    function addStep(to?: TrackedBranch): void {
        const added = newStep();
        if (to) changeRule(to.uid, { steps: [...to.steps, added] });
        else edit(() => ({ steps: [...steps, added] }));
        setOpened(added);
    }

    function addRule(): void {
        const added = newBranch(steps.length);
        edit(() => ({ branches: [...branches, added] }));
        setOpened(added);
    }

    function close(): void {
        setOpened(null);
        if (step === opened)
            edit((now) => withEachStepList(now, (list) => without(list, step.uid)));
        else if (rule === opened) removeRule(rule.uid);
        else if (rule?.steps.length === 0) addStep(rule);
    }

    return (
        <>
            <Section title={t('workflow.steps')}>
                <Text variant="small" muted>
                    {t('workflow.stepsHint')}
                </Text>
                <StepList
                    editor={editor}
                    steps={steps}
                    onChange={(changed) => edit((now) => withSteps(now, changed))}
                    onOpen={open}
                />
                <FieldMessage error={editor.messagesAt().steps} />
                <Button kind="add" icon="add" label={t('workflow.addStep')} onPress={addStep} />
            </Section>
            <Section title={t('workflow.rules')}>
                <Text variant="small" muted>
                    {t('workflow.rulesHint')}
                </Text>
                {branches.map((branch) => (
                    <Card key={branch.uid} gap={8}>
                        <Row gap={10}>
                            <IconTile name="git-branch-outline" size={36} />
                            <ItemRow
                                name={sentenceOf(branch, settled)}
                                summary={branch.label}
                                messages={editor.messagesAt(branch.uid)}
                                onEdit={() => open(branch.uid)}
                                onRemove={() => removeRule(branch.uid)}
                            />
                        </Row>
                        <StepList
                            editor={editor}
                            steps={branch.steps}
                            onChange={(changed) => changeRule(branch.uid, { steps: changed })}
                            onOpen={open}
                        />
                        <Button
                            kind="link"
                            compact
                            icon="add"
                            label={t('workflow.addRuleStep')}
                            onPress={() => addStep(branch)}
                        />
                    </Card>
                ))}
                <Button kind="add" icon="add" label={t('workflow.addRule')} onPress={addRule} />
            </Section>
            {step && (
                <StepSheet
                    editor={editor}
                    item={step}
                    onChange={(changes) =>
                        edit((now) =>
                            withEachStepList(now, (list) => patched(list, step.uid, changes)),
                        )
                    }
                    onClose={close}
                />
            )}
            {rule && (
                <RuleSheet
                    editor={editor}
                    item={rule}
                    onChange={(changes) => changeRule(rule.uid, changes)}
                    onClose={close}
                />
            )}
        </>
    );
}

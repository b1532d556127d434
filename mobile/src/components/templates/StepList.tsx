import type { Step } from '@nodmark/core';
import { t } from 'i18next';
import type { ReactElement } from 'react';
import { factsOf } from '../timeline/stepFacts';
import { without, type Tracked } from './blueprint';
import { ItemRow } from './ItemRow';
import { SortableList } from './SortableList';
import { describeReach } from './stepReach';
import type { Editor } from './useEditor';

const nameOf = (step: Step): string => step.name || t('workflow.unnamed');

interface Props {
    editor: Editor;
    steps: Tracked<Step>[];
    onChange: (steps: Tracked<Step>[]) => void;
    onOpen: (uid: string) => void;
}

export function StepList({ editor, steps, onChange, onOpen }: Props): ReactElement {
    function summaryOf(step: Step): string {
        const copies =
            step.ccIds.length > 0 ? [t('workflow.ccCount', { people: step.ccIds.length })] : [];
        return [describeReach(step, editor.people).who, ...factsOf(step, 0), ...copies].join(' · ');
    }

    return (
        <SortableList
            items={steps}
            nameOf={nameOf}
            onReorder={onChange}
            renderItem={(step) => (
                <ItemRow
                    name={nameOf(step)}
                    summary={summaryOf(step)}
                    messages={editor.messagesAt(step.uid)}
                    onEdit={() => onOpen(step.uid)}
                    onRemove={() => onChange(without(steps, step.uid))}
                />
            )}
        />
    );
}

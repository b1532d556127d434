import {
    circumstancesOf,
    isPending,
    memberIdsInStep,
    type ApprovalRequest,
    type HistoryEntry,
    type RequestStep,
    type Task,
} from '@nodmark/core';
import { t } from 'i18next';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { usePeople } from '../../hooks/usePeople';
import { describeCondition } from '../../i18n/describe';
import { formatTime } from '../../i18n/format';
import { Button } from '../common/Button';
import { Card } from '../common/Layout';
import { Text } from '../common/Text';
import { StepAhead } from './PathPreview';
import { factsOf } from './stepFacts';
import { StepNode, type NodeState } from './StepNode';
import { TaskLine } from './TaskLine';

/** A group larger than this folds into one line. */
const UNFOLDED = 3;

function stateOf({ status, currentStepIndex }: ApprovalRequest, index: number): NodeState {
    if (index > currentStepIndex) return 'ahead';
    if (index < currentStepIndex || status === 'approved') return 'done';
    return status === 'in_progress' ? 'current' : status;
}

/** What happened at a step that its tasks do not already tell. */
function noteOf({ action, actorName, leaver, newcomer, comment, at }: HistoryEntry): string[] {
    const replace = {
        actor: actorName,
        leaver: leaver?.name,
        newcomer: newcomer?.name,
        reason: comment,
    };
    const kind = action === 'deactivated' && newcomer ? 'handedOver' : action;
    if (
        kind !== 'added' &&
        kind !== 'replaced' &&
        kind !== 'handedOver' &&
        kind !== 'reminded' &&
        kind !== 'withdrawn'
    )
        return [];
    return [`${t(`timeline.note.${kind}`, { replace })} · ${formatTime(at)}`];
}

function notesOf({ history }: ApprovalRequest, { tasks }: RequestStep, index: number): string[] {
    const falls = (['fallback', 'independence_waived'] as const).filter((origin) =>
        tasks.some((task) => task.origin === origin),
    );
    return [
        ...falls.map((origin) => t(`timeline.note.${origin}`)),
        ...history.filter((entry) => entry.stepIndex === index).flatMap(noteOf),
    ];
}

const wasNotNeeded = ({ skipReason }: Task): boolean =>
    skipReason === 'other_approved' ||
    skipReason === 'other_rejected' ||
    skipReason === 'withdrawn';

function StepTasks({ tasks, applicantId }: { tasks: Task[]; applicantId: string }): ReactElement {
    const [isUnfolded, setUnfolded] = useState(false);
    const waiting = tasks.filter((task) => isPending(task) && !task.takenAt);
    // A step has people waiting, or people who were not needed, and never both.
    const crowd = [...waiting, ...tasks.filter(wasNotNeeded)];
    const foldable = waiting.length > 0 ? waiting.slice(UNFOLDED) : crowd;
    const folded = !isUnfolded && foldable.length > UNFOLDED ? foldable.length : 0;
    const shown = [
        ...tasks.filter((task) => !crowd.includes(task)),
        ...crowd.slice(0, crowd.length - folded),
    ];

    return (
        <>
            {shown.map((task) => (
                <TaskLine key={task.id} task={task} applicantId={applicantId} />
            ))}
            {folded > 0 && (
                <Button
                    kind="link"
                    compact
                    icon="chevron-down"
                    label={t(
                        waiting.length > 0 ? 'timeline.othersWaiting' : 'timeline.othersNotNeeded',
                        { others: folded },
                    )}
                    onPress={() => setUnfolded(true)}
                    style={styles.unfold}
                />
            )}
        </>
    );
}

export function RequestTimeline({ request }: { request: ApprovalRequest }): ReactElement {
    const { steps, fields, applicantId, applicantName, createdAt } = request;
    const directory = usePeople().data?.directory;
    const given = directory && circumstancesOf(request, directory);

    return (
        <Card role="list" aria-label={t('timeline.title')} gap={0}>
            <StepNode
                state="done"
                title={t('timeline.submitted')}
                facts={[applicantName, formatTime(createdAt)]}
            />
            {steps.map((step, index) => {
                const state = stateOf(request, index);
                const isLast = index === steps.length - 1;
                if (state === 'ahead' && request.status === 'in_progress') {
                    return <StepAhead key={index} {...{ step, fields, given, isLast }} />;
                }
                return (
                    <StepNode
                        key={index}
                        state={state}
                        title={step.name}
                        facts={
                            state === 'ahead'
                                ? [t('timeline.notReached')]
                                : factsOf(step, memberIdsInStep(step).length)
                        }
                        condition={step.rule && describeCondition(step.rule, fields)}
                        isLast={isLast}
                    >
                        <StepTasks tasks={step.tasks} applicantId={applicantId} />
                        {notesOf(request, step, index).map((note, position) => (
                            <Text key={position} variant="caption" muted>
                                {note}
                            </Text>
                        ))}
                    </StepNode>
                );
            })}
        </Card>
    );
}

const styles = StyleSheet.create({
    unfold: { alignSelf: 'flex-start' },
});

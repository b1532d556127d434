import {
    pendingTaskOf,
    tasksOf,
    type Approval,
    type ApprovalRequest,
    type Task,
} from '@nodmark/core';
import { t } from 'i18next';
import { useState } from 'react';
import { requestsApi } from '../../api/requests.api';
import { useMe } from '../../hooks/useMe';
import { buzz } from '../../services/haptics';
import { newId } from '../../services/newId';
import { showToast } from '../../stores/overlays.store';

export interface Decision {
    /** The viewer's open task, if they have one. */
    task: Task | undefined;
    /** Their task that ended without them. */
    overtaken: Task | undefined;
    /** Outlives the task, so that being too late loses nothing. */
    comment: string;
    setComment: (comment: string) => void;
    approve: (task: Task, signing?: Approval) => Promise<void>;
    reject: (task: Task) => Promise<void>;
}

export function useDecision(request: ApprovalRequest): Decision {
    const { member } = useMe();
    const task = pendingTaskOf(request, member.id);
    const [comment, setComment] = useState('');
    // With one key for each task, a retry after a time-out decides once.
    const [keyStem] = useState(newId);

    // Someone in two steps running may find that a new task has taken their old one's place.
    const [seenOpenIds, setSeenOpenIds] = useState<string[]>([]);
    if (task && !seenOpenIds.includes(task.id)) setSeenOpenIds([...seenOpenIds, task.id]);
    const lastEnded = tasksOf(request).findLast(
        (own) => own.approverId === member.id && own !== task,
    );
    const wasOvertaken =
        lastEnded?.skippedBy &&
        lastEnded.skippedBy.id !== member.id &&
        (!task || seenOpenIds.includes(lastEnded.id));

    return {
        task,
        overtaken: wasOvertaken ? lastEnded : undefined,
        comment,
        setComment,
        async approve({ id }, signing) {
            await requestsApi.approve(id, { ...signing, comment }, keyStem + id);
            setComment('');
            buzz('Success');
            showToast(t(signing ? 'decision.signed' : 'outcome.own.approved'));
        },
        async reject({ id }) {
            await requestsApi.reject(id, comment, keyStem + id);
            buzz('Warning');
            showToast(t('outcome.own.rejected'));
        },
    };
}

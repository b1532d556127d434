import {
    barToJoining,
    currentStepOf,
    isPending,
    reassignmentSchema,
    type ApprovalRequest,
} from '@nodmark/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { requestsApi } from '../../api/requests.api';
import { orEmpty, useForm } from '../../hooks/useForm';
import type { People } from '../../hooks/usePeople';
import { FormSheet } from '../common/FormSheet';
import { SelectField } from '../common/SelectField';
import { TextField } from '../common/TextField';
import { optionsOfMembers } from '../members/memberOptions';

interface Props {
    request: ApprovalRequest;
    people: People;
    onClose: () => void;
}

export function ReassignSheet({ request, people, onClose }: Props): ReactElement {
    const { t } = useTranslation();
    const step = currentStepOf(request);
    const eligible = people.members.filter(
        ({ id }) => !barToJoining(request, id, people.directory),
    );
    const form = useForm(
        reassignmentSchema,
        {
            stepIndex: request.currentStepIndex,
            memberId: '',
            replacesTaskId: null as string | null,
            reason: '',
        },
        (details) => requestsApi.reassign(request.id, details).then(onClose),
    );

    return (
        <FormSheet title={t('reassign.title')} form={form} onClose={onClose}>
            <SelectField
                label={t('reassign.change', { step: step.name })}
                options={[
                    { value: '', label: t('reassign.add') },
                    ...step.tasks.filter(isPending).map(({ id, approverName: name }) => ({
                        value: id,
                        label: t('reassign.replace', { name }),
                    })),
                ]}
                {...orEmpty(form.bind('replacesTaskId'))}
            />
            <SelectField
                label={t('reassign.newcomer')}
                required
                options={optionsOfMembers(eligible)}
                {...form.bind('memberId')}
            />
            <TextField
                label={t('decision.reason')}
                hint={t('reassign.reasonHint')}
                required
                multiline
                {...form.bind('reason')}
            />
        </FormSheet>
    );
}

import { memberChangeSchema, type Member } from '@nodmark/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { membersApi } from '../../api/members.api';
import { orEmpty, useForm } from '../../hooks/useForm';
import { showToast } from '../../stores/overlays.store';
import { FormSheet } from '../common/FormSheet';
import { Notice } from '../common/Notice';
import { SelectField } from '../common/SelectField';
import { optionsOfMembers } from './memberOptions';

export function DeactivateSheet({
    member,
    members,
    onClose,
}: {
    member: Member;
    members: Member[];
    onClose: () => void;
}): ReactElement {
    const { t } = useTranslation();
    const form = useForm(
        memberChangeSchema,
        { successorId: member.successorId },
        async (handover) => {
            await membersApi.change(member.id, { ...handover, active: false });
            showToast(t('members.wasDeactivated'));
            onClose();
        },
    );
    return (
        <FormSheet
            title={t('members.deactivateTitle', { name: member.displayName })}
            kind="danger"
            label={t('members.deactivate')}
            form={form}
            onClose={onClose}
        >
            <Notice
                tone="waiting"
                title={t('members.deactivateWarning')}
                message={t('members.deactivateMessage')}
            />
            <SelectField
                label={t('members.successor')}
                hint={t('members.successorHint')}
                options={[
                    { value: '', label: t('members.anAdmin') },
                    ...optionsOfMembers(members, member.id),
                ]}
                {...orEmpty(form.bind('successorId'))}
            />
        </FormSheet>
    );
}

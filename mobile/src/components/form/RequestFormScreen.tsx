import type { ApprovalRequest, Template } from '@nodmark/core';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { requestsApi } from '../../api/requests.api';
import { templatesApi } from '../../api/templates.api';
import { useResource } from '../../hooks/useResource';
import { newId } from '../../services/newId';
import { useDrafts, type Draft } from '../../stores/drafts.store';
import { currentMemberId } from '../../stores/session.store';
import { EmptyState } from '../common/EmptyState';
import { NotLoaded } from '../common/Loaded';
import { Screen } from '../common/Screen';
import { RequestForm } from './RequestForm';
import { typedAgain } from './typedValues';

function newDraft(template: Template, earlier?: ApprovalRequest): Draft {
    return {
        format: 1,
        id: newId(),
        memberId: currentMemberId(),
        idempotencyKey: newId(),
        template: earlier
            ? { ...template, version: earlier.templateVersion, fields: earlier.fields }
            : template,
        typed: earlier ? typedAgain(earlier, template.fields) : {},
        files:
            earlier?.attachments.map((file) => ({
                ...file,
                isOnDevice: false,
                uploadId: file.id,
            })) ?? [],
        resubmitOf: earlier?.id ?? null,
        savedAt: '',
    };
}

/** Works out what the form starts from: nothing, a saved draft, or a request to resubmit. */
export function RequestFormScreen(): ReactElement {
    const { t } = useTranslation();
    const params = useLocalSearchParams<{ templateId: string; draft?: string; from?: string }>();
    const [initial, setInitial] = useState<Draft>();
    const { drafts } = useDrafts();
    const templates = useResource(templatesApi.published);
    const earlier = useResource(params.from && !initial ? requestsApi.one(params.from) : null);
    const published = templates.data?.find(({ id }) => id === params.templateId);

    if (initial) return <RequestForm initial={initial} published={published} />;
    if (drafts && templates.data) {
        const saved = drafts.find(({ id }) => id === params.draft);
        if (saved) setInitial(saved);
        else if (published && (!params.from || earlier.data))
            setInitial(newDraft(published, earlier.data));
    }
    return (
        <Screen title={t('nav.newRequest')} backTo="/new">
            {templates.data && !published ? (
                <EmptyState
                    icon="archive-outline"
                    title={t('refusals.template_unavailable')}
                    message={t('form.chooseAnother')}
                />
            ) : (
                <NotLoaded reading={templates.data ? earlier : templates} />
            )}
        </Screen>
    );
}

import { buildPath, type Problem, type Template } from '@nodmark/core';
import { router, useNavigation } from 'expo-router';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';
import { detailOf } from '../../api/client';
import { templatesApi } from '../../api/templates.api';
import { useAction } from '../../hooks/useAction';
import { useResource } from '../../hooks/useResource';
import { messagesOf, messagesOfError } from '../../i18n/describe';
import { formatNames } from '../../i18n/format';
import type { Draft } from '../../stores/drafts.store';
import { showToast } from '../../stores/overlays.store';
import { Button } from '../common/Button';
import { FooterButtons } from '../common/FooterButtons';
import { Beside, Row, Section } from '../common/Layout';
import { ErrorNotice, Notice } from '../common/Notice';
import { Screen } from '../common/Screen';
import { ExpiryNotice } from '../organisation/ExpiryNotice';
import { PathPreview } from '../timeline/PathPreview';
import { FormChanges } from './FormChanges';
import { FormFields } from './FormFields';
import { submitDraft, type UploadProgress } from './submitDraft';
import { readForm } from './typedValues';
import { UploadBar } from './UploadBar';
import { useDraft } from './useDraft';

/** Something left out or half typed is no fault until the user tries to submit. */
const isUnfinished = ({ code }: Problem): boolean =>
    code === 'required' || code === 'formula_no_result' || code === 'not_a_number';

interface Props {
    initial: Draft;
    /** The version that takes submissions now, if there still is one. */
    published: Template | undefined;
}

export function RequestForm({ initial, published }: Props): ReactElement {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const template = published ?? initial.template;
    const { fields } = template;
    const action = useAction();
    const { draft, form, save, saveThen, allowLeaving, renewKey } = useDraft(
        initial,
        template,
        action,
    );
    const copiesLast = fields.some(({ type, copyFrom }) => type === 'copy' && copyFrom === 'last');
    const lastValues = useResource(copiesLast ? templatesApi.lastValues(template.id) : null);
    const [hasTried, setTried] = useState(false);
    const [progress, setProgress] = useState<UploadProgress | null>(null);
    const scroller = useRef<ScrollView>(null);

    // The notice about a new version is at the top.
    useEffect(() => void scroller.current?.scrollTo({ y: 0 }), [template.version]);

    const reading = readForm(fields, form.entries, lastValues.data);
    const problems = reading.problems.filter((problem) => hasTried || !isUnfinished(problem));
    const messages = { ...messagesOfError(action.error), ...messagesOf(problems) };
    const faultyLabels = fields
        .filter(({ key }) => messages[`values.${key}`])
        .map(({ label }) => label);
    const alreadySentId = detailOf(action.error)?.params?.requestId;

    function submit(): void {
        setTried(true);
        if (reading.problems.length > 0) return;

        action.run(async () => {
            const request = await submitDraft(draft, lastValues.data, {
                save,
                onProgress: setProgress,
            });
            showToast(t('form.submitted'));
            allowLeaving();
            if (navigation.isFocused()) router.replace(`/request/${request.id}`);
        }, 'submit');
    }

    const footer = (
        <>
            {hasTried && faultyLabels.length > 0 ? (
                <Notice
                    tone="bad"
                    title={t('form.check', { fields: formatNames(faultyLabels, 3) })}
                />
            ) : (
                <ErrorNotice error={action.error} retry={hasTried ? submit : action.retry} />
            )}
            {alreadySentId !== undefined && (
                <Row wrap>
                    <Button
                        kind="link"
                        compact
                        label={t('form.openSent')}
                        onPress={() => router.push(`/request/${alreadySentId}`)}
                    />
                    <Button
                        kind="link"
                        compact
                        label={t('form.treatAsNew')}
                        onPress={() => {
                            renewKey();
                            action.clear();
                        }}
                    />
                </Row>
            )}
            {progress && <UploadBar {...progress} />}
            <FooterButtons>
                <Button
                    kind="secondary"
                    flex={1}
                    label={t('common.save')}
                    isBusy={action.running === 'save'}
                    onPress={() => saveThen(() => showToast(t('form.draftSaved')))}
                />
                <Button
                    flex={2}
                    label={t('form.submit')}
                    needsServer
                    disabled={!published}
                    isBusy={action.running === 'submit'}
                    onPress={submit}
                />
            </FooterButtons>
        </>
    );

    return (
        <Screen title={template.name} backTo="/new" twoColumns footer={footer} scrollRef={scroller}>
            <ExpiryNotice />
            {!published && <Notice tone="waiting" title={t('refusals.template_unavailable')} />}
            <FormChanges before={initial.template} after={template} entries={form.entries} />
            <Beside
                main={
                    <Section title={t('form.details')}>
                        <FormFields
                            fields={fields}
                            form={form}
                            reading={reading}
                            messages={messages}
                        />
                    </Section>
                }
                side={
                    <Section title={t('timeline.path')}>
                        <PathPreview
                            path={buildPath(template, reading.values)}
                            fields={fields}
                            applicantId={draft.memberId}
                        />
                    </Section>
                }
            />
        </Screen>
    );
}

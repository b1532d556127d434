import { buildPath, type Template } from '@nodmark/core';
import { useEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';
import type { Draft } from '../../stores/drafts.store';
import { Beside, Section } from '../common/Layout';
import { Notice } from '../common/Notice';
import { Screen } from '../common/Screen';
import { ExpiryNotice } from '../organisation/ExpiryNotice';
import { PathPreview } from '../timeline/PathPreview';
import { FormChanges } from './FormChanges';
import { FormFields } from './FormFields';
import { FormSession, useFormSession } from './FormSession';
import { SubmitBar } from './SubmitBar';

function Inputs(): ReactElement {
    const { draft, form, reading, messages } = useFormSession();
    return (
        <FormFields
            fields={draft.template.fields}
            form={form}
            reading={reading}
            messages={messages}
        />
    );
}

function Path(): ReactElement {
    const { draft, reading } = useFormSession();
    const { template, memberId } = draft;
    return (
        <PathPreview
            path={buildPath(template, reading.values)}
            fields={template.fields}
            applicantId={memberId}
        />
    );
}

interface Props {
    initial: Draft;
    /** The version that takes submissions now, if there still is one. */
    published: Template | undefined;
}

export function RequestForm({ initial, published }: Props): ReactElement {
    const { t } = useTranslation();
    const template = published ?? initial.template;

    // The notice about a new version is at the top.
    const scroller = useRef<ScrollView>(null);
    useEffect(() => void scroller.current?.scrollTo({ y: 0 }), [template.version]);

    return (
        <FormSession initial={initial} template={template}>
            <Screen
                title={template.name}
                backTo="/new"
                twoColumns
                footer={<SubmitBar isOpen={published !== undefined} />}
                scrollRef={scroller}
            >
                <ExpiryNotice />
                {!published && <Notice tone="waiting" title={t('refusals.template_unavailable')} />}
                {template.version !== initial.template.version && (
                    <FormChanges before={initial.template} />
                )}
                <Beside
                    main={
                        <Section title={t('form.details')}>
                            <Inputs />
                        </Section>
                    }
                    side={
                        <Section title={t('timeline.path')}>
                            <Path />
                        </Section>
                    }
                />
            </Screen>
        </FormSession>
    );
}

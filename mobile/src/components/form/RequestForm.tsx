import { buildPath, type Template } from '@nodmark/core';
import { useEffect, useEffectEvent, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ScrollView } from 'react-native';
import { requestsApi } from '../../api/requests.api';
import { useResource } from '../../hooks/useResource';
import type { Draft } from '../../stores/drafts.store';
import { Beside, Section } from '../common/Layout';
import { Notice } from '../common/Notice';
import { Screen } from '../common/Screen';
import { RejectionNotice } from '../detail/RejectionNotice';
import { ExpiryNotice } from '../organisation/ExpiryNotice';
import { PathPreview } from '../timeline/PathPreview';
import { FormChanges } from './FormChanges';
import { FormFields } from './FormFields';
import { FormSession, useFormSession } from './FormSession';
import { SubmitBar } from './SubmitBar';

function Inputs({ onFault }: { onFault: (field: View) => void }): ReactElement {
    const { draft, form, reading, messages, tries } = useFormSession();
    const fault = useRef<View>(null);
    const reportFault = useEffectEvent(() => fault.current && onFault(fault.current));
    useEffect(() => {
        if (tries > 0) reportFault();
    }, [tries]);

    return (
        <FormFields
            fields={draft.template.fields}
            form={form}
            reading={reading}
            messages={messages}
            faultRef={fault}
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
    const earlier = useResource(initial.resubmitOf ? requestsApi.one(initial.resubmitOf) : null);

    // The notice about a new version is at the top.
    const scroller = useRef<ScrollView>(null);
    useEffect(() => void scroller.current?.scrollTo({ y: 0 }), [template.version]);

    const content = useRef<View>(null);
    function scrollToField(field: View): void {
        if (content.current)
            field.measureLayout(content.current, (_x, y) => scroller.current?.scrollTo({ y }));
    }

    return (
        <FormSession initial={initial} template={template}>
            <Screen
                title={template.name}
                backTo="/new"
                twoColumns
                footer={<SubmitBar isOpen={published !== undefined} />}
                scrollRef={scroller}
            >
                <View ref={content} style={styles.content}>
                    <ExpiryNotice />
                    {earlier.data && <RejectionNotice request={earlier.data} />}
                    {!published && (
                        <Notice tone="waiting" title={t('refusals.template_unavailable')} />
                    )}
                    {template.version !== initial.template.version && (
                        <FormChanges before={initial.template} />
                    )}
                    <Beside
                        main={
                            <Section title={t('form.details')}>
                                <Inputs onFault={scrollToField} />
                            </Section>
                        }
                        side={
                            <Section title={t('timeline.path')}>
                                <Path />
                            </Section>
                        }
                    />
                </View>
            </Screen>
        </FormSession>
    );
}

const styles = StyleSheet.create({
    content: { gap: 20 },
});

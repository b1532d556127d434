import { keyValuesOf } from '@nodmark/core';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { formatTime } from '../../i18n/format';
import { deleteDraft, useDrafts, type Draft } from '../../stores/drafts.store';
import { ask } from '../../stores/overlays.store';
import { IconButton } from '../common/Button';
import { IconTile } from '../common/Icon';
import { Card, Column, layout, Section } from '../common/Layout';
import { MenuRow } from '../common/MenuRow';
import { summaryOf } from '../requests/RequestCard';
import { readForm } from './typedValues';

function DraftCard({ draft }: { draft: Draft }): ReactElement {
    const { t } = useTranslation();
    const { id, name, fields } = draft.template;
    const summary = summaryOf(keyValuesOf(fields, readForm(fields, draft).values));

    function askToDelete(): void {
        ask({
            title: t('form.deleteDraft'),
            message: t('form.deleteDraftMessage', { name }),
            answers: [
                {
                    label: t('common.delete'),
                    isDestructive: true,
                    onChoose: () => void deleteDraft(draft),
                },
            ],
        });
    }

    return (
        <Card gap={4} style={layout.row}>
            <Column fill>
                <MenuRow
                    picture={<IconTile name="create-outline" tone="waiting" />}
                    title={name}
                    subtitle={[summary, t('form.savedAt', { time: formatTime(draft.savedAt) })]
                        .filter(Boolean)
                        .join('\n')}
                    onPress={() => router.push(`/form/${id}?draft=${draft.id}`)}
                />
            </Column>
            <IconButton icon="trash-outline" label={t('form.deleteDraft')} onPress={askToDelete} />
        </Card>
    );
}

export function DraftList(): ReactElement | null {
    const { t } = useTranslation();
    const { drafts } = useDrafts();
    if (!drafts?.length) return null;
    return (
        <Section title={t('form.drafts')}>
            {drafts.map((draft) => (
                <DraftCard key={draft.id} draft={draft} />
            ))}
        </Section>
    );
}

import type { Template, TemplateStatus } from '@nodmark/core';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { templatesApi } from '../../api/templates.api';
import { glyphOf } from '../../constants/templateIcons';
import type { Tone } from '../../constants/theme';
import { useResource } from '../../hooks/useResource';
import { formatTime } from '../../i18n/format';
import { Button } from '../common/Button';
import { CardList } from '../common/CardList';
import { EmptyState } from '../common/EmptyState';
import { IconTile } from '../common/Icon';
import { Loaded } from '../common/Loaded';
import { MenuRow } from '../common/MenuRow';
import { Screen } from '../common/Screen';

const TONES: Record<TemplateStatus, Tone> = {
    draft: 'waiting',
    published: 'good',
    archived: 'quiet',
};

const isArchived = ({ status }: Template): boolean => status === 'archived';

function TemplateCard({ template }: { template: Template }): ReactElement {
    const { t } = useTranslation();
    const { id, name, icon, category, status, updatedAt, hasUnpublishedChanges } = template;
    return (
        <MenuRow
            isCard
            picture={
                <IconTile
                    name={glyphOf(icon)}
                    size={56}
                    tone={isArchived(template) ? 'quiet' : 'active'}
                />
            }
            title={name}
            subtitle={[category, formatTime(updatedAt)].filter(Boolean).join(' · ')}
            chips={[
                { label: t(`templates.status.${status}`), tone: TONES[status] },
                status === 'published' &&
                    hasUnpublishedChanges && { label: t('templates.unpublished'), tone: 'waiting' },
            ]}
            onPress={() => router.push(`/templates/${id}`)}
        />
    );
}

export function TemplatesScreen(): ReactElement {
    const { t } = useTranslation();
    const reading = useResource(templatesApi.all);
    return (
        <Screen title={t('nav.templates')} backTo="/me" holdsList>
            <Loaded reading={reading}>
                {(templates) => (
                    <CardList
                        rows={[...templates].sort(
                            (a, b) => Number(isArchived(a)) - Number(isArchived(b)),
                        )}
                        keyOf={(template) => template.id}
                        renderRow={(template) => <TemplateCard template={template} />}
                        header={
                            <Button
                                kind="add"
                                icon="add"
                                label={t('templates.new')}
                                onPress={() => router.push('/templates/new')}
                            />
                        }
                        empty={
                            <EmptyState
                                icon="documents-outline"
                                title={t('templates.noneTitle')}
                                message={t('templates.noneMessage')}
                            />
                        }
                        onRefresh={reading.reload}
                    />
                )}
            </Loaded>
        </Screen>
    );
}

import type { Template } from '@nodmark/core';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { templatesApi } from '../../api/templates.api';
import { glyphOf } from '../../constants/templateIcons';
import { useIsAdmin } from '../../hooks/useMe';
import { useResource } from '../../hooks/useResource';
import { useWide } from '../../hooks/useWide';
import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';
import { IconTile } from '../common/Icon';
import { layout, Section } from '../common/Layout';
import { Loaded } from '../common/Loaded';
import { Screen } from '../common/Screen';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import { ExpiryNotice } from '../organisation/ExpiryNotice';
import { DraftList } from './DraftList';

function TemplateGrid({ templates }: { templates: Template[] }): ReactElement {
    const width = useWide() ? '25%' : '50%';
    return (
        <View style={styles.grid}>
            {templates.map(({ id, name, icon }) => (
                <View key={id} style={[styles.cell, { width }]}>
                    <Touchable
                        label={name}
                        onPress={() => router.push(`/form/${id}`)}
                        style={[layout.card, styles.tile]}
                    >
                        <IconTile name={glyphOf(icon)} size={56} />
                        <Text variant="label" centered>
                            {name}
                        </Text>
                    </Touchable>
                </View>
            ))}
        </View>
    );
}

function Catalogue({ templates }: { templates: Template[] }): ReactElement | ReactElement[] {
    const { t } = useTranslation();
    const isAdmin = useIsAdmin();
    // Headings are in capitals, where "Finance" and "finance" would be two of the same.
    const categoryOf = ({ category }: Template): string =>
        (category || t('form.uncategorised')).toUpperCase();

    if (templates.length === 0) {
        return (
            <EmptyState
                icon="documents-outline"
                title={t('form.noForms')}
                message={t(isAdmin ? 'templates.noneMessage' : 'form.noFormsMessage')}
            >
                {isAdmin && (
                    <Button
                        icon="add"
                        label={t('templates.create')}
                        onPress={() => router.push('/templates/new')}
                    />
                )}
            </EmptyState>
        );
    }
    return [...new Set(templates.map(categoryOf))]
        .sort((a, b) => a.localeCompare(b))
        .map((category) => (
            <Section key={category} title={category}>
                <TemplateGrid
                    templates={templates.filter((template) => categoryOf(template) === category)}
                />
            </Section>
        ));
}

export function NewRequestScreen(): ReactElement {
    const { t } = useTranslation();
    const published = useResource(templatesApi.published);
    return (
        <Screen title={t('nav.newRequest')}>
            <ExpiryNotice />
            <DraftList />
            <Loaded reading={published}>
                {(templates) => <Catalogue templates={templates} />}
            </Loaded>
        </Screen>
    );
}

const styles = StyleSheet.create({
    grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -5 },
    cell: { padding: 5 },
    tile: { flexGrow: 1, alignItems: 'center', gap: 10 },
});

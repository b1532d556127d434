import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { membersApi } from '../../api/members.api';
import { templatesApi } from '../../api/templates.api';
import { useResource } from '../../hooks/useResource';
import { IconTile } from '../common/Icon';
import { Section } from '../common/Layout';
import { MenuRow } from '../common/MenuRow';

const FIRST_STEPS = [
    { name: 'invite', icon: 'people-outline', href: '/members' },
    { name: 'build', icon: 'documents-outline', href: '/templates/new' },
] as const;

/** What a new organisation's admin has still to do. */
export function GettingStarted(): ReactElement | null {
    const { t } = useTranslation();
    const isToDo = {
        invite: useResource(membersApi.all).data?.length === 1,
        build: useResource(templatesApi.published).data?.length === 0,
    };
    const steps = FIRST_STEPS.filter(({ name }) => isToDo[name]);
    if (steps.length === 0) return null;
    return (
        <Section title={t('home.gettingStarted')}>
            {steps.map(({ name, icon, href }) => (
                <MenuRow
                    key={name}
                    isCard
                    picture={<IconTile name={icon} size={56} />}
                    title={t(`home.${name}`)}
                    subtitle={t(`home.${name}Hint`)}
                    onPress={() => router.push(href)}
                />
            ))}
        </Section>
    );
}

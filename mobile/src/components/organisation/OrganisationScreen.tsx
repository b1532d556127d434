import { organisationChangeSchema } from '@nodmark/core';
import TIME_ZONES from '@vvo/tzdb/time-zones-names.json';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { organisationApi } from '../../api/organisation.api';
import { useForm } from '../../hooks/useForm';
import { useMe } from '../../hooks/useMe';
import { useUnsavedGuard } from '../../hooks/useUnsavedGuard';
import { showToast } from '../../stores/overlays.store';
import { SubmitButton } from '../common/FormSheet';
import { Beside, Card, Section } from '../common/Layout';
import { Screen } from '../common/Screen';
import { SelectField } from '../common/SelectField';
import { TextField } from '../common/TextField';
import { SubscriptionCard } from './SubscriptionCard';

function DetailsCard(): ReactElement {
    const { t } = useTranslation();
    const { name, timeZone } = useMe().organisation;
    const form = useForm(organisationChangeSchema, { name, timeZone }, async (change, resetTo) => {
        resetTo(await organisationApi.change(change));
        showToast(t('common.saved'));
    });
    useUnsavedGuard(form.isDirty);
    const zones = [...new Set([timeZone, 'UTC', ...TIME_ZONES])].sort();

    return (
        <Card gap={16}>
            <TextField
                label={t('organisation.name')}
                onSubmitEditing={form.submit}
                {...form.bind('name')}
            />
            <SelectField
                label={t('organisation.timeZone')}
                hint={t('organisation.timeZoneHint')}
                options={zones.map((value) => ({ value, label: value.replaceAll('_', ' ') }))}
                {...form.bind('timeZone')}
            />
            <SubmitButton form={form} kind="secondary" />
        </Card>
    );
}

export function OrganisationScreen(): ReactElement {
    const { t } = useTranslation();
    return (
        <Screen title={t('nav.organisation')} backTo="/me" twoColumns>
            <Beside
                main={
                    <Section title={t('subscription.title')}>
                        <SubscriptionCard />
                    </Section>
                }
                side={
                    <Section title={t('form.details')}>
                        <DetailsCard />
                    </Section>
                }
            />
        </Screen>
    );
}

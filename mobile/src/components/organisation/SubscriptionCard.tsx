import { purchaseSchema, type SubscriptionStatus } from '@nodmark/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { membersApi } from '../../api/members.api';
import type { Tone } from '../../constants/theme';
import { useAction } from '../../hooks/useAction';
import { useForm } from '../../hooks/useForm';
import { useMe } from '../../hooks/useMe';
import { useResource } from '../../hooks/useResource';
import { describeSubscription } from '../../i18n/describe';
import { useServices, type BillingStatus } from '../../services/appServices';
import { invalidate } from '../../stores/cache.store';
import { showToast } from '../../stores/overlays.store';
import { Chip } from '../common/Badges';
import { Button } from '../common/Button';
import { SubmitButton } from '../common/FormSheet';
import { Card, layout, Row } from '../common/Layout';
import { ErrorNotice, Notice } from '../common/Notice';
import { readNumber } from '../common/NumberField';
import { Text } from '../common/Text';
import { TextField } from '../common/TextField';

const TONES: Record<SubscriptionStatus, Tone> = {
    trial: 'waiting',
    active: 'good',
    expired: 'bad',
};

const typedPurchaseSchema = z
    .object({
        seats: z
            .string()
            .trim()
            .min(1)
            .transform((typed) => Number(readNumber(typed))),
    })
    .pipe(purchaseSchema);

export function SubscriptionChip({ status }: { status: BillingStatus }): ReactElement {
    return <Chip label={describeSubscription(status)} tone={TONES[status.subscriptionStatus]} />;
}

export function SubscriptionCard(): ReactElement {
    const { t } = useTranslation();
    const { billing } = useServices();
    const { organisation } = useMe();
    const { seats, requestedSeats } = organisation;
    const used = useResource(membersApi.all).data?.filter((member) => member.active).length ?? '…';
    const restoring = useAction();
    // Whatever the billing service says, what shows is the server's word.
    const form = useForm(
        typedPurchaseSchema,
        { seats: String(requestedSeats ?? seats) },
        async (order) => {
            await billing.purchase(order.seats);
            invalidate('organisation');
        },
    );

    async function restore(): Promise<void> {
        await billing.restore();
        invalidate('organisation');
        showToast(
            t('subscription.restored', { status: describeSubscription(await billing.getStatus()) }),
        );
    }

    return (
        <Card gap={16}>
            <Row wrap>
                <Text variant="strong" style={layout.fill}>
                    {t('subscription.seatsUsed', { used, seats })}
                </Text>
                <SubscriptionChip status={organisation} />
            </Row>
            {requestedSeats !== null && (
                <Notice
                    tone="active"
                    icon="hourglass-outline"
                    title={t('subscription.awaiting', { seats: requestedSeats })}
                    message={t('subscription.awaitingHint')}
                />
            )}
            <TextField
                label={t('subscription.seats')}
                hint={t('subscription.seatsHint')}
                purpose="count"
                onSubmitEditing={form.submit}
                {...form.bind('seats')}
            />
            <SubmitButton form={form} label={t('subscription.purchase')} />
            <Button
                kind="link"
                compact
                label={t('subscription.restore')}
                needsServer
                isBusy={restoring.isBusy}
                onPress={() => restoring.run(restore)}
            />
            <ErrorNotice {...restoring} />
        </Card>
    );
}

import { LIMITS } from '@nodmark/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { Button, IconButton } from '../common/Button';
import { RadioPills, TickField } from '../common/Choices';
import { Column, Row } from '../common/Layout';
import { TextField } from '../common/TextField';
import type { Signing } from './useSigning';

function KeptSignatureTools({
    signing: { kept, ink, shouldKeep, action },
}: {
    signing: Signing;
}): ReactElement {
    const { t } = useTranslation();
    const { strokes } = kept;
    if (!strokes) return <TickField label={t('signature.keep')} {...shouldKeep} />;
    return (
        <Row gap={4}>
            <Button
                kind="secondary"
                compact
                flex={1}
                icon="bookmark-outline"
                label={t('signature.useKept')}
                disabled={action.isBusy}
                onPress={() => ink.getState().replace(strokes)}
            />
            <IconButton
                icon="trash-outline"
                label={t('signature.forget')}
                onPress={() => void kept.forget()}
            />
        </Row>
    );
}

/** How to sign, and what that way needs. */
export function PadOptions({
    signing,
    needsPassword,
}: {
    signing: Signing;
    needsPassword: boolean;
}): ReactElement {
    const { t } = useTranslation();
    const { way, name, password, confirm } = signing;
    return (
        <Column gap={8}>
            <RadioPills
                label={t('signature.way')}
                options={[
                    { value: 'draw', label: t('signature.draw'), icon: 'pencil-outline' },
                    { value: 'type', label: t('signature.type'), icon: 'text-outline' },
                ]}
                {...way}
            />
            {way.value === 'type' ? (
                <TextField
                    label={t('signature.typedName')}
                    purpose="name"
                    maxLength={LIMITS.nameLength}
                    onSubmitEditing={confirm}
                    {...name}
                />
            ) : (
                <KeptSignatureTools signing={signing} />
            )}
            {needsPassword && (
                <TextField
                    label={t('signature.password')}
                    purpose="password"
                    onSubmitEditing={confirm}
                    {...password}
                />
            )}
        </Column>
    );
}

export function PadButtons({
    signing: { ink, way, name, action, confirm },
}: {
    signing: Signing;
}): ReactElement {
    const { t } = useTranslation();
    const hasInk = useStore(ink, (state) => state.strokes.length > 0);
    const isTyping = way.value === 'type';
    const cannotErase = action.isBusy || (isTyping ? name.value === '' : !hasInk);
    return (
        <>
            {!isTyping && (
                <Button
                    kind="secondary"
                    label={t('signature.undo')}
                    disabled={cannotErase}
                    onPress={ink.getState().undo}
                />
            )}
            <Button
                kind="secondary"
                label={t('signature.clear')}
                disabled={cannotErase}
                onPress={() => (isTyping ? name.onChange('') : ink.getState().replace([]))}
            />
            <Button
                kind="approve"
                flex={1}
                icon="checkmark"
                label={t('signature.confirm')}
                needsServer
                isBusy={action.isBusy}
                onPress={confirm}
            />
        </>
    );
}

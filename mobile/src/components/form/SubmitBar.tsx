import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { detailOf } from '../../api/client';
import { formatNames } from '../../i18n/format';
import { showToast } from '../../stores/overlays.store';
import { Button } from '../common/Button';
import { FooterButtons } from '../common/FooterButtons';
import { Row } from '../common/Layout';
import { ErrorNotice, Notice } from '../common/Notice';
import { useFormSession } from './FormSession';
import { UploadBar } from './UploadBar';

export function SubmitBar({ isOpen }: { isOpen: boolean }): ReactElement {
    const { t } = useTranslation();
    const { draft, messages, action, tries, progress, submit, saveThen, renewKey } =
        useFormSession();
    const hasTried = tries > 0;
    const faultyLabels = draft.template.fields
        .filter(({ key }) => hasTried && messages[`values.${key}`])
        .map(({ label }) => label);
    const alreadySentId = detailOf(action.error)?.params?.requestId;

    function treatAsNew(): void {
        renewKey();
        action.clear();
    }

    return (
        <>
            {faultyLabels.length > 0 ? (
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
                    <Button kind="link" compact label={t('form.treatAsNew')} onPress={treatAsNew} />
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
                    disabled={!isOpen}
                    isBusy={action.running === 'submit'}
                    onPress={submit}
                />
            </FooterButtons>
        </>
    );
}

import { LIMITS, type Field } from '@nodmark/core';
import { getDocumentAsync } from 'expo-document-picker';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction } from '../../hooks/useAction';
import { formatSize } from '../../i18n/format';
import type { DraftFile } from '../../stores/drafts.store';
import { Button, IconButton } from '../common/Button';
import { FieldFrame, FieldMessage } from '../common/FieldFrame';
import { IconTile } from '../common/Icon';
import { Column, Row } from '../common/Layout';
import { ErrorNotice } from '../common/Notice';
import { Text } from '../common/Text';
import { keepFile } from './keepFile';
import type { EntriesForm } from './useEntries';

interface Props {
    field: Field;
    form: EntriesForm;
    error: string | undefined;
    isSample?: boolean;
}

export function FileField({ field, form, error, isSample }: Props): ReactElement {
    const { t } = useTranslation();
    const { key, label, required, maxFiles = LIMITS.defaultFiles } = field;
    const files = form.entries.files.filter((file) => file.fieldKey === key);
    const [leftOut, setLeftOut] = useState<string[]>([]);
    const adding = useAction();

    async function add(): Promise<void> {
        const { assets } = await getDocumentAsync({ multiple: maxFiles > 1, base64: false });
        const kept: DraftFile[] = [];
        const reasons: string[] = [];
        for (const picked of assets ?? []) {
            const hasRoom = files.length + kept.length < maxFiles;
            const file = hasRoom && (await keepFile(picked, key));
            if (file) kept.push(file);
            else
                reasons.push(
                    t(hasRoom ? 'form.fileTooLarge' : 'form.noRoomForFile', { name: picked.name }),
                );
        }
        form.setFiles((all) => [...all, ...kept]);
        setLeftOut(reasons);
    }

    return (
        <FieldFrame
            label={label}
            required={required}
            error={error}
            hint={t('form.fileLimits', { count: maxFiles })}
        >
            {files.map(({ id, fileName, sizeBytes }) => (
                <Row key={id} gap={10}>
                    <IconTile name="document-attach-outline" size={40} tone="quiet" />
                    <Column fill gap={0}>
                        <Text variant="small">{fileName}</Text>
                        <Text variant="caption" muted>
                            {formatSize(sizeBytes)}
                        </Text>
                    </Column>
                    <IconButton
                        icon="close"
                        label={t('common.remove', { name: fileName })}
                        onPress={() => form.setFiles((all) => all.filter((file) => file.id !== id))}
                    />
                </Row>
            ))}
            {files.length < maxFiles && (
                <Button
                    kind="add"
                    icon="attach"
                    label={t('form.addFile')}
                    disabled={isSample}
                    isBusy={adding.isBusy}
                    onPress={() => adding.run(add)}
                />
            )}
            <FieldMessage error={leftOut.join('\n')} />
            <ErrorNotice {...adding} />
        </FieldFrame>
    );
}

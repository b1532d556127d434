import { valueAt, valueKindOf, type ApprovalRequest, type Attachment } from '@nodmark/core';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { uploadsApi } from '../../api/uploads.api';
import { colors } from '../../constants/theme';
import { useAction } from '../../hooks/useAction';
import { formatSize, formatValue } from '../../i18n/format';
import { Avatar, StatusChip } from '../common/Badges';
import { Button } from '../common/Button';
import { IconTile } from '../common/Icon';
import { Card, Column, Row } from '../common/Layout';
import { MenuRow } from '../common/MenuRow';
import { ErrorNotice } from '../common/Notice';
import { Text } from '../common/Text';

function AttachmentRow({ file }: { file: Attachment }): ReactElement {
    const { t } = useTranslation();
    const download = useAction();
    return (
        <>
            <MenuRow
                picture={<IconTile name="document-attach-outline" size={40} />}
                title={file.fileName}
                subtitle={download.isBusy ? t('common.loading') : formatSize(file.sizeBytes)}
                trailingIcon="download-outline"
                onPress={() => download.run(() => uploadsApi.download(file))}
            />
            <ErrorNotice {...download} />
        </>
    );
}

export function RequestValues({ request }: { request: ApprovalRequest }): ReactElement {
    const { t } = useTranslation();
    const { fields, values, attachments, applicantName } = request;
    return (
        <Card>
            <Row>
                <Avatar name={applicantName} size={44} />
                <Column fill gap={0}>
                    <Text variant="strong">{applicantName}</Text>
                    <Text variant="serial" muted selectable>
                        {request.serialNo}
                    </Text>
                </Column>
                <StatusChip status={request.status} />
            </Row>
            {fields.map((field) => {
                const kind = valueKindOf(field, fields);
                const files = attachments.filter((file) => file.fieldKey === field.key);
                return (
                    <Column key={field.key} gap={4} style={styles.field}>
                        <Text variant="caption" muted>
                            {field.label}
                        </Text>
                        {files.map((file) => (
                            <AttachmentRow key={file.id} file={file} />
                        ))}
                        {files.length === 0 && (
                            <Text variant={kind === 'number' ? 'amount' : 'body'} selectable>
                                {formatValue(kind, valueAt(values, field.key))}
                            </Text>
                        )}
                    </Column>
                );
            })}
            {(['resubmitOf', 'resubmittedAs'] as const).map((link) => {
                const id = request[link];
                return (
                    id && (
                        <Button
                            key={link}
                            kind="secondary"
                            compact
                            icon="link-outline"
                            label={t(`detail.${link}`)}
                            onPress={() => router.push(`/request/${id}`)}
                        />
                    )
                );
            })}
        </Card>
    );
}

const styles = StyleSheet.create({
    field: { paddingTop: 10, borderTopWidth: 1, borderColor: colors.rule },
});

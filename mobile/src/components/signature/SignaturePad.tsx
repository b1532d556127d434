import {
    currentStepOf,
    keyValuesOf,
    signingStatement,
    type Approval,
    type ApprovalRequest,
} from '@nodmark/core';
import { useEffect, useEffectEvent, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { colors, sizes } from '../../constants/theme';
import { useMe } from '../../hooks/useMe';
import { askToDiscard } from '../../hooks/useUnsavedGuard';
import { IconButton } from '../common/Button';
import { FooterButtons } from '../common/FooterButtons';
import { Column, layout, Row } from '../common/Layout';
import { ErrorNotice, OfflineBanner } from '../common/Notice';
import { centredAt } from '../common/Screen';
import { Scroller } from '../common/Scroller';
import { Layer } from '../common/Sheet';
import { Text } from '../common/Text';
import { summaryOf } from '../requests/RequestCard';
import { PadButtons, PadOptions } from './PadTools';
import { Paper, type PaperHandle } from './Paper';
import { useSigning } from './useSigning';

interface Props {
    request: ApprovalRequest;
    onSign: (signing: Approval) => Promise<void>;
    onClose: () => void;
}

function WhatIsSigned({ request }: { request: ApprovalRequest }): ReactElement {
    const { member } = useMe();
    const summary = summaryOf(keyValuesOf(request.fields, request.values));
    return (
        <Column gap={8}>
            <Column gap={0}>
                <Text variant="strong">{request.templateName}</Text>
                <Text variant="caption" muted>
                    <Text variant="serial" muted>
                        {request.serialNo}
                    </Text>
                    {` · ${request.applicantName}`}
                </Text>
                {summary !== '' && <Text variant="small">{summary}</Text>}
            </Column>
            <View style={styles.statement}>
                <Text variant="label">
                    {signingStatement(
                        member.locale,
                        member.displayName,
                        currentStepOf(request).name,
                    )}
                </Text>
            </View>
        </Column>
    );
}

export function SignaturePad({ request, onSign, onClose }: Props): ReactElement {
    const { t } = useTranslation();
    const { width, height } = useWindowDimensions();
    // A phone on its side has no room above the paper.
    const isSideways = width > 1.5 * height && height < 500;
    const { needsPassword } = currentStepOf(request);
    const paper = useRef<PaperHandle>(null);
    const signing = useSigning(paper, needsPassword, onSign);
    const { ink, way, name, action, confirm } = signing;

    const dropComplaint = useEffectEvent(() => action.error !== undefined && action.clear());
    useEffect(
        () => ink.subscribe((now, before) => now.strokes !== before.strokes && dropComplaint()),
        [ink],
    );

    const close = (): void =>
        ink.getState().strokes.length > 0 ? askToDiscard(onClose) : onClose();

    return (
        <Layer title={t('signature.title')} onClose={close}>
            <SafeAreaView edges={['top', 'left', 'right']} style={styles.header}>
                <Row gap={4} style={[styles.width, !isSideways && styles.tallHeader]}>
                    <IconButton
                        icon="close"
                        color={colors.onNavy}
                        label={t('common.close')}
                        onPress={close}
                    />
                    <Text variant="heading" level={1} color={colors.onNavy}>
                        {t('signature.title')}
                    </Text>
                </Row>
            </SafeAreaView>
            <OfflineBanner />
            <SafeAreaView edges={['bottom', 'left', 'right']} style={styles.page}>
                <Column fill style={[styles.width, styles.content, isSideways && styles.sideways]}>
                    <Scroller
                        contentContainerStyle={styles.details}
                        style={isSideways ? styles.beside : styles.above}
                    >
                        <WhatIsSigned request={request} />
                        <PadOptions signing={signing} needsPassword={needsPassword} />
                    </Scroller>
                    <Column fill style={styles.desk}>
                        <View style={layout.fill}>
                            <Paper
                                ref={paper}
                                ink={ink}
                                typedName={way.value === 'type' ? name.value : null}
                                isEnabled={!action.isBusy}
                            />
                            {/* Over the paper, so that the ink does not shift when it comes and goes. */}
                            <View style={styles.complaint}>
                                <ErrorNotice error={action.error} retry={confirm} />
                            </View>
                        </View>
                        <FooterButtons>
                            <PadButtons signing={signing} />
                        </FooterButtons>
                    </Column>
                </Column>
            </SafeAreaView>
        </Layer>
    );
}

const styles = StyleSheet.create({
    header: { paddingHorizontal: 4, backgroundColor: colors.navy },
    tallHeader: { minHeight: 56 },
    width: centredAt(sizes.wideFrom),
    page: { flex: 1, backgroundColor: colors.page },
    content: { padding: 16, paddingVertical: 12 },
    sideways: { flexDirection: 'row' },
    above: { flexGrow: 0, margin: -4 },
    beside: { flexGrow: 0, width: '36%', margin: -4 },
    details: { gap: 12, padding: 4 },
    desk: { minHeight: 180 },
    statement: {
        padding: 10,
        borderLeftWidth: 3,
        borderColor: colors.action,
        backgroundColor: colors.selected,
    },
    complaint: { position: 'absolute', top: 8, right: 8, left: 8 },
});

import type { SealResult, Verification } from '@nodmark/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { tones, type Tone } from '../../constants/theme';
import { formatTime } from '../../i18n/format';
import { IconTile } from '../common/Icon';
import { Column, Row } from '../common/Layout';
import { Notice } from '../common/Notice';
import { Sheet } from '../common/Sheet';
import { Text } from '../common/Text';

const TONES: Record<SealResult, Tone> = {
    intact: 'good',
    key_missing: 'waiting',
    altered: 'bad',
    missing: 'bad',
};

function verdictOf({ intact, signatures, outcome }: Verification): Exclude<SealResult, 'missing'> {
    if (intact) return 'intact';
    const faults = [...signatures.map(({ result }) => result), outcome].filter(
        (result) => result && result !== 'intact',
    );
    return faults.length > 0 && faults.every((result) => result === 'key_missing')
        ? 'key_missing'
        : 'altered';
}

function Finding({
    title,
    detail,
    result,
}: {
    title: string;
    detail?: string;
    result: SealResult;
}): ReactElement {
    const { t } = useTranslation();
    const tone = TONES[result];
    return (
        <Row top>
            <IconTile
                name={result === 'intact' ? 'shield-checkmark-outline' : 'warning-outline'}
                size={40}
                tone={tone}
            />
            <Column fill gap={0}>
                <Text variant="label">{title}</Text>
                {detail ? (
                    <Text variant="caption" muted>
                        {detail}
                    </Text>
                ) : null}
                <Text variant="caption" color={tones[tone].color}>
                    {t(`verify.result.${result}`)}
                </Text>
            </Column>
        </Row>
    );
}

export function VerificationSheet({
    verification,
    onClose,
}: {
    verification: Verification;
    onClose: () => void;
}): ReactElement {
    const { t } = useTranslation();
    const { signatures, outcome, keyFingerprints } = verification;
    const verdict = verdictOf(verification);
    return (
        <Sheet title={t('verify.title')} onClose={onClose}>
            <Notice
                tone={TONES[verdict]}
                title={t(`verify.verdict.${verdict}`)}
                message={t(`verify.explanation.${verdict}`)}
            />
            {signatures.map(({ taskId, signerName, stepName, signedAt, result }) => (
                <Finding
                    key={taskId}
                    title={signerName}
                    detail={signedAt ? `${stepName} · ${formatTime(signedAt)}` : stepName}
                    result={result}
                />
            ))}
            {outcome && <Finding title={t('verify.outcome')} result={outcome} />}
            {keyFingerprints.map((fingerprint) => (
                <Column key={fingerprint} gap={2}>
                    <Text variant="caption" muted>
                        {t('verify.fingerprint')}
                    </Text>
                    <Text variant="serial" selectable>
                        {fingerprint}
                    </Text>
                </Column>
            ))}
        </Sheet>
    );
}

import { setStringAsync } from 'expo-clipboard';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast } from '../../stores/overlays.store';
import { Button } from './Button';

export function CopyButton({ label, text }: { label: string; text: string }): ReactElement {
    const { t } = useTranslation();

    async function copy(): Promise<void> {
        if (await setStringAsync(text)) showToast(t('common.copied'));
    }

    return (
        <Button
            kind="secondary"
            compact
            icon="copy-outline"
            label={label}
            onPress={() => void copy()}
        />
    );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { sizes } from '../../constants/theme';
import type { Messages } from '../../i18n/describe';
import { ask } from '../../stores/overlays.store';
import { IconButton } from '../common/Button';
import { FieldMessage } from '../common/FieldFrame';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';

interface Props {
    name: string;
    summary: string;
    messages: Messages;
    onEdit: () => void;
    onRemove: () => void;
}

/** A field, step or rule in the editor, with its problems. */
export function ItemRow({ name, summary, messages, onEdit, onRemove }: Props): ReactElement {
    const { t } = useTranslation();
    const removal = t('common.remove', { name });
    const askToRemove = (): void =>
        ask({
            title: removal,
            message: t('editor.removeMessage'),
            answers: [{ label: t('common.delete'), isDestructive: true, onChoose: onRemove }],
        });
    return (
        <>
            <Touchable label={t('common.edit', { name })} onPress={onEdit} style={styles.body}>
                <Text variant="strong">{name}</Text>
                {summary !== '' && (
                    <Text variant="caption" muted>
                        {summary}
                    </Text>
                )}
                <FieldMessage error={[...new Set(Object.values(messages))].join('\n')} />
            </Touchable>
            <IconButton icon="trash-outline" label={removal} onPress={askToRemove} />
        </>
    );
}

const styles = StyleSheet.create({
    body: { flex: 1, justifyContent: 'center', minHeight: sizes.target, paddingVertical: 10 },
});

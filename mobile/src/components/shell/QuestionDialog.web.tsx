import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { closeQuestion } from '../../stores/overlays.store';
import { Button } from '../common/Button';
import { Column } from '../common/Layout';
import { Sheet } from '../common/Sheet';
import { Text } from '../common/Text';
import type { QuestionDialogProps } from './QuestionDialog';

export function QuestionDialog({ question }: QuestionDialogProps): ReactNode {
    const { t } = useTranslation();
    return (
        <Sheet title={question.title} onClose={closeQuestion}>
            <Text variant="small">{question.message}</Text>
            <Column gap={8}>
                {question.answers.map(({ label, isDestructive, onChoose }) => (
                    <Button
                        key={label}
                        kind={isDestructive ? 'danger' : 'primary'}
                        label={label}
                        onPress={() => {
                            closeQuestion();
                            onChoose();
                        }}
                    />
                ))}
                <Button kind="link" label={t('common.cancel')} onPress={closeQuestion} />
            </Column>
        </Sheet>
    );
}

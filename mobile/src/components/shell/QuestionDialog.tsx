import { t } from 'i18next';
import { useEffect, type ReactNode } from 'react';
import { Alert, type AlertButton } from 'react-native';
import { closeQuestion, type Question } from '../../stores/overlays.store';

export interface QuestionDialogProps {
    question: Question;
}

/** The system's alert, which is also the only thing that iOS will show above an open sheet. */
export function QuestionDialog({ question }: QuestionDialogProps): ReactNode {
    useEffect(() => {
        const buttons = question.answers.map(({ label, isDestructive, onChoose }): AlertButton => ({
            text: label,
            style: isDestructive ? 'destructive' : 'default',
            onPress: () => onChoose(),
        }));
        closeQuestion();
        Alert.alert(
            question.title,
            question.message,
            [{ text: t('common.cancel'), style: 'cancel' }, ...buttons],
            { cancelable: true },
        );
    }, [question]);
    return null;
}

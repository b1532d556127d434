import type { Problem, Template } from '@nodmark/core';
import { router, useNavigation } from 'expo-router';
import { t } from 'i18next';
import { createContext, use, useState, type ReactElement, type ReactNode } from 'react';
import { templatesApi } from '../../api/templates.api';
import { useAction, type Action } from '../../hooks/useAction';
import { useResource } from '../../hooks/useResource';
import { messagesOf, messagesOfError, type Messages } from '../../i18n/describe';
import type { Draft } from '../../stores/drafts.store';
import { showToast } from '../../stores/overlays.store';
import { submitDraft, type UploadProgress } from './submitDraft';
import { readForm, type FormReading } from './typedValues';
import { useDraft, type DraftInHand } from './useDraft';

interface FormState extends DraftInHand {
    reading: FormReading;
    messages: Messages;
    action: Action;
    /** How often Submit has been pressed. */
    tries: number;
    progress: UploadProgress | null;
    submit: () => void;
}

const FormContext = createContext<FormState | null>(null);

export function useFormSession(): FormState {
    const state = use(FormContext);
    if (!state) throw new Error('useFormSession needs a FormSession around it');
    return state;
}

/** Something left out or half typed is no fault until the user tries to submit. */
const isUnfinished = ({ code }: Problem): boolean =>
    code === 'required' || code === 'formula_no_result' || code === 'not_a_number';

interface Props {
    initial: Draft;
    template: Template;
    children: ReactNode;
}

/** A request being filled in. A keystroke redraws only the parts that ask for this state. */
export function FormSession({ initial, template, children }: Props): ReactElement {
    const navigation = useNavigation();
    const action = useAction();
    const inHand = useDraft(initial, template, action);
    const { draft, save, allowLeaving } = inHand;
    const copiesLast = template.fields.some(
        ({ type, copyFrom }) => type === 'copy' && copyFrom === 'last',
    );
    const lastValues = useResource(copiesLast ? templatesApi.lastValues(template.id) : null).data;
    const [tries, setTries] = useState(0);
    const [progress, setProgress] = useState<UploadProgress | null>(null);

    const reading = readForm(template.fields, draft, lastValues);
    const problems = reading.problems.filter((problem) => tries > 0 || !isUnfinished(problem));
    const messages = { ...messagesOfError(action.error), ...messagesOf(problems) };

    function submit(): void {
        setTries(tries + 1);
        if (reading.problems.length > 0) return;
        action.run(async () => {
            const request = await submitDraft(draft, lastValues, { save, onProgress: setProgress });
            showToast(t('form.submitted'));
            allowLeaving();
            if (navigation.isFocused()) router.replace(`/request/${request.id}`);
        }, 'submit');
    }

    return (
        <FormContext value={{ ...inHand, reading, messages, action, tries, progress, submit }}>
            {children}
        </FormContext>
    );
}

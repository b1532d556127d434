import { inkFault, type Approval, type RefusalCode, type SignatureMethod } from '@nodmark/core';
import { useRef, useState, type RefObject } from 'react';
import { ApiError, detailOf } from '../../api/client';
import { useAction, type Action } from '../../hooks/useAction';
import type { Binding } from '../../hooks/useForm';
import { messagesOfError } from '../../i18n/describe';
import { buzz } from '../../services/haptics';
import { createInkStore, type InkStore } from './inkStore';
import type { PaperHandle } from './Paper';
import { rasterise } from './strokes';
import { useKeptSignature, type KeptSignature } from './useKeptSignature';

export interface Signing {
    ink: InkStore;
    kept: KeptSignature;
    way: Binding<'draw' | 'type'>;
    name: Binding<string>;
    password: Binding<string>;
    shouldKeep: Binding<boolean>;
    action: Action;
    confirm: () => void;
}

function useBinding<T>(initial: T): Binding<T> {
    const [value, onChange] = useState(initial);
    return { value, onChange };
}

/** Says what the server would, without the trip. */
function refuse(code: RefusalCode, field: string): never {
    buzz('Error');
    throw new ApiError(422, { code, message: code, fields: { [field]: code } });
}

/** The pad's state, and what Confirm does with it. */
export function useSigning(
    paper: RefObject<PaperHandle | null>,
    needsPassword: boolean,
    onSign: (signing: Approval) => Promise<void>,
): Signing {
    const [ink] = useState(createInkStore);
    const kept = useKeptSignature();
    const way = useBinding<'draw' | 'type'>('draw');
    const name = useBinding('');
    const password = useBinding('');
    const shouldKeep = useBinding(false);
    const action = useAction();
    /** A retry with the same content sends the same upload, so that it signs once. */
    const uploaded = useRef<{ content: unknown; id: string | undefined }>(null);

    async function sign(): Promise<void> {
        const { strokes } = ink.getState();
        const isTyped = way.value === 'type';
        const content = isTyped ? name.value.trim() : strokes;
        const fault = isTyped ? content === '' && 'signature_blank' : inkFault(rasterise(strokes));
        if (fault) refuse(fault, 'signatureId');
        if (needsPassword && !password.value) refuse('password_required', 'password');

        if (uploaded.current?.content !== content)
            uploaded.current = { content, id: await paper.current?.upload() };
        const drawnMethod: SignatureMethod = strokes === kept.strokes ? 'saved' : 'drawn';
        try {
            await onSign({
                signatureId: uploaded.current.id,
                signatureMethod: isTyped ? 'typed' : drawnMethod,
                password: password.value,
            });
        } catch (error) {
            const { code, fields } = detailOf(error) ?? {};
            if (fields?.signatureId) uploaded.current = null;
            // The pad holds ink, so the picture is at fault: some browsers blank or scramble a canvas.
            throw code === 'signature_blank' || code === 'signature_solid'
                ? ApiError.local('capture')
                : error;
        }
        if (shouldKeep.value && !isTyped) await kept.keep(strokes);
    }

    const passwordError = messagesOfError(action.error).password;
    return {
        ...{ ink, kept, way, name, shouldKeep },
        password: { ...password, error: passwordError },
        action: { ...action, error: passwordError ? undefined : action.error },
        confirm: () => action.run(sign),
    };
}

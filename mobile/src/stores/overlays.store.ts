import { create } from 'zustand';
import { useSession } from './session.store';

export interface Answer {
    label: string;
    isDestructive?: boolean;
    onChoose: () => void;
}

/** Cancel is always offered as well. */
export interface Question {
    title: string;
    message: string;
    answers: Answer[];
}

interface OverlayState {
    toast: { message: string } | null;
    question: Question | null;
}

export const useOverlays = create<OverlayState>(() => ({ toast: null, question: null }));

export const showToast = (message: string): void => useOverlays.setState({ toast: { message } });
export const ask = (question: Question): void => useOverlays.setState({ question });
export const closeQuestion = (): void => useOverlays.setState({ question: null });

// A question is about a screen that closes with the session.
useSession.subscribe(({ session }, before) => {
    if (session?.token !== before.session?.token) closeQuestion();
});

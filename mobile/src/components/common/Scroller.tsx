import { useImperativeHandle, useRef, type ReactElement, type Ref } from 'react';
import {
    Platform,
    ScrollView,
    TextInput,
    type LayoutChangeEvent,
    type ScrollViewProps,
} from 'react-native';

/** Room for the hint or error under an input. */
const CLEARANCE = 32;

/** A scroll view that holds inputs: the focused one stays in view when the keyboard opens. */
export function Scroller({
    ref,
    ...props
}: ScrollViewProps & { ref?: Ref<ScrollView> }): ReactElement {
    const scroller = useRef<ScrollView>(null);
    const holdsFocus = useRef(false);
    const scrolledTo = useRef(0);
    useImperativeHandle<ScrollView | null, ScrollView | null>(ref, () => scroller.current, []);

    function revealFocusedInput({ nativeEvent: { layout } }: LayoutChangeEvent): void {
        const frame = scroller.current?.getNativeScrollRef();
        const input = TextInput.State.currentlyFocusedInput() as TextInput | null;
        if (!holdsFocus.current || !frame || !input) return;
        input.measureLayout(frame, (_left, top, _width, height) => {
            const y = Math.min(top, top + height + CLEARANCE - layout.height);
            if (y > scrolledTo.current) scroller.current?.scrollTo({ y });
        });
    }

    // Android and browsers follow the focus by themselves when the view shrinks.
    const following: ScrollViewProps = {
        onLayout: revealFocusedInput,
        onFocus(event) {
            // A sheet's input is no concern of the page behind it.
            event.stopPropagation();
            holdsFocus.current = true;
        },
        onBlur: () => (holdsFocus.current = false),
        onScroll: ({ nativeEvent }) => (scrolledTo.current = nativeEvent.contentOffset.y),
    };
    return (
        <ScrollView
            ref={scroller}
            keyboardShouldPersistTaps="handled"
            {...(Platform.OS === 'ios' && following)}
            {...props}
        />
    );
}

import { fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { Platform, TextInput } from 'react-native';
import { Scroller } from '../../mobile/src/components/common/Scroller';

it('brings the focused input above the keyboard on iOS, unless it is in view', () => {
    const ref = createRef();
    render(<Scroller ref={ref} />);
    ref.current.getNativeScrollRef.mockReturnValue({});
    jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue({
        measureLayout: (_frame, report) => report(0, 600, 300, 96),
    });
    const shrinkTo = (height) =>
        fireEvent(screen.root, 'layout', { nativeEvent: { layout: { height } } });

    // The focus is still elsewhere, as it is for a page behind a sheet.
    shrinkTo(300);
    fireEvent(screen.root, 'focus', { stopPropagation: jest.fn() });
    fireEvent.scroll(screen.root, { nativeEvent: { contentOffset: { y: 200 } } });
    shrinkTo(600);
    shrinkTo(300);
    expect(ref.current.scrollTo.mock.calls).toEqual(Platform.OS === 'ios' ? [[{ y: 428 }]] : []);
});

import { act, fireEvent, screen } from '@testing-library/react-native';
import { ImageManipulator } from 'expo-image-manipulator';
import { AccessibilityInfo } from 'react-native';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { captureRef } from 'react-native-view-shot';
import { createPhoneOffice, press, sees, settle, type } from './phone';

const TICK = [
    [40, 80],
    [60, 110],
    [140, 30],
];
let office, request;

beforeEach(async () => {
    office = await createPhoneOffice();
    request = office.submit({ needsSignature: true });
    await office.open(office.ann, `/request/${request.id}`);
    await type('Comment', 'Looks right');
    await press('Approve');
    fireEvent(screen.getByTestId('signature-sheet'), 'layout', {
        nativeEvent: { layout: { width: 320, height: 200 } },
    });
});

function draw(points) {
    const { onTouchesDown, onTouchesMove, onTouchesUp } = getByGestureTestId('pen').handlers;
    const touches = points.map(([x, y]) => ({ changedTouches: [{ id: 0, x, y }] }));
    act(() => {
        onTouchesDown(touches[0]);
        touches.forEach((touch) => onTouchesMove(touch));
        onTouchesUp(touches.at(-1));
    });
}

it('refuses an empty pad and a single tap without uploading', async () => {
    await press('Confirm');
    await sees(/The signature is empty/);
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
        expect.stringMatching(/The signature is empty/),
    );
    draw([[50, 50]]);
    await press('Confirm');
    await sees(/A dot counts as empty/);
    expect(office.server.uploads).toEqual([]);
});

it("crops the capture to the ink at the phone's density, and uploads it from its file", async () => {
    draw(TICK);
    await press('Confirm');
    await sees('Drawn signature');
    expect(ImageManipulator.manipulate().crop).toHaveBeenLastCalledWith({
        originX: 96,
        originY: 66,
        width: 348,
        height: 288,
    });
    expect(office.server.uploads).toMatchObject([
        { purpose: 'signature', file: 'file:///cache/ink.png' },
    ]);
});

it('G4: keeps the ink when the capture throws', async () => {
    captureRef.mockRejectedValueOnce(new Error('No surface'));
    draw(TICK);
    await press('Confirm');
    await sees(/could not be turned into an image/);
    await press('Retry');
    await sees('Drawn signature');
});

it('gives way to a tapped push, and comes back with its ink', async () => {
    draw(TICK);
    const other = await act(async () => office.submit());
    act(() => office.services.push.tap({ requestId: other.id }));
    await sees(other.serialNo);
    expect(screen.queryByTestId('signature-sheet', { includeHiddenElements: true })).toBeNull();

    await press('Back', 'Confirm');
    await sees('Drawn signature');
});

it('S4: closes with the reason when someone else decides, and keeps the comment', async () => {
    draw(TICK);
    act(
        () =>
            void office.call(office.ada, `/tasks/${request.steps[0].tasks[0].id}/reject`, {
                comment: 'No',
            }),
    );
    await settle();
    await sees(/^Ada rejected/);
    await sees('Looks right');
    expect(screen.queryByTestId('signature-sheet')).toBeNull();
});

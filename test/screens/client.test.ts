import { act, renderHook } from '@testing-library/react-native';
import axios from 'axios';
import { checkConnection, send } from '../../mobile/src/api/client';
import { setOnline, useOnline } from '../../mobile/src/stores/connection.store';
import { ask, useOverlays } from '../../mobile/src/stores/overlays.store';
import { beginSession, endSession } from '../../mobile/src/stores/session.store';

/** Answers each call that has been made, in their order. Until then it hangs. */
let answers;

const wait = (ms) => act(() => jest.advanceTimersByTimeAsync(ms));

beforeEach(async () => {
    jest.useFakeTimers();
    answers = [];
    axios.defaults.adapter = ({ signal }) =>
        new Promise((resolve, reject) => {
            answers.push(() => resolve({ status: 200, data: {} }));
            signal.addEventListener('abort', reject);
        });
    setOnline(true);
    await beginSession('ada', 'ada');
    await wait(1000);
});

it('goes offline on a network that swallows calls, and stays online once it is back', async () => {
    const { result: isOnline } = renderHook(useOnline);
    checkConnection();
    await wait(15_000);
    expect(isOnline.current).toBe(false);

    checkConnection();
    await wait(3000);
    checkConnection();
    await wait(100);
    answers.at(-1)();
    await wait(15_000);
    expect(isOnline.current).toBe(true);
});

it("keeps one member's late answer from the next", async () => {
    const outcome = send({ url: '/me' }).catch((error) => error);
    await wait(100);
    await beginSession('ann', 'ann');
    answers[0]();
    expect(await outcome).toMatchObject({ detail: { code: 'signed_out' } });
});

it('drops an open question when the session ends', async () => {
    ask({ title: 'Delete this draft?', message: '', answers: [] });
    await endSession();
    expect(useOverlays.getState().question).toBeNull();
});

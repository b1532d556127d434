import { shareAsync } from 'expo-sharing';
import { localFiles } from '../../mobile/src/services/localFiles';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

it.each(['发票 März 50%.pdf', 'Invoice [1] | #2?.pdf'])(
    'F6: shares %s under its name, at a URI that Android takes',
    async (name) => {
        await localFiles.offer(new ArrayBuffer(1), name, 'application/pdf');
        const ending = shareAsync.mock.lastCall[0].split('/shared/').at(-1);
        expect(ending).toMatch(/^[\w%.]+$/);
        expect(decodeURIComponent(ending)).toBe(name);
    },
);

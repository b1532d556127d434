import { cpSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { Client } from '../support/client';
import { PASSWORD } from '../support/office';
import { withOwnServers } from './ownServers';

// Each folder holds what a release stored for one half-signed request. They are never edited.
const RELEASED = path.join(__dirname, 'released');
const own = withOwnServers();

it.each(readdirSync(RELEASED))('opens, finishes and verifies what %s stored', async (release) => {
    await own.storage.sql(readFileSync(path.join(RELEASED, release, 'database.sql'), 'utf8'));
    cpSync(path.join(RELEASED, release, 'data'), own.storage.settings.DATA_DIR, {
        recursive: true,
    });
    const { url } = await own.start();
    const { token, member } = await new Client(url).post('/auth/sign-in', {
        email: 'ada@example.test',
        password: PASSWORD,
    });
    const ada = new Client(url, token, member);

    const request = await ada.sign(await ada.read((await ada.get('/requests'))[0]));
    expect(request).toMatchObject({ status: 'approved', values: { total: '12000.00' } });
    expect(await ada.get(`/requests/${request.id}/verification`)).toMatchObject({
        intact: true,
        signatures: [{ signerName: '王小明' }, { signerName: 'Ada' }],
    });
});

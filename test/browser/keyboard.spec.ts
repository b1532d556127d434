import { SIZES } from '../support/chromium';
import { PASSWORD } from '../support/office';
import { shared } from '../support/shared';
import { expect, test } from './fixtures';

test('G5: builds, submits and signs with the keyboard alone', async ({
    open,
    office: { admin },
}) => {
    const app = await open(shared(), '/', SIZES.desktop);
    const { keyboard } = app.page;

    async function tabTo(target) {
        await target.waitFor();
        for (let presses = 0; presses < 70; presses++) {
            if (await target.evaluate((element) => element === document.activeElement)) return;
            await keyboard.press('Tab');
        }
        throw new Error(`Tab never reaches ${target}`);
    }
    const type = (label, text) => tabTo(app.input(label)).then(() => keyboard.type(text));
    const tick = (role, name) => tabTo(app.role(role, name)).then(() => keyboard.press('Space'));
    async function press(...names) {
        for (const name of names) await tabTo(app.button(name)).then(() => keyboard.press('Enter'));
    }

    await type('E-mail', admin.member.email);
    await type('Password', `${PASSWORD}\n`);
    await press(/^Build your first form/);
    await type('Form name', 'Leave');
    await press('Add field');
    await type('Label', 'Why');
    await press('Done', 'Next: who approves', 'Add step');
    await type('Step name', 'Director');
    await type('Approvers', 'Ada\n');
    await tick('checkbox', 'Signature required');
    await press('Done', 'Publish');
    await app.sees('Published');

    await press('New Request', 'Leave');
    await type('Why', 'Rest');
    await press('Submit', 'Approve');
    await tick('radio', 'Type');
    await type('Type your name', 'Ada Admin\n');

    await expect(app.step('Director')).toContainText('Typed signature');
    await app.sees(/^Approved$/);
});

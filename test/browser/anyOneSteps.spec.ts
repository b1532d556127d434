import { SIZES } from '../support/chromium';
import { anyOf, createOffice } from '../support/office';
import { shared } from '../support/shared';
import { times } from '../support/waiting';
import { INITIALS } from './app';
import { expect, test } from './fixtures';

for (const [annSize, bobSize] of [
    ['phone', 'desktop'],
    ['desktop', 'phone'],
]) {
    test(`S4, S5: everyone follows the step with no reload, the late approver on a ${annSize}`, async ({
        open,
        office,
    }) => {
        const [ann, bob] = [
            await open(office.ann, '/', SIZES[annSize]),
            await open(office.bob, '/inbox', SIZES[bobSize]),
        ];
        const watcher = await open(office.admin, '/inbox');
        const { path } = await office.submitTo(
            anyOf([office.ann, office.bob, office.admin], { needsSignature: true }),
        );
        const pat = await open(office.pat, path, SIZES[annSize]);

        await ann.press('To approve: 1', /^Unread, Purchase/, "I'll take this");
        await pat.sees('Ann is on it', 'On it since');
        await ann.press('Release');
        await expect(pat.text('is on it')).toHaveCount(0);
        await ann.press("I'll take this");
        await pat.press('Remind');
        await expect(pat.button('Reminded')).toBeDisabled();
        await bob.press(/Ann is on it/, 'Take over');
        await ann.sees('Bob is on it', 'Pat sent a reminder');

        await ann.fill({ Comment: 'Checked against the budget' });
        await ann.press('Approve');
        await ann.draw(INITIALS[0]);
        await expect(watcher.button('Inbox, 1 waiting')).toBeVisible();
        await bob.press('Approve');
        await bob.draw(...INITIALS);
        await bob.press('Confirm');

        await expect(ann.paper).toBeHidden();
        await ann.sees('Already handled', 'Bob approved ·', 'Checked against the budget');
        await ann.page.context().grantPermissions(['clipboard-read', 'clipboard-write']);
        await ann.press('Copy comment');
        await ann.sees('Copied');
        await pat.sees(/^Approved$/);

        await watcher.sees('You are all caught up');
        await expect(watcher.button('Inbox')).toBeVisible();
        await watcher.choose('Handled');
        await watcher.press(/^Purchase.*Bob approved/);
        await watcher.sees('Already handled');
    });
}

test('Reject warns first, and offers to leave it to the others while there are any', async ({
    open,
    office: { ann, bob, submitTo },
}) => {
    const { path } = await submitTo(anyOf([ann, bob]));
    const [first, last] = [await open(ann, path), await open(bob, path)];
    await first.press('Reject');
    await first.sees('Rejecting ends the request for everyone');
    await first.press('Leave to the others');

    await expect(last.step('Review')).toContainText('AnnLeft it to the others');
    await last.press('Reject');
    await expect(last.button('Leave to the others')).toHaveCount(0);
});

test('a list holds its rows still under a moving hand', async ({
    open,
    office: { ann, bob, submitTo },
}) => {
    const [older, newer] = [await submitTo(anyOf([ann, bob])), await submitTo(anyOf([ann, bob]))];
    const app = await open(ann, '/inbox', SIZES.desktop);
    const rowOf = ({ request }) => app.button(new RegExp(request.serialNo));
    const place = await rowOf(older)
        .hover()
        .then(() => rowOf(older).boundingBox());
    const wander = async (moves) => {
        for (let move = 0; move < moves; move++) {
            await app.page.mouse.move(place.x + 20 + move, place.y + 20);
            await app.page.waitForTimeout(100);
        }
    };

    await wander(5);
    await Promise.all([bob.approve(newer.request), wander(20)]);
    expect(await rowOf(older).boundingBox()).toEqual(place);
    expect(await rowOf(newer).textContent()).toContain('Handled');
    await expect(rowOf(newer)).toHaveCount(0);
});

test('F9: decisions are disabled while offline, and the screen catches up afterwards', async ({
    open,
    office: { ann, bob, submitTo },
}) => {
    const { request, path } = await submitTo(anyOf([ann, bob]));
    const app = await open(ann, path);
    await expect(app.button('Approve')).toBeEnabled();
    await app.setOffline(true);
    await expect(app.button('Approve')).toBeDisabled();
    await expect(app.button('Reject')).toBeDisabled();

    await bob.reject(request);
    await app.setOffline(false);
    await app.sees('Already handled', 'Bob rejected ·');
});

test("a double tap approves one step, though the next is the same person's", async ({
    open,
    office: { ann, submitTo },
}) => {
    const { request, path } = await submitTo(anyOf([ann]), anyOf([ann], { name: 'Next' }));
    const app = await open(ann, path);
    await app.button('Approve').dblclick({ delay: 120 });
    await app.button('Approve').hover();
    expect(await ann.read(request)).toMatchObject({ status: 'in_progress', currentStepIndex: 1 });
});

test('a large group folds into one line', async ({ open }) => {
    const [admin, ...others] = await createOffice(
        shared().url,
        ...times(12, (n) => `Colleague ${n}`),
    );
    const request = await admin.submit(await admin.publish({ steps: [anyOf([admin, ...others])] }));
    const app = await open(admin, `/request/${request.id}`);
    await app.sees('Any one of 13', 'Their own request');
    await app.press('Approve', 'and 12 others were not needed');
    await expect(app.text('Skipped: Ada Admin approved')).toHaveCount(12);
});

test('an admin finds the longest wait, replaces an approver, and deactivates another', async ({
    open,
    office: { admin, ann, submitTo },
}) => {
    const [longest] = [await submitTo(anyOf([ann])), await submitTo(anyOf([ann]))];
    const app = await open(admin, '/open-requests', SIZES.desktop);
    await app
        .button(/^Purchase/)
        .first()
        .click();
    await app.press('Change approvers');
    await app.select({ 'At the step Review': 'Replace Ann', 'New approver': 'Bob' });
    await app.fill({ Reason: 'Ann is away' });
    await app.press('Save');
    await app.sees(longest.request.serialNo, 'Ada Admin replaced Ann with Bob: “Ann is away”');

    await app.press('Members', /^Bob/, 'Deactivate');
    await app.sees('They are signed out at once');
    await app.press('Deactivate', 'Inbox, 1 waiting', /Purchase/);
    await app.sees('it fell to the admins');
});

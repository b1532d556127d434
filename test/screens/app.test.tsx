import { act, fireEvent, screen } from '@testing-library/react-native';
import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { Picker } from '@react-native-picker/picker';
import { Alert, Platform } from 'react-native';
import { createMemoryPush } from '../memory/memoryServices';
import { createPhoneOffice, PASSWORD, press, sees, settle, type } from './phone';

let office;

beforeEach(async () => {
    office = await createPhoneOffice();
});

it('F7: opens a push that was tapped while signed out, with the tabs behind it', async () => {
    const request = office.submit();
    await office.open(null);
    act(() => office.services.push.tap({ requestId: request.id }));
    await type('E-mail', 'ann@example.test');
    await type('Password', PASSWORD);
    await press('Sign in');

    await sees(request.serialNo);
    await press('Approve', 'Back');
    await sees('My latest requests');
    expect(office.call(office.ada, `/requests/${request.id}`).status).toBe('approved');
    expect(office.server.members[1].device.token).toBe('memory-token');
});

it("fills a form with the phone's pickers, submits it, and withdraws it", async () => {
    office.publish({}, [
        { key: 'kind', label: 'Kind', type: 'single', options: ['Holiday', 'Sick'] },
        { key: 'from', label: 'From', type: 'text', format: 'date' },
        { key: 'days', label: 'Days', type: 'text', format: 'number' },
        { key: 'code', label: 'Code', type: 'scan' },
    ]);
    await office.open(office.ann);
    await press('New Request', 'Leave', 'From');
    const calendar = () =>
        Platform.OS === 'ios'
            ? screen.UNSAFE_getByType('DateTimePicker').props
            : DateTimePickerAndroid.open.mock.lastCall[0];
    // On iOS, turning the year wheel is a change of its own.
    act(() => calendar().onValueChange({}, new Date(2027, 2, 20)));
    act(() => calendar().onValueChange({}, new Date(2027, 2, 1, 23, 30)));
    if (Platform.OS === 'ios') await press('Kind');
    fireEvent(screen.UNSAFE_getByType(Picker), 'valueChange', 'Sick');
    await type('Days', '1,5');
    await press('Submit');
    await sees('1 Mar 2027');

    jest.spyOn(Alert, 'alert').mockImplementation((_title, _message, buttons) =>
        buttons.at(-1).onPress(),
    );
    await press('Withdraw');
    await sees('Edit & Resubmit');
    expect(office.call(office.ann, '/requests')).toMatchObject([
        { status: 'withdrawn', values: { kind: 'Sick', from: '2027-03-01', days: '1.5' } },
    ]);
});

it('builds and publishes a form, moving a field as a screen reader does', async () => {
    await office.open(office.ada, '/templates/new');
    await type('Form name', 'Travel');
    for (const label of ['Where', 'Why']) {
        await press('Add field');
        await type('Label', label);
        await press('Done');
    }
    fireEvent(screen.getByLabelText(/^Move Why/), 'accessibilityAction', {
        nativeEvent: { actionName: 'ArrowUp' },
    });
    await press('Workflow', 'Add step');
    await type('Step name', 'Manager');
    await press("The applicant's manager", 'Done', 'Publish');

    await sees('Published');
    expect(office.call(office.ann, '/templates')).toMatchObject([
        { fields: [{ key: 'why' }, { key: 'where' }] },
    ]);
});

it('keeps the Inbox working when notifications are denied, and hints at it on Me', async () => {
    office.services.push = createMemoryPush('denied');
    const request = office.submit();
    await office.open(office.ann, '/inbox');
    await sees(request.serialNo);
    await press('Me');
    await sees('Open settings');
    expect(screen.getByRole('button', { name: 'Me' })).toBeSelected();
    expect(office.server.members[1].device).toBeUndefined();
});

it('leads an admin from expiry to a purchase, and changes nothing when that fails', async () => {
    office.server.organisations[0].subscriptionStatus = 'expired';
    office.services.billing.fails = true;
    await office.open(office.ada);
    await press('Renew', 'Purchase');
    await sees(/Something went wrong/);
    await sees('Subscription expired');

    office.services.billing.fails = false;
    await press('Retry');
    await settle();
    await sees('Subscription active');
});

import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import axios from 'axios';
import { renderRouter } from 'expo-router/testing-library';
import { ServicesContext } from '../../mobile/src/services/appServices';
import { beginSession, endSession } from '../../mobile/src/stores/session.store';
import { createMemoryServer } from '../memory/memoryServer';
import { createMemoryBilling, createMemoryPush } from '../memory/memoryServices';

export const PASSWORD = 'a good password';

/** Leads the app's calls and its socket to an in-memory server. */
function connect(server) {
    axios.defaults.adapter = async ({ method, url, headers, data }) => {
        const parts = data?.getParts?.().map((part) => [part.fieldName, part.string ?? part.uri]);
        const body = parts ? Object.fromEntries(parts) : JSON.parse(data ?? '{}');
        const answer = server.handle({ method, url, authorization: headers.Authorization, body });
        return { status: answer.status, data: answer.body };
    };
    globalThis.WebSocket = class {
        hear = (event) => this.onmessage?.({ data: JSON.stringify(event) });
        close = () => server.listeners.delete(this.hear);
        constructor() {
            server.listeners.add(this.hear);
        }
    };
}

/** An office on an in-memory server: Ada the admin, and Ann. */
export async function createPhoneOffice() {
    await endSession();
    const server = createMemoryServer();
    connect(server);

    function call(token, url, body?) {
        const answer = server.handle({
            method: body ? 'POST' : 'GET',
            url,
            authorization: `Bearer ${token}`,
            body,
        });
        expect(answer.body.error).toBeUndefined();
        return answer.body.data;
    }
    const signUp = (displayName, details) =>
        call('', '/auth/sign-up', {
            displayName,
            email: `${displayName}@example.test`,
            password: PASSWORD,
            ...details,
        }).token;
    const ada = signUp('Ada', { organisationName: 'Acme' });
    const ann = signUp('Ann', { inviteCode: server.organisations[0].inviteCode });
    const services = {
        push: createMemoryPush(),
        billing: createMemoryBilling(server.organisations[0]),
    };

    function publish(step = {}, fields = []) {
        const steps = [
            {
                name: 'Review',
                approverKind: 'members',
                approverIds: [ada, ann],
                mode: 'any',
                ...step,
            },
        ];
        return call(
            ada,
            `/templates/${call(ada, '/templates', { name: 'Leave', fields, steps }).id}/publish`,
            {},
        );
    }
    const submit = (step?) =>
        call(ada, '/requests', { templateId: publish(step).id, templateVersion: 1, values: {} });

    async function open(member, initialUrl = '/') {
        if (member) await beginSession(member, member);
        const wrapper = ({ children }) => (
            <ServicesContext value={services}>{children}</ServicesContext>
        );
        renderRouter('mobile/app', { initialUrl, wrapper });
        await settle();
    }
    return { server, services, ada, ann, call, publish, submit, open };
}

export const settle = () => act(() => jest.advanceTimersByTimeAsync(500));

export async function press(...names) {
    for (const name of names) {
        await settle();
        fireEvent.press((await screen.findAllByLabelText(name)).at(-1));
        await settle();
    }
}

export async function type(label, text) {
    fireEvent.changeText(await screen.findByLabelText(label), text);
    await settle();
}

export const sees = (text) => waitFor(() => expect(screen.getAllByText(text)[0]).toBeOnTheScreen());

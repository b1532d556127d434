import { randomUUID } from 'node:crypto';
import { Client } from './client';

export const PASSWORD = 'correct horse battery';

export const newEmail = () => `${randomUUID().slice(0, 13)}@example.test`;

export const newAccount = (displayName) => ({ displayName, email: newEmail(), password: PASSWORD });

export async function signUp(url, displayName, details) {
    const body = { ...newAccount(displayName), ...details };
    const { token, member } = await new Client(url).post('/auth/sign-up', body);
    return new Client(url, token, member);
}

/** A new organisation: its admin first, then a member for each name. */
export async function createOffice(url, ...names) {
    const admin = await signUp(url, 'Ada Admin', { organisationName: 'Test Office' });
    const { inviteCode } = await admin.get('/organisation');
    return [admin, ...(await Promise.all(names.map((name) => signUp(url, name, { inviteCode }))))];
}

const stepOf =
    (mode) =>
    (people, more = {}) => ({
        name: 'Review',
        approverKind: 'members',
        approverIds: people.map((person) => person.id),
        mode,
        ...more,
    });

export const anyOf = stepOf('any');
export const allOf = stepOf('all');

export const AMOUNT = { key: 'amount', label: 'Amount', type: 'text', format: 'number' };
export const NOTE = { key: 'note', label: 'Note', type: 'text' };
export const FILES = { key: 'files', label: 'Files', type: 'file' };
export const PRICED = [
    AMOUNT,
    { key: 'qty', label: 'Quantity', type: 'text' },
    { key: 'total', label: 'Total', type: 'formula', expression: '{amount}*{qty}' },
];

export const overFiveThousand = (...steps) => ({
    fieldKey: 'amount',
    operator: 'gt',
    value: '5000',
    afterStepOrder: 1,
    steps,
});

import {
    allOf,
    anyOf,
    createOffice,
    FILES,
    NOTE,
    overFiveThousand,
    PRICED,
} from '../support/office';
import { shared } from '../support/shared';

const LONG_NAME = 'Maximiliane Featherstonehaugh-Cholmondeley von Hohenzollerns';
const LONG_TITLE = 'Purchase of equipment, software licences and outside service';

/** An office with long names and a request in each state, and one with nothing in it yet. */
export async function prepareOffices(locale) {
    const [[admin, pat, ann], [newcomer]] = await Promise.all([
        createOffice(shared().url, '王小明', 'Zoë Müller'),
        createOffice(shared().url),
    ]);
    await newcomer.patch('/me', { locale });
    await admin.patch('/me', { locale, displayName: LONG_NAME, title: 'Office manager' });
    await admin.patch('/organisation', {
        name: 'Featherstonehaugh, Cholmondeley and Partners International',
    });
    const role = await admin.post('/roles', { name: 'Finance', memberIds: [admin.id, ann.id] });
    const options = ['Air', 'Rail'];
    const template = await admin.publish({
        name: LONG_TITLE,
        category: 'Finance',
        fields: [
            ...PRICED,
            { ...NOTE, multiline: true },
            { key: 'due', label: 'Due', type: 'text', format: 'date' },
            ...['single', 'multi', 'scan'].map((type) => ({
                key: type,
                label: `A ${type} field`,
                type,
                options,
            })),
            FILES,
        ],
        steps: [allOf([ann], { name: 'Manager', ccIds: [admin.id] })],
        branches: [
            overFiveThousand(
                anyOf([], {
                    name: 'Finance',
                    approverKind: 'role',
                    role: role.id,
                    needsSignature: true,
                }),
            ),
        ],
    });

    async function atFinance(applicant) {
        const files = [await applicant.upload('quote', `${LONG_NAME.replaceAll(/\W/g, '_')}.pdf`)];
        const values = {
            amount: '8000',
            qty: '2',
            note: LONG_TITLE,
            due: '2027-03-01',
            single: 'Air',
            multi: options,
            files,
        };
        return ann.approve(await applicant.submit(template, values), { comment: 'Fine by me' });
    }
    const signed = await admin.sign(await atFinance(pat));
    const rejected = await ann.reject(await atFinance(admin));
    return { admin, newcomer, template, signed, rejected, waiting: await atFinance(pat) };
}

const startingWith = (text) => new RegExp(`^${text}`);

/** Each stop is a name and the controls to press, by role and name, from the stop before. */
export function tours(words, { admin, newcomer, template, signed, rejected, waiting }) {
    const { nav, auth, common, editor, members, decision } = words;
    const edit = (name) => startingWith(common.edit.replace('{{name}}', name));
    const tab = (name) => ['tab', name];
    const { close, back } = common;

    const lists = {
        home: [],
        'my-requests': [startingWith(words.home.myRequests)],
        'new-request': [back, nav.newRequest],
        inbox: [startingWith(nav.inbox)],
        handled: [tab(words.inbox.handled)],
        cc: [tab(words.inbox.cc)],
        me: [nav.me],
        templates: [startingWith(`${nav.templates},`)],
        'open-requests': [back, startingWith(`${nav.openRequests},`)],
        members: [back, startingWith(`${nav.members},`)],
        roles: [tab(members.roles)],
    };
    const withPrefix = (prefix, stops) =>
        Object.fromEntries(Object.entries(stops).map(([name, way]) => [prefix + name, way]));

    return [
        [
            shared(),
            '/',
            {
                'sign-in': [],
                'sign-up': [auth.found, auth.foundSubmit],
                reset: [auth.backToSignIn, auth.forgot],
            },
        ],
        [newcomer, '/', withPrefix('empty-', lists)],
        [
            newcomer,
            '/templates/new',
            { 'empty-editor': [editor.publish], 'empty-workflow': [tab(editor.part.workflow)] },
        ],
        [
            admin,
            '/',
            {
                ...lists,
                role: [/^Finance/],
                invite: [close, tab(members.people), members.invite],
                member: [close, /^Maximiliane/],
                deactivate: [members.deactivate],
                organisation: [close, back, startingWith(`${nav.organisation},`)],
            },
        ],
        [
            admin,
            `/request/${waiting.id}`,
            {
                waiting: [],
                reject: [decision.reject],
                reassign: [close, words.reassign.title],
                pad: [close, decision.approve],
            },
        ],
        [
            admin,
            `/request/${signed.id}`,
            { signed: [], verification: [words.verify.action], timeline: [close] },
        ],
        [admin, `/request/${rejected.id}`, { rejected: [], form: [words.detail.resubmit] }],
        [
            admin,
            `/templates/${template.id}`,
            {
                editor: [],
                field: [edit('Total')],
                workflow: [close, tab(editor.part.workflow)],
                step: [edit('Finance')],
                rule: [close, edit('.*5,000')],
            },
        ],
    ];
}

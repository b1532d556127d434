export const PASSWORD = 'nodmark-dev';

export type Name = 'ada' | 'ben' | 'maya' | 'farid' | 'wei' | 'zoe' | 'lena' | 'hana';

interface SamplePerson {
    displayName: string;
    email: string;
    title: string;
    manager?: Name;
    about: string;
}

export const PEOPLE: Record<Name, SamplePerson> = {
    ada: {
        displayName: 'Ada Okafor',
        email: 'ada@example.test',
        title: 'Managing director',
        about: 'admin: builds the forms',
    },
    ben: {
        displayName: 'Ben Carter',
        email: 'ben@example.test',
        title: 'Designer',
        manager: 'maya',
        about: 'applicant, with requests in every state',
    },
    maya: {
        displayName: 'Maya Lindqvist',
        email: 'maya@example.test',
        title: 'Head of design',
        manager: 'ada',
        about: "Ben's manager",
    },
    farid: {
        displayName: 'Farid Haddad',
        email: 'farid@example.test',
        title: 'Finance lead',
        manager: 'ada',
        about: 'Finance, with a purchase to sign',
    },
    wei: {
        displayName: 'Wei Chen',
        email: 'wei@example.test',
        title: 'Accountant',
        manager: 'farid',
        about: 'Finance',
    },
    zoe: {
        displayName: 'Zoë Müller',
        email: 'zoe@example.test',
        title: 'Controller',
        manager: 'farid',
        about: 'Finance',
    },
    lena: {
        displayName: 'Lena Petrova',
        email: 'lena@example.test',
        title: 'Counsel',
        manager: 'ada',
        about: 'Legal',
    },
    hana: {
        displayName: 'Hana Sato',
        email: 'hana@example.test',
        title: 'People partner',
        manager: 'ada',
        about: 'on the CC list for leave',
    },
};

export const FINANCE: Name[] = ['farid', 'wei', 'zoe'];

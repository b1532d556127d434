import type { Values } from '@nodmark/core';
import type { FormName } from './forms';
import type { Name } from './people';

export interface SampleRequest {
    hoursAgo: number;
    applicant: Name;
    form: FormName;
    values: Values;
    file?: [fieldKey: string, fileName: string];
    decisions?: [Name, 'approve' | 'reject', comment?: string][];
}

export const REQUESTS: SampleRequest[] = [
    {
        hoursAgo: 170,
        applicant: 'ben',
        form: 'purchase',
        values: { item: 'Studio monitors', price: '1450', quantity: '4' },
        file: ['quote', 'Monitor quote.pdf'],
        decisions: [
            ['maya', 'approve', 'The old ones can no longer be calibrated.'],
            ['farid', 'approve'],
        ],
    },
    {
        hoursAgo: 122,
        applicant: 'ben',
        form: 'leave',
        values: { kind: 'Holiday', from: '2027-04-12', until: '2027-04-16', days: '5' },
        decisions: [['maya', 'approve', 'Enjoy it!']],
    },
    {
        hoursAgo: 98,
        applicant: 'ada',
        form: 'payment',
        values: {
            supplier: 'Quayside Lettings',
            amount: '9200.00',
            due: '2027-02-01',
            invoice: 'QL-20418',
        },
        decisions: [
            ['wei', 'approve'],
            ['farid', 'approve'],
        ],
    },
    {
        hoursAgo: 75,
        applicant: 'ben',
        form: 'expenses',
        values: {
            purpose: 'Client workshop in Leeds',
            travel: '184.60',
            meals: '42.50',
            cost_centre: 'Design',
        },
        decisions: [
            ['maya', 'approve'],
            ['zoe', 'reject', 'Please attach the train receipt.'],
        ],
    },
    {
        hoursAgo: 52,
        applicant: 'maya',
        form: 'contract',
        values: {
            party: 'Northwind Print',
            value: '24000',
            terms: 'Twelve months, with 30 days of notice.',
        },
        file: ['text', 'Northwind agreement.pdf'],
        decisions: [['lena', 'approve', 'Liability is capped, as we asked.']],
    },
    {
        hoursAgo: 26,
        applicant: 'farid',
        form: 'onboarding',
        values: { newcomer: 'Tomás Rivera', start: '2027-03-01', needs: ['Laptop', 'Desk'] },
    },
    {
        hoursAgo: 5,
        applicant: 'ben',
        form: 'purchase',
        values: { item: 'Laptops for the design team', price: '2000', quantity: '4' },
        file: ['quote', 'Laptop quote.pdf'],
        decisions: [['maya', 'approve', 'This is in the budget.']],
    },
    {
        hoursAgo: 1,
        applicant: 'ben',
        form: 'leave',
        values: { kind: 'Holiday', from: '2027-07-05', until: '2027-07-23', days: '15' },
    },
];

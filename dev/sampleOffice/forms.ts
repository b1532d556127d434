import type { DefinitionInput } from '@nodmark/core';
import type { Name } from './people';

export type FormName = 'leave' | 'expenses' | 'payment' | 'contract' | 'purchase' | 'onboarding';

type StepInput = NonNullable<DefinitionInput['steps']>[number];
type FieldInput = NonNullable<DefinitionInput['fields']>[number];

function ask(key: string, label: string, more: Partial<FieldInput> = {}): FieldInput {
    return { key, label, type: 'text', required: true, ...more };
}

export function sampleForms(
    idOf: (name: Name) => string,
    financeRoleId: string,
): Record<FormName, DefinitionInput> {
    const manager: StepInput = { name: 'Manager', approverKind: 'manager', mode: 'any' };
    const finance: StepInput = {
        name: 'Finance',
        approverKind: 'role',
        role: financeRoleId,
        mode: 'any',
    };
    const financeSigns = { ...finance, needsSignature: true };
    const allOf = (name: string, ...people: Name[]): StepInput => ({
        name,
        approverKind: 'members',
        approverIds: people.map(idOf),
        mode: 'all',
    });

    return {
        leave: {
            name: 'Leave',
            category: 'People',
            icon: 'calendar',
            fields: [
                ask('kind', 'Kind of leave', {
                    type: 'single',
                    options: ['Holiday', 'Sick leave', 'Parental leave', 'Unpaid leave'],
                }),
                ask('from', 'From', { format: 'date' }),
                ask('until', 'Until', { type: 'copy', sourceKey: 'from' }),
                ask('days', 'Working days', { format: 'number' }),
            ],
            steps: [{ ...manager, ccIds: [idOf('hana')] }],
            branches: [
                {
                    fieldKey: 'days',
                    operator: 'gt',
                    value: '10',
                    afterStepOrder: 1,
                    steps: [allOf('Director', 'ada')],
                },
            ],
        },
        expenses: {
            name: 'Expense claim',
            category: 'Finance',
            icon: 'receipt',
            fields: [
                ask('purpose', 'Purpose'),
                ask('travel', 'Travel', { format: 'number' }),
                ask('meals', 'Meals', { format: 'number' }),
                ask('total', 'Total', { type: 'formula', expression: '{travel} + {meals}' }),
                ask('receipts', 'Receipts', { type: 'file', required: false }),
                ask('cost_centre', 'Cost centre', { type: 'copy', copyFrom: 'last' }),
            ],
            steps: [manager, finance],
        },
        payment: {
            name: 'Supplier payment',
            category: 'Finance',
            icon: 'card',
            fields: [
                ask('supplier', 'Supplier'),
                ask('amount', 'Amount', { format: 'number' }),
                ask('due', 'Due', { format: 'date' }),
                ask('invoice', 'Invoice number', { type: 'scan' }),
            ],
            steps: [
                { ...financeSigns, name: 'First signature', independent: true },
                {
                    ...financeSigns,
                    name: 'Second signature',
                    independent: true,
                    needsPassword: true,
                },
            ],
        },
        contract: {
            name: 'Contract',
            category: 'Legal',
            icon: 'briefcase',
            fields: [
                ask('party', 'Other party'),
                ask('value', 'Value', { format: 'number' }),
                ask('terms', 'Main terms', { multiline: true }),
                ask('text', 'Contract text', { type: 'file' }),
            ],
            steps: [
                allOf('Legal review', 'lena'),
                { ...allOf('Signatories', 'ada', 'farid'), needsSignature: true },
            ],
        },
        purchase: {
            name: 'Purchase',
            category: 'Finance',
            icon: 'cart',
            fields: [
                ask('item', 'Item'),
                ask('price', 'Unit price', { format: 'number' }),
                ask('quantity', 'Quantity', { format: 'number' }),
                ask('total', 'Total', { type: 'formula', expression: '{price} × {quantity}' }),
                ask('quote', 'Quote', { type: 'file', required: false }),
            ],
            steps: [manager],
            branches: [
                {
                    fieldKey: 'total',
                    operator: 'gt',
                    value: '5000',
                    afterStepOrder: 1,
                    steps: [financeSigns],
                },
            ],
        },
        onboarding: {
            name: 'Onboarding',
            category: 'People',
            icon: 'person',
            fields: [
                ask('newcomer', 'New colleague'),
                ask('start', 'First day', { format: 'date' }),
                ask('needs', 'Needs', {
                    type: 'multi',
                    options: ['Laptop', 'Phone', 'Desk', 'Door badge'],
                }),
            ],
            steps: [allOf('People and budget', 'hana', 'ada')],
        },
    };
}

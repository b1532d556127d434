import {
    findField,
    isProblemCode,
    isRefusalCode,
    valueKindOf,
    type Field,
    type MessageParams,
    type Operator,
    type Organisation,
    type Outcome,
    type Rule,
    type StepMode,
    type ValueKind,
} from '@nodmark/core';
import { t } from 'i18next';
import { detailOf } from '../api/client';
import { formatValue } from './format';

interface CodedProblem {
    code: string;
    params?: MessageParams;
}

export function describeProblem({ code, params }: CodedProblem): string {
    return t(`problems.${isProblemCode(code) ? code : 'invalid'}`, { replace: params });
}

/** Messages by the path of the input that they are about. */
export type Messages = Partial<Record<string, string>>;

export function messagesOf(problems: (CodedProblem & { path: string })[]): Messages {
    return Object.fromEntries(problems.map((problem) => [problem.path, describeProblem(problem)]));
}

export function describeError(error: unknown): string {
    const detail = detailOf(error);
    if (!detail) return t('failures.unexpected');
    const { code, params, message } = detail;
    if (code === 'offline' || code === 'timeout' || code === 'capture')
        return t(`failures.${code}`);
    return isRefusalCode(code) ? t(`refusals.${code}`, { replace: params }) : message;
}

export function messagesOfError(error: unknown): Messages {
    const { problems, fields = {} } = detailOf(error) ?? {};
    if (problems) return messagesOf(problems);
    return Object.fromEntries(Object.keys(fields).map((path) => [path, describeError(error)]));
}

/** Says "you" only of what the viewer did themselves. */
export function describeOutcome({ action, by }: Outcome, viewerId: string): string {
    return by.id === viewerId
        ? t(`outcome.own.${action}`)
        : t(`outcome.other.${action}`, { name: by.name });
}

export function describeMode(mode: StepMode, people: number): string {
    return people === 1 ? t('timeline.single') : t(`timeline.${mode}`, { people });
}

export function describeOperator(operator: Operator, kind: ValueKind): string {
    return t(kind === 'date' ? `rule.dateOperator.${operator}` : `rule.operator.${operator}`);
}

/** "Amount is more than 5,000" */
export function describeCondition({ fieldKey, operator, value }: Rule, fields: Field[]): string {
    const field = findField(fields, fieldKey);
    const kind = field ? valueKindOf(field, fields) : 'text';
    return t('rule.condition', {
        field: field?.label ?? '…',
        operator: describeOperator(operator, kind),
        value: value ? formatValue(kind, value) : '…',
    });
}

export function describeSubscription(
    terms: Pick<Organisation, 'subscriptionStatus' | 'trialDaysLeft'>,
): string {
    const { subscriptionStatus: status, trialDaysLeft: count } = terms;
    return status === 'trial' ? t('subscription.daysLeft', { count }) : t(`subscription.${status}`);
}

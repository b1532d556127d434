import { describeFault, fillMessage, type MessageParams, type Problem } from './problems';
import type { Outcome } from './schemas/requests';

export const REFUSAL_MESSAGES = {
    signed_out: 'Please sign in again',
    wrong_credentials: 'The e-mail address or password is not right',
    subscription_expired: 'Subscription expired',
    not_allowed: 'Not allowed',
    not_found: 'Not found',
    already_handled: 'Already handled',
    body_too_large: 'This is too large to send',
    file_too_large: 'A file can be at most 20 MB',
    too_many_attempts: 'Too many attempts. Try again in {{minutes}} min',
    reminded_recently: 'You can send one reminder a day',
    database_unavailable: 'The server cannot reach its database. Try again in a moment',
    storage_unavailable: 'The server cannot use its file storage. Try again later',
    internal_error: 'Something went wrong on the server',
    invalid_input: 'Some details need correcting',
    unreadable_body: 'What was sent could not be read',
    email_taken: 'This e-mail address already has an account',
    invite_code_invalid: 'This invite code is wrong or has expired',
    reset_code_invalid: 'This code is wrong or has expired',
    wrong_password: 'The password is not right',
    password_required: 'This step needs your password',
    mail_not_set_up: 'E-mail is not set up on this server',
    no_seat_left: 'Every seat is taken. An admin can add seats in Organisation Settings',
    too_few_seats: 'You have {{members}} active members, so you need at least that many seats',
    last_admin: 'The organisation needs at least one active admin',
    manager_loop: 'That would make someone their own manager',
    role_name_taken: 'Another role has this name',
    role_in_use: 'The form "{{name}}" uses this role',
    template_changed: 'Another admin has changed this template since you opened it',
    template_outdated: 'This form has changed since you opened it',
    template_unavailable: 'This form no longer takes requests',
    template_was_published: 'A template that has been published can be archived, not deleted',
    not_resubmittable: 'Only your own rejected or withdrawn request can be resubmitted',
    idempotency_key_reused: 'This was already sent, with other details, on request {{serialNo}}',
    not_an_any_step: 'Every approver has to decide at this step',
    last_approver: 'You are the last approver left, so this one is yours to decide',
    already_in_step: 'This person is already in the step',
    not_independent: 'This step cannot go to the applicant or to an earlier approver',
    signature_required: 'This step needs your signature',
    signature_missing: 'The signature was not found. Please sign again',
    signature_blank: 'The signature is empty. Please sign first',
    signature_dot: 'A dot counts as empty. Write your name or initials',
    signature_solid: 'This is a solid block, not a signature',
    signature_broken: 'The signature is not a readable PNG image',
    signature_too_large: 'A signature can be at most 1 MB and 4 million pixels',
    signature_not_yours: 'This signature belongs to another member',
    signature_used: 'This signature has already been used. Please sign again',
    signature_wrong_purpose: 'This file was not uploaded as a signature',
    request_not_finished: 'The record is available once the request has finished',
    verification_failed: 'This request fails verification, so it gets no sealed record',
} as const;

export type RefusalCode = keyof typeof REFUSAL_MESSAGES;

export function isRefusalCode(code: string): code is RefusalCode {
    return Object.hasOwn(REFUSAL_MESSAGES, code);
}

export interface RefusalDetails {
    params?: MessageParams;
    /** The one input that the refusal is about. */
    field?: string;
    problems?: Problem[];
    outcome?: Outcome;
}

/** A "no" from the rules, as opposed to a failure. */
export class Refusal extends Error {
    readonly code: RefusalCode;
    readonly details: RefusalDetails;

    constructor(code: RefusalCode, details: RefusalDetails = {}) {
        super(fillMessage(REFUSAL_MESSAGES[code], details.params));
        this.code = code;
        this.details = details;
    }

    /** The message for each input at fault, by its path. */
    get fields(): Record<string, string> | undefined {
        const { field, problems } = this.details;
        if (field) return { [field]: this.message };
        return problems && Object.fromEntries(problems.map((at) => [at.path, describeFault(at)]));
    }
}

export const invalidInput = (problems: Problem[]): Refusal =>
    new Refusal('invalid_input', { problems });

export function refuseProblems(problems: Problem[]): void {
    if (problems.length > 0) throw invalidInput(problems);
}

import { z } from 'zod';
import { LIMITS } from '../limits';
import { isStorable, localeSchema, nameSchema, textSchema } from './common';
import { memberSchema } from './members';
import { timeZoneSchema } from './organisation';

const squeeze = (text: string): string => text.normalize('NFKC').replace(/[\s\p{Cf}]/gu, '');

export const emailSchema = z
    .string()
    .max(254)
    .transform((text) => squeeze(text).toLowerCase())
    .pipe(z.string().min(1).regex(z.regexes.html5Email, 'not_an_email'));

/** Invite and reset codes are read aloud and retyped, so case, spaces and dashes do not count. */
const codeSchema = textSchema(LIMITS.nameLength)
    .transform((text) =>
        squeeze(text)
            .replace(/\p{Pd}/gu, '')
            .toUpperCase(),
    )
    .pipe(z.string().min(1));

export const fitsPasswordHash = (password: string): boolean =>
    new TextEncoder().encode(password).length <= LIMITS.passwordBytes;

/** Keyboards differ in how they compose accents. */
export const passwordSchema = z.string().normalize('NFC').min(1).max(LIMITS.textLength);

const newPasswordSchema = passwordSchema
    .min(LIMITS.passwordMinLength)
    .refine(isStorable, 'unreadable_text')
    .refine(fitsPasswordHash, 'password_too_long');

export const signInSchema = z.object({ email: emailSchema, password: passwordSchema });
export type SignIn = z.infer<typeof signInSchema>;

const accountSchema = z.object({
    email: emailSchema,
    password: newPasswordSchema,
    displayName: nameSchema,
    locale: localeSchema.default('en'),
});

export const foundSchema = accountSchema.extend({
    organisationName: nameSchema,
    timeZone: timeZoneSchema.default('UTC'),
});
export const joinSchema = accountSchema.extend({ inviteCode: codeSchema });
export type SignUp = z.infer<typeof foundSchema> | z.infer<typeof joinSchema>;

export const addressSchema = z.object({ email: emailSchema });

export const resetPasswordSchema = z.object({
    email: emailSchema,
    code: codeSchema,
    password: newPasswordSchema,
});
export type ResetPassword = z.infer<typeof resetPasswordSchema>;

export const changePasswordSchema = z.object({
    currentPassword: passwordSchema,
    password: newPasswordSchema,
});
export type ChangePassword = z.infer<typeof changePasswordSchema>;

export const sessionSchema = z.object({ token: z.string(), member: memberSchema });
export type Session = z.infer<typeof sessionSchema>;

export const deviceSchema = z.object({
    token: textSchema(LIMITS.textLength)
        .min(1)
        .regex(/^[!-~]+$/),
    platform: z.enum(['ios', 'android']),
});
export type Device = z.infer<typeof deviceSchema>;

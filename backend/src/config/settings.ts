import path from 'node:path';
import dotenv from 'dotenv';
import { z } from 'zod';

const settingsSchema = z.object({
    DATABASE_URL: z
        .string("must be set to PostgreSQL's address, as in postgres://user@host:5432/nodmark")
        .regex(/^postgres(ql)?:\/\//, 'must start with postgres://'),
    HOST: z.string().default('127.0.0.1'),
    PORT: z.coerce.number('must be a port number').int().min(0).max(65535).default(3000),
    PUBLIC_URL: z.url({ protocol: /^https?$/, error: 'must be an http(s) address' }).optional(),
    DATA_DIR: z
        .string()
        .transform((directory) => path.resolve(directory))
        .prefault('data'),
    SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'must be an smtp(s) address' }).optional(),
    MAIL_FROM: z.string().default('Nodmark <nodmark@localhost>'),
    PUSH_RELAY_URL: z.url({ protocol: /^https?$/, error: 'must be an http(s) address' }).optional(),
    APP_ID: z.string().default('app.nodmark'),
    TRUST_PROXY: z.string().default('loopback'),
});

export type Settings = z.infer<typeof settingsSchema>;

/** The environment and `.env`, less anything that was left blank. */
export function readEnvironment(): Record<string, string | undefined> {
    dotenv.config({ quiet: true });
    return Object.fromEntries(Object.entries(process.env).filter(([, value]) => value));
}

export function parseSettings(environment: Record<string, string | undefined>): Settings {
    const result = settingsSchema.safeParse(environment);
    if (result.success) return result.data;
    throw new Error(result.error.issues.map((at) => `${at.path.join()} ${at.message}`).join('; '));
}

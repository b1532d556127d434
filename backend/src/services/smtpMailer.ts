import nodemailer from 'nodemailer';
import type { Mailer } from './mailer';

const TIMEOUTS = ['connectionTimeout', 'greetingTimeout', 'socketTimeout'];
const TIMEOUT_MS = 10_000;

export function createSmtpMailer(smtpUrl: string, from: string): Mailer {
    // Nodemailer's own time-outs run to ten minutes, and with an address it reads them from there.
    const url = new URL(smtpUrl);
    for (const name of TIMEOUTS) {
        if (!url.searchParams.has(name)) url.searchParams.set(name, String(TIMEOUT_MS));
    }
    const transport = nodemailer.createTransport(url.href, { from });

    return {
        async send({ to, subject, text }) {
            await transport.sendMail({ to: { name: '', address: to }, subject, text });
        },
    };
}

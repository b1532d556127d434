import { fillMessage } from '../problems';
import type { Locale } from '../schemas/common';

const STATEMENTS: Record<Locale, string> = {
    en: 'I, {{name}}, approve this request at the step {{step}}',
    zh: '本人{{name}}在“{{step}}”步骤批准此申请',
};

/** The sentence on the pad, which is also the one that the server seals. */
export function signingStatement(locale: Locale, name: string, step: string): string {
    return fillMessage(STATEMENTS[locale], { name, step });
}

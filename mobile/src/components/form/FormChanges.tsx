import { findField, valueAt, type Field, type Template } from '@nodmark/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { formatList } from '../../i18n/format';
import { Notice } from '../common/Notice';
import { useFormSession } from './FormSession';

const differ = (before: unknown, after: unknown): boolean =>
    JSON.stringify(before) !== JSON.stringify(after);

/** Says what a newer version of the form changed, and shows what was in any field that it lost. */
export function FormChanges({ before }: { before: Template }): ReactElement {
    const { t } = useTranslation();
    const { template: after, typed, files } = useFormSession().draft;

    function withContent({ key, label }: Field): string {
        const fileNames = files
            .filter((file) => file.fieldKey === key)
            .map((file) => file.fileName);
        const content = formatList([valueAt(typed, key) ?? [], fileNames].flat());
        return content ? `${label} (${content})` : label;
    }

    const earlier = (field: Field): Field | undefined => findField(before.fields, field.key);
    const labels = {
        added: after.fields.filter((field) => !earlier(field)).map(({ label }) => label),
        altered: after.fields
            .filter((field) => earlier(field) && differ(earlier(field), field))
            .map(({ label }) => label),
        removed: before.fields.filter(({ key }) => !findField(after.fields, key)).map(withContent),
    };
    const lines = (['added', 'altered', 'removed'] as const)
        .filter((kind) => labels[kind].length > 0)
        .map((kind) => t(`form.changes.${kind}`, { fields: formatList(labels[kind]) }));

    return (
        <Notice
            tone="waiting"
            title={t('form.changes.title')}
            message={[...lines, t('form.changes.check')].join('\n')}
        />
    );
}

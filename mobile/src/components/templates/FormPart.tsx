import type { Field } from '@nodmark/core';
import { t } from 'i18next';
import { useState, type ReactElement } from 'react';
import { formatNames } from '../../i18n/format';
import { Button } from '../common/Button';
import { Section } from '../common/Layout';
import { Text } from '../common/Text';
import { newField, patched, without } from './blueprint';
import { FieldSheet } from './FieldSheet';
import { withLabels } from './formulaWords';
import { ItemRow } from './ItemRow';
import { SortableList } from './SortableList';
import { TemplateDetails } from './TemplateDetails';
import type { Editor } from './useEditor';

const nameOf = (field: Field): string => field.label || t('editor.unnamed');

function summaryOf(field: Field, fields: Field[]): string {
    const { type, format = 'plain', required, expression = '', options = [] } = field;
    return [
        type === 'text' ? t(`editor.format.${format}`) : t(`editor.type.${type}`),
        type === 'formula' && withLabels(expression, fields),
        (type === 'single' || type === 'multi') && formatNames(options, 3),
        required && t('editor.required'),
    ]
        .filter(Boolean)
        .join(' · ');
}

/** The Template Editor: the form's name and its fields. */
export function FormPart({ editor }: { editor: Editor }): ReactElement {
    const { blueprint, settled, edit } = editor;
    const [opened, setOpened] = useState<ReturnType<typeof newField> | null>(null);
    const field = blueprint.fields.find(({ uid }) => uid === opened?.uid);
    const remove = (uid: string): void => edit(({ fields }) => ({ fields: without(fields, uid) }));

    function add(): void {
        const added = newField();
        edit(({ fields }) => ({ fields: [...fields, added] }));
        setOpened(added);
    }

    function close(): void {
        // A field that was added and never touched is a slip of the finger.
        if (field === opened && field.label === '') remove(field.uid);
        setOpened(null);
    }

    return (
        <>
            <TemplateDetails editor={editor} />
            <Section title={t('editor.fields')}>
                {blueprint.fields.length === 0 && (
                    <Text variant="small" muted>
                        {t('editor.noFields')}
                    </Text>
                )}
                <SortableList
                    items={blueprint.fields}
                    nameOf={nameOf}
                    onReorder={(fields) => edit(() => ({ fields }))}
                    renderItem={(item, index) => (
                        <ItemRow
                            name={nameOf(item)}
                            summary={summaryOf(settled.fields[index] ?? item, settled.fields)}
                            messages={editor.messagesAt(item.uid)}
                            onEdit={() => setOpened({ ...item })}
                            onRemove={() => remove(item.uid)}
                        />
                    )}
                />
                <Button kind="add" icon="add" label={t('editor.addField')} onPress={add} />
            </Section>
            {field && (
                <FieldSheet
                    editor={editor}
                    item={field}
                    onChange={(changes) =>
                        edit(({ fields }) => ({ fields: patched(fields, field.uid, changes) }))
                    }
                    onClose={close}
                />
            )}
        </>
    );
}

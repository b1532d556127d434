import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { templatesApi } from '../../api/templates.api';
import { glyphOf, TEMPLATE_ICON_NAMES } from '../../constants/templateIcons';
import { useResource } from '../../hooks/useResource';
import { Pill } from '../common/Choices';
import { FieldFrame } from '../common/FieldFrame';
import { Card, Row, Section } from '../common/Layout';
import { TextField } from '../common/TextField';
import type { Editor } from './useEditor';

export function TemplateDetails({
    editor: { blueprint, edit, messagesAt },
}: {
    editor: Editor;
}): ReactElement {
    const { t } = useTranslation();
    const messages = messagesAt();
    const categories = new Set(
        useResource(templatesApi.all)
            .data?.map(({ category }) => category)
            .filter(Boolean),
    );

    return (
        <Section title={t('form.details')}>
            <Card gap={16}>
                <TextField
                    label={t('editor.name')}
                    placeholder={t('editor.nameExample')}
                    required
                    value={blueprint.name}
                    error={messages.name}
                    onChange={(name) => edit(() => ({ name }))}
                />
                <TextField
                    label={t('editor.category')}
                    placeholder={t('editor.categoryExample')}
                    value={blueprint.category}
                    error={messages.category}
                    onChange={(category) => edit(() => ({ category }))}
                />
                {blueprint.category === '' && categories.size > 0 && (
                    <Row wrap gap={6}>
                        {[...categories].map((category) => (
                            <Pill
                                key={category}
                                label={category}
                                onPress={() => edit(() => ({ category }))}
                            />
                        ))}
                    </Row>
                )}
                <FieldFrame label={t('editor.icon')}>
                    <Row role="radiogroup" aria-label={t('editor.icon')} wrap gap={2}>
                        {TEMPLATE_ICON_NAMES.map((icon) => {
                            const isOn = glyphOf(icon) === glyphOf(blueprint.icon);
                            return (
                                <Pill
                                    key={icon}
                                    role="radio"
                                    label={t(`editor.icons.${icon}`)}
                                    text=""
                                    icon={glyphOf(icon)}
                                    aria-checked={isOn}
                                    isOn={isOn}
                                    onPress={() => edit(() => ({ icon }))}
                                />
                            );
                        })}
                    </Row>
                </FieldFrame>
            </Card>
        </Section>
    );
}

import { buildPath, type Definition, type Member } from '@nodmark/core';
import { memo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { colors, radii } from '../../constants/theme';
import { useMe } from '../../hooks/useMe';
import { Column, Section } from '../common/Layout';
import { SelectField } from '../common/SelectField';
import { Text } from '../common/Text';
import { FormFields } from '../form/FormFields';
import { readForm } from '../form/typedValues';
import { useEntries } from '../form/useEntries';
import { optionsOfMembers } from '../members/memberOptions';
import { PathPreview } from '../timeline/PathPreview';

interface Props {
    definition: Definition;
    members: Member[];
    pathFirst: boolean;
}

/** The form as members will get it, and the path that sample values would take. */
export const Preview = memo(function Preview({
    definition,
    members,
    pathFirst,
}: Props): ReactElement {
    const { t } = useTranslation();
    const { fields } = definition;
    const form = useEntries({ typed: {}, files: [] });
    const [applicantId, setApplicantId] = useState(useMe().member.id);
    const reading = readForm(fields, form.entries);
    const path = buildPath(definition, reading.values);

    const sections = [
        <Section key="form" title={t('editor.formPreview')}>
            <FormFields fields={fields} form={form} reading={reading} isSample />
        </Section>,
        <Section key="path" title={t('editor.pathPreview')}>
            <Text variant="small" muted>
                {t(path.length > 0 ? 'editor.previewHint' : 'editor.noPath')}
            </Text>
            {path.length > 0 && (
                <>
                    <PathPreview path={path} fields={fields} applicantId={applicantId} />
                    <SelectField
                        label={t('editor.sampleApplicant')}
                        options={optionsOfMembers(members)}
                        value={applicantId}
                        onChange={setApplicantId}
                    />
                </>
            )}
        </Section>,
    ];
    return (
        <Column role="region" aria-label={t('editor.part.preview')} gap={20} style={styles.frame}>
            {pathFirst ? sections.reverse() : sections}
        </Column>
    );
});

const styles = StyleSheet.create({
    frame: {
        padding: 14,
        borderWidth: 1,
        borderStyle: 'dashed',
        borderColor: colors.inputBorder,
        borderRadius: radii.card,
    },
});

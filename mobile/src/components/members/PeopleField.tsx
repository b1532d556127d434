import type { Member } from '@nodmark/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Binding } from '../../hooks/useForm';
import { Avatar } from '../common/Badges';
import { Pill } from '../common/Choices';
import { FieldFrame, type FieldProps } from '../common/FieldFrame';
import { Row } from '../common/Layout';
import { MenuRow } from '../common/MenuRow';
import { Text } from '../common/Text';
import { TextBox } from '../common/TextField';
import { useMemberSearch } from './useMemberSearch';

const SUGGESTIONS = 5;

/** Picks several members, found by search. */
export function PeopleField({
    members,
    value,
    onChange,
    ...frame
}: FieldProps & Binding<string[]> & { members: Member[] }): ReactElement {
    const { t } = useTranslation();
    const [query, setQuery] = useState('');
    const [isSuggesting, setSuggesting] = useState(false);
    const chosen = members.filter(({ id }) => value.includes(id));
    const matches = useMemberSearch(members, query).filter(
        ({ id, active }) => active && !value.includes(id),
    );

    function add(member: Member | undefined): void {
        if (!member) return;
        onChange([...value, member.id]);
        setQuery('');
    }

    return (
        <FieldFrame {...frame}>
            {chosen.length > 0 && (
                <Row wrap gap={8}>
                    {chosen.map(({ id, displayName: name, active }) => (
                        <Pill
                            key={id}
                            isOn
                            icon="close"
                            label={t('common.remove', { name })}
                            text={active ? name : `${name} (${t('members.deactivated')})`}
                            onPress={() => onChange(value.filter((other) => other !== id))}
                        />
                    ))}
                </Row>
            )}
            <TextBox
                label={frame.label}
                placeholder={t('members.search')}
                purpose="verbatim"
                value={query}
                onChange={setQuery}
                onFocus={() => setSuggesting(true)}
                // eslint-disable-next-line @typescript-eslint/no-deprecated -- the web lacks submitBehavior
                blurOnSubmit={false}
                onSubmitEditing={() => query && add(matches[0])}
            />
            {isSuggesting &&
                matches
                    .slice(0, SUGGESTIONS)
                    .map((member) => (
                        <MenuRow
                            key={member.id}
                            picture={<Avatar name={member.displayName} />}
                            title={member.displayName}
                            subtitle={member.title}
                            trailingIcon="add"
                            onPress={() => add(member)}
                        />
                    ))}
            {isSuggesting && matches.length > SUGGESTIONS && (
                <Text variant="small" muted>
                    {t('members.moreMatches', { others: matches.length - SUGGESTIONS })}
                </Text>
            )}
            {query !== '' && matches.length === 0 && (
                <Text variant="small" muted>
                    {t('members.noMatch')}
                </Text>
            )}
        </FieldFrame>
    );
}

import type { Member } from '@nodmark/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { People } from '../../hooks/usePeople';
import { Avatar } from '../common/Badges';
import { Button } from '../common/Button';
import { CardList } from '../common/CardList';
import { EmptyState } from '../common/EmptyState';
import { Column } from '../common/Layout';
import { MenuRow } from '../common/MenuRow';
import { TextBox } from '../common/TextField';
import { DeactivateSheet } from './DeactivateSheet';
import { InviteSheet } from './InviteSheet';
import { MemberSheet } from './MemberSheet';
import { useMemberSearch } from './useMemberSearch';

type Opened = { sheet: 'invite' } | { sheet: 'member' | 'deactivate'; member: Member };

function MemberCard({
    member,
    people,
    onPress,
}: {
    member: Member;
    people: People;
    onPress: () => void;
}): ReactElement {
    const { t } = useTranslation();
    const manager = people.directory.members.get(member.managerId ?? '');
    const reportsTo = manager
        ? t('members.reportsTo', { name: manager.displayName })
        : t('members.noManager');
    const roles = people.roles.filter((role) => role.memberIds.includes(member.id));
    return (
        <MenuRow
            isCard
            picture={
                <Avatar
                    name={member.displayName}
                    size={44}
                    tone={member.active ? 'active' : 'quiet'}
                />
            }
            title={member.displayName}
            subtitle={[member.title, reportsTo].filter(Boolean).join(' · ')}
            chips={
                member.active
                    ? [
                          member.role === 'admin' && { label: t('members.admin'), tone: 'active' },
                          ...roles.map(({ name }) => ({ label: name, tone: 'good' as const })),
                      ]
                    : [{ label: t('members.deactivated'), tone: 'quiet' }]
            }
            onPress={onPress}
        />
    );
}

export function MemberList({
    people,
    reload,
}: {
    people: People;
    reload: () => Promise<unknown>;
}): ReactElement {
    const { t } = useTranslation();
    const [query, setQuery] = useState('');
    const [opened, setOpened] = useState<Opened | null>(null);
    const matches = useMemberSearch(people.members, query);
    const sheetProps = { members: people.members, onClose: () => setOpened(null) };

    return (
        <>
            <CardList
                rows={[...matches].sort((a, b) => Number(b.active) - Number(a.active))}
                keyOf={(member) => member.id}
                renderRow={(member) => (
                    <MemberCard
                        member={member}
                        people={people}
                        onPress={() => setOpened({ sheet: 'member', member })}
                    />
                )}
                header={
                    <Column>
                        <Button
                            kind="add"
                            icon="person-add-outline"
                            label={t('members.invite')}
                            onPress={() => setOpened({ sheet: 'invite' })}
                        />
                        <TextBox
                            label={t('members.search')}
                            placeholder={t('members.search')}
                            purpose="verbatim"
                            value={query}
                            onChange={setQuery}
                        />
                    </Column>
                }
                empty={
                    <EmptyState
                        icon="search-outline"
                        title={t('members.noMatch')}
                        message={t('members.noMatchHint')}
                    />
                }
                onRefresh={reload}
            />
            {opened?.sheet === 'invite' && <InviteSheet {...sheetProps} />}
            {opened?.sheet === 'member' && (
                <MemberSheet
                    {...sheetProps}
                    member={opened.member}
                    onDeactivate={() => setOpened({ ...opened, sheet: 'deactivate' })}
                />
            )}
            {opened?.sheet === 'deactivate' && (
                <DeactivateSheet {...sheetProps} member={opened.member} />
            )}
        </>
    );
}

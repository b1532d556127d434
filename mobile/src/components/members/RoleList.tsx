import { activeAmong, type ApproverRole } from '@nodmark/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { People } from '../../hooks/usePeople';
import { formatNames } from '../../i18n/format';
import { Button } from '../common/Button';
import { CardList } from '../common/CardList';
import { EmptyState } from '../common/EmptyState';
import { IconTile } from '../common/Icon';
import { MenuRow } from '../common/MenuRow';
import { RoleSheet } from './RoleSheet';

export function RoleList({
    people,
    reload,
}: {
    people: People;
    reload: () => Promise<unknown>;
}): ReactElement {
    const { t } = useTranslation();
    const [opened, setOpened] = useState<{ role?: ApproverRole } | null>(null);
    const namesIn = ({ memberIds }: ApproverRole): string =>
        formatNames(activeAmong(memberIds, people.directory).map((member) => member.displayName));

    return (
        <>
            <CardList
                rows={people.roles}
                keyOf={(role) => role.id}
                renderRow={(role) => (
                    <MenuRow
                        isCard
                        picture={<IconTile name="people-outline" />}
                        title={role.name}
                        subtitle={namesIn(role) || t('roles.nobody')}
                        onPress={() => setOpened({ role })}
                    />
                )}
                header={
                    <Button
                        kind="add"
                        icon="add"
                        label={t('roles.new')}
                        onPress={() => setOpened({})}
                    />
                }
                empty={
                    <EmptyState
                        icon="people-outline"
                        title={t('roles.noneTitle')}
                        message={t('roles.noneMessage')}
                    />
                }
                onRefresh={reload}
            />
            {opened && (
                <RoleSheet
                    role={opened.role}
                    members={people.members}
                    onClose={() => setOpened(null)}
                />
            )}
        </>
    );
}

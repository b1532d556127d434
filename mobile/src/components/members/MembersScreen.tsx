import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { usePeople } from '../../hooks/usePeople';
import { Loaded } from '../common/Loaded';
import { Screen } from '../common/Screen';
import { TopTabs } from '../common/TopTabs';
import { MemberList } from './MemberList';
import { RoleList } from './RoleList';

export function MembersScreen(): ReactElement {
    const { t } = useTranslation();
    const reading = usePeople();
    const tab = useLocalSearchParams().tab === 'roles' ? 'roles' : 'people';
    const List = tab === 'roles' ? RoleList : MemberList;
    const tabs = (['people', 'roles'] as const).map((value) => ({
        value,
        label: t(`members.${value}`),
    }));
    return (
        <Screen
            title={t('nav.members')}
            backTo="/me"
            holdsList
            toolbar={
                <TopTabs
                    tabs={tabs}
                    value={tab}
                    onChange={(chosen) => router.setParams({ tab: chosen })}
                />
            }
        >
            <Loaded reading={reading}>
                {(people) => <List people={people} reload={reading.reload} />}
            </Loaded>
        </Screen>
    );
}

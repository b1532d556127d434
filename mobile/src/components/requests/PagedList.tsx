import type { Page } from '@nodmark/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { PagedResource } from '../../api/resources';
import { useAction } from '../../hooks/useAction';
import { useResource, type Reading } from '../../hooks/useResource';
import { remember, shownData } from '../../stores/cache.store';
import { CardList } from '../common/CardList';
import { layout } from '../common/Layout';
import { NotLoaded, RefreshFailure, Spinner } from '../common/Loaded';
import { ErrorNotice } from '../common/Notice';
import { useSteadyRows, type SteadyRow } from './useSteadyRows';

interface Props<Row> {
    resource: PagedResource<Row>;
    keyOf: (row: Row) => string;
    renderRow: (row: SteadyRow<Row>) => ReactElement;
    empty: ReactElement;
}

async function showMore<Row>(resource: PagedResource<Row>): Promise<void> {
    const shown = shownData(resource);
    if (!shown?.nextCursor) return;
    const longer = await resource.fetchMore(shown);
    // If the list was refreshed meanwhile, these rows no longer follow on from it.
    if (shownData(resource) === shown) remember(resource, longer);
    else await showMore(resource);
}

function Rows<Row>({
    resource,
    keyOf,
    renderRow,
    empty,
    reading,
    page,
}: Props<Row> & { reading: Reading<unknown>; page: Page<Row> }): ReactElement {
    const { rows, watchHand } = useSteadyRows(page.rows, keyOf);
    const more = useAction();
    return (
        <View style={layout.fill} {...watchHand}>
            <CardList
                rows={rows}
                keyOf={({ row }) => keyOf(row)}
                renderRow={renderRow}
                header={reading.error ? <RefreshFailure reading={reading} /> : null}
                footer={more.isBusy ? <Spinner /> : <ErrorNotice {...more} />}
                empty={empty}
                onRefresh={reading.reload}
                onEndReached={() => page.nextCursor && more.run(() => showMore(resource))}
            />
        </View>
    );
}

export function PagedList<Row>(props: Props<Row>): ReactElement {
    const reading = useResource(props.resource);
    if (!reading.data) return <NotLoaded reading={reading} />;
    return <Rows key={props.resource.key} {...props} reading={reading} page={reading.data} />;
}

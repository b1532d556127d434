import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { sizes } from '../../constants/theme';
import { useAction } from '../../hooks/useAction';
import { Column } from './Layout';
import { LongList } from './LongList';
import { centredAt } from './Screen';

interface Props<T> {
    rows: T[];
    keyOf: (row: T) => string;
    renderRow: (row: T) => ReactNode;
    header?: ReactNode;
    footer?: ReactNode;
    empty: ReactElement;
    onRefresh: () => Promise<unknown>;
    onEndReached?: () => void;
}

/** A screen's list, pulled to refresh, at the page's width. */
export function CardList<T>({
    rows,
    keyOf,
    renderRow,
    header,
    footer,
    empty,
    onRefresh,
    onEndReached,
}: Props<T>): ReactElement {
    const refresh = useAction();
    return (
        <LongList
            data={rows}
            keyExtractor={keyOf}
            renderItem={({ item }) => <View style={styles.slot}>{renderRow(item)}</View>}
            ListHeaderComponent={
                <Column gap={20} style={[styles.slot, header ? styles.header : null]}>
                    {header}
                </Column>
            }
            ListFooterComponent={<View style={styles.slot}>{footer}</View>}
            ListEmptyComponent={empty}
            refreshing={refresh.isBusy}
            onRefresh={() => refresh.run(onRefresh)}
            onEndReached={onEndReached}
        />
    );
}

const styles = StyleSheet.create({
    slot: { ...centredAt(sizes.column), paddingHorizontal: 16, paddingVertical: 5 },
    header: { paddingTop: 16 },
});

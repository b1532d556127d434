import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { sizes } from '../../constants/theme';
import { useAction } from '../../hooks/useAction';
import { Column } from './Layout';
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

/** A screen's list: recycled rows, pulled to refresh, at the page's width. */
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
        <FlashList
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
            keyboardShouldPersistTaps="handled"
            // Holding the first row in place would hide a new one above it.
            maintainVisibleContentPosition={{ disabled: true }}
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

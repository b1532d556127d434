import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';

export interface LongListProps<T> {
    data: T[];
    keyExtractor: (item: T) => string;
    renderItem: (entry: { item: T }) => ReactElement;
    ListHeaderComponent: ReactElement;
    ListFooterComponent: ReactElement;
    ListEmptyComponent: ReactElement;
    refreshing: boolean;
    onRefresh: () => void;
    onEndReached?: () => void;
}

export function LongList<T>(props: LongListProps<T>): ReactElement {
    return (
        <FlashList
            {...props}
            keyboardShouldPersistTaps="handled"
            // Holding the first row in place would hide a new one above it.
            maintainVisibleContentPosition={{ disabled: true }}
        />
    );
}

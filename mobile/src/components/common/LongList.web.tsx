import type { ReactElement } from 'react';
import { FlatList } from 'react-native';
import type { LongListProps } from './LongList';

/** In a browser, FlashList's recycled rows fall out of Tab order, and vanish behind another screen. */
export function LongList<T>(props: LongListProps<T>): ReactElement {
    return <FlatList {...props} initialNumToRender={20} onEndReachedThreshold={0.5} />;
}

import { useIsFocused } from 'expo-router';
import { Activity, useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { Platform } from 'react-native';

/**
 * A browser gives the screens behind the current one no size. A list that stayed awake there
 * would learn that its rows are 0 high, and so lose its place or draw no rows at all.
 */
export function AsleepWhenBehind({ children }: { children: ReactNode }): ReactElement {
    const hasSize = useIsFocused() || Platform.OS !== 'web';

    // A list cannot take new rows until its effects have run again, which is just before this one.
    const [hasWoken, setWoken] = useState(hasSize);
    // eslint-disable-next-line react-hooks/set-state-in-effect
    useEffect(() => setWoken(hasSize), [hasSize]);
    const [shown, setShown] = useState(children);
    if (hasSize && hasWoken && shown !== children) setShown(children);

    return <Activity mode={hasSize ? 'visible' : 'hidden'}>{shown}</Activity>;
}

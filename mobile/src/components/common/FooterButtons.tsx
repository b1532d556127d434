import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { sizes } from '../../constants/theme';
import { useWide } from '../../hooks/useWide';
import { Row } from './Layout';

const DOUBLE_TAP_MS = 400;

/** A footer's buttons: across a phone, and to the right on a computer. */
export function FooterButtons({ children }: { children: ReactNode }): ReactElement {
    const isWide = useWide();
    // They often appear where others just were. A double tap must not approve the next step too.
    const [isNew, setNew] = useState(true);
    useEffect(() => {
        const timer = setTimeout(() => setNew(false), DOUBLE_TAP_MS);
        return () => clearTimeout(timer);
    }, []);

    return (
        <Row gap={10} style={[isWide && styles.wide, isNew && styles.deaf]}>
            {children}
        </Row>
    );
}

const styles = StyleSheet.create({
    wide: { width: sizes.dialog, alignSelf: 'flex-end' },
    deaf: { pointerEvents: 'box-only' },
});

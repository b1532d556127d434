import { useState, type KeyboardEvent, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { colors, radii, shadows, sizes } from '../../constants/theme';
import { Icon } from '../common/Icon';
import { Column, layout, Row } from '../common/Layout';
import type { Tracked } from './blueprint';

const GAP = 8;
const STEP_FOR: Partial<Record<string, number>> = { ArrowUp: -1, ArrowDown: 1 };

interface HandleProps {
    name: string;
    onDrag: (distance: number | null) => void;
    onDrop: (distance: number) => void;
    onStep: (step: number) => void;
}

function Handle({ name, onDrag, onDrop, onStep }: HandleProps): ReactElement {
    const { t } = useTranslation();
    const drag = Gesture.Pan()
        .runOnJS(true)
        .minDistance(2)
        .onUpdate(({ translationY }) => onDrag(translationY))
        .onEnd(({ translationY }, isComplete) => isComplete && onDrop(translationY))
        .onFinalize(() => onDrag(null));
    const keyboard = {
        onKeyDown(event: KeyboardEvent) {
            const step = STEP_FOR[event.key];
            if (!step) return;
            event.preventDefault();
            onStep(step);
        },
    };
    return (
        <GestureDetector gesture={drag}>
            <View
                {...keyboard}
                accessible
                role="button"
                tabIndex={0}
                aria-label={t('editor.move', { name })}
                accessibilityActions={[
                    { name: 'ArrowUp', label: t('editor.moveUp') },
                    { name: 'ArrowDown', label: t('editor.moveDown') },
                ]}
                onAccessibilityAction={({ nativeEvent }) =>
                    onStep(STEP_FOR[nativeEvent.actionName] ?? 0)
                }
                style={[layout.centered, styles.handle]}
            >
                <Icon name="reorder-three" size={24} />
            </View>
        </GestureDetector>
    );
}

interface Props<T> {
    items: T[];
    nameOf: (item: T) => string;
    renderItem: (item: T, index: number) => ReactNode;
    onReorder: (items: T[]) => void;
}

/** Rows that move by dragging their handle, or with the arrow keys on it. */
export function SortableList<T extends Tracked>({
    items,
    nameOf,
    renderItem,
    onReorder,
}: Props<T>): ReactElement | null {
    const [heights, setHeights] = useState<Partial<Record<string, number>>>({});
    const [drag, setDrag] = useState<{ from: number; distance: number } | null>(null);
    const roomOf = (index: number): number => (heights[items[index]?.uid ?? ''] ?? 0) + GAP;

    /** A row gives way once the dragged one has passed its middle. */
    function landingOf(from: number, distance: number): number {
        const step = distance < 0 ? -1 : 1;
        let [to, left] = [from, Math.abs(distance)];
        while (items[to + step] && left > roomOf(to + step) / 2) {
            to += step;
            left -= roomOf(to);
        }
        return to;
    }

    function shiftOf(index: number): number {
        if (!drag) return 0;
        const { from, distance } = drag;
        if (index === from) return distance;
        const to = landingOf(from, distance);
        const givesWay = index >= Math.min(from, to) && index <= Math.max(from, to);
        return givesWay ? Math.sign(from - to) * roomOf(from) : 0;
    }

    function move(item: T, to: number): void {
        const others = items.filter((other) => other !== item);
        if (items[to]) onReorder([...others.slice(0, to), item, ...others.slice(to)]);
    }

    if (items.length === 0) return null;
    return (
        <Column gap={GAP}>
            {items.map((item, index) => (
                <Row
                    key={item.uid}
                    gap={0}
                    onLayout={({
                        nativeEvent: {
                            layout: { height },
                        },
                    }) => setHeights((known) => ({ ...known, [item.uid]: height }))}
                    style={[
                        styles.row,
                        drag?.from === index && styles.lifted,
                        { transform: [{ translateY: shiftOf(index) }] },
                    ]}
                >
                    <Handle
                        name={nameOf(item)}
                        onDrag={(distance) =>
                            setDrag(distance === null ? null : { from: index, distance })
                        }
                        onDrop={(distance) => move(item, landingOf(index, distance))}
                        onStep={(step) => move(item, index + step)}
                    />
                    {renderItem(item, index)}
                </Row>
            ))}
        </Column>
    );
}

const styles = StyleSheet.create({
    row: {
        borderWidth: 1,
        borderColor: colors.rule,
        borderRadius: radii.button,
        backgroundColor: colors.card,
    },
    lifted: { zIndex: 1, boxShadow: shadows.raised },
    handle: {
        width: sizes.target,
        minHeight: sizes.target,
        alignSelf: 'stretch',
        borderRadius: radii.button,
    },
});

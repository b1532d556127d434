import { memo, useMemo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Svg, { G, Path } from 'react-native-svg';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { colors } from '../../constants/theme';
import type { InkStore } from './inkStore';
import { outlineOf, type Run } from './strokes';

const RunShape = memo(function RunShape({
    run,
    isFirst,
    isLast,
}: {
    run: Run;
    isFirst: boolean;
    isLast: boolean;
}): ReactElement {
    return <Path d={outlineOf(run, isFirst, isLast)} fill={colors.text} />;
});

/** Every run but the newest. It changes only when a run is added or removed. */
function DryInk({ ink }: { ink: InkStore }): ReactNode {
    const dry = useStore(
        ink,
        useShallow(({ strokes }) => strokes.flat().slice(0, -1)),
    );
    const { strokes } = ink.getState();
    return dry.map((run, index) => (
        <RunShape
            key={index}
            run={run}
            isFirst={strokes.some((runs) => runs[0] === run)}
            isLast={strokes.some((runs) => runs.at(-1) === run)}
        />
    ));
}

function WetInk({ ink }: { ink: InkStore }): ReactNode {
    const stroke = useStore(ink, ({ strokes }) => strokes.at(-1));
    const run = stroke?.at(-1);
    return run && <RunShape run={run} isFirst={stroke?.length === 1} isLast />;
}

/** Dry and wet ink get a drawing each, so that a moving pen repaints only its tip. */
function Drawing({ ink, children }: { ink: InkStore; children: ReactNode }): ReactElement {
    const { x, y, scale } = useStore(ink, (state) => state.placement);
    const { width, height } = useStore(ink, (state) => state.pad);
    return (
        <Svg width={width} height={height} style={styles.ink}>
            <G transform={`translate(${x} ${y}) scale(${scale})`}>{children}</G>
        </Svg>
    );
}

/** Takes a finger, a stylus or a mouse, and shows the ink. It fills its parent. */
export function InkLayer({ ink, isEnabled }: { ink: InkStore; isEnabled: boolean }): ReactElement {
    const { penDown, penMove, penUp, liftPen } = ink.getState();
    const gesture = useMemo(
        () =>
            Gesture.Pan()
                .withTestId('pen')
                .enabled(isEnabled)
                .runOnJS(true)
                // It claims the touch at once, so that nothing else takes it for a scroll or a swipe.
                .minDistance(0)
                .shouldCancelWhenOutside(false)
                .onTouchesDown(({ changedTouches }) => changedTouches.forEach(penDown))
                .onTouchesMove(({ changedTouches }) => changedTouches.forEach(penMove))
                .onTouchesUp(({ changedTouches }) => changedTouches.forEach(penUp))
                .onFinalize(liftPen),
        [isEnabled, penDown, penMove, penUp, liftPen],
    );

    return (
        <GestureDetector gesture={gesture}>
            <View collapsable={false} style={StyleSheet.absoluteFill}>
                <Drawing ink={ink}>
                    <DryInk ink={ink} />
                </Drawing>
                <Drawing ink={ink}>
                    <WetInk ink={ink} />
                </Drawing>
            </View>
        </GestureDetector>
    );
}

const styles = StyleSheet.create({
    ink: { position: 'absolute', pointerEvents: 'none' },
});

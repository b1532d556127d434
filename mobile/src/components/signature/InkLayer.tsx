import { memo, useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Svg, { G, Path } from 'react-native-svg';
import { useStore } from 'zustand';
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

/** Takes a finger, a stylus or a mouse, and shows the ink. It fills its parent. */
export function InkLayer({ ink, isEnabled }: { ink: InkStore; isEnabled: boolean }): ReactElement {
    const { strokes, placement, pad, penDown, penMove, penUp, liftPen } = useStore(ink);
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
                <Svg width={pad.width} height={pad.height} style={styles.ink}>
                    <G
                        transform={`translate(${placement.x} ${placement.y}) scale(${placement.scale})`}
                    >
                        {strokes.map((stroke, strokeIndex) =>
                            stroke.map((run, index) => (
                                <RunShape
                                    key={`${strokeIndex}.${index}`}
                                    run={run}
                                    isFirst={index === 0}
                                    isLast={index === stroke.length - 1}
                                />
                            )),
                        )}
                    </G>
                </Svg>
            </View>
        </GestureDetector>
    );
}

const styles = StyleSheet.create({
    ink: { pointerEvents: 'none' },
});

import { MARK } from '@nodmark/core';
import type { ReactElement } from 'react';
import Svg, { Path, Rect } from 'react-native-svg';
import { colors } from '../../constants/theme';

export function Mark({ size }: { size: number }): ReactElement {
    return (
        <Svg aria-hidden width={size} height={size} viewBox={`0 0 ${MARK.size} ${MARK.size}`}>
            <Rect width={MARK.size} height={MARK.size} rx={22} fill={colors.navy} />
            <Path
                d={MARK.path}
                fill="none"
                stroke={colors.onNavy}
                strokeWidth={MARK.strokeWidth}
                strokeLinecap="round"
                strokeLinejoin="round"
            />
        </Svg>
    );
}

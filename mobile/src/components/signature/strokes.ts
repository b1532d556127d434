import type { GreyImage } from '@nodmark/core';
import { getStroke } from 'perfect-freehand';
import { z } from 'zod';

/** x, y, and the pen's width there. */
const pointSchema = z.tuple([z.number(), z.number(), z.number()]);
export type Point = z.infer<typeof pointSchema>;

/** A stroke is held in short runs, so that extending a long one redraws only its tip. */
export const strokesSchema = z.array(z.array(z.array(pointSchema)));
export type Run = Point[];
export type Stroke = Run[];

export interface Size {
    width: number;
    height: number;
}

export interface Box extends Size {
    x: number;
    y: number;
}

/** Where the ink lies on the pad: a point shows at `point × scale + offset`. */
export interface Placement {
    scale: number;
    x: number;
    y: number;
}

export const UNMOVED: Placement = { scale: 1, x: 0, y: 0 };

const PEN = { slow: 4.4, fast: 2, start: 3.4, fastSpeed: 1.6, easing: 0.25 };
const RUN_LENGTH = 24;
const MARGIN = 8;

export const startStroke = (x: number, y: number): Stroke => [[[x, y, PEN.start]]];

/** The line thins as the hand speeds up, as a pen's does. */
export function extendStroke(stroke: Stroke, x: number, y: number, elapsedMs: number): Stroke {
    const tip = stroke.at(-1) ?? [];
    const [lastX, lastY, lastWidth] = tip.at(-1) ?? [x, y, PEN.start];
    const distance = Math.hypot(x - lastX, y - lastY);
    if (distance < 1) return stroke;

    const haste = Math.min(1, distance / Math.max(1, elapsedMs) / PEN.fastSpeed);
    const width = lastWidth + (PEN.slow + (PEN.fast - PEN.slow) * haste - lastWidth) * PEN.easing;
    const point: Point = [x, y, width];
    // Runs share two points, which hides the join.
    return tip.length < RUN_LENGTH
        ? [...stroke.slice(0, -1), [...tip, point]]
        : [...stroke, [...tip.slice(-2), point]];
}

function between([ax, ay, aWidth]: Point, [bx, by, bWidth]: Point, share: number): Point {
    return [ax + (bx - ax) * share, ay + (by - ay) * share, aWidth + (bWidth - aWidth) * share];
}

/** The pen's course in steps of about two pixels, curving from each midpoint to the next. */
function courseOf(run: Run, isFirst: boolean, isLast: boolean): Point[] {
    return run.flatMap((corner, index) => {
        if ((index === 0 && !isFirst) || (index === run.length - 1 && !isLast)) return [];
        const from = between(run[index - 1] ?? corner, corner, 0.5);
        const to = between(corner, run[index + 1] ?? corner, 0.5);
        const steps = Math.ceil(Math.hypot(to[0] - from[0], to[1] - from[1]) / 2) + 1;
        return Array.from({ length: steps + 1 }, (_, step) =>
            between(
                between(from, corner, step / steps),
                between(corner, to, step / steps),
                step / steps,
            ),
        );
    });
}

/** A run's shape, as an SVG path to fill. */
export function outlineOf(run: Run, isFirst: boolean, isLast: boolean): string {
    // With full thinning, the width is twice the size times the pressure.
    const size = PEN.slow / 2;
    const points = courseOf(run, isFirst, isLast).map(([x, y, width]) => [x, y, width / PEN.slow]);
    const outline = getStroke(points, {
        size,
        thinning: 1,
        streamline: 0,
        simulatePressure: false,
        last: true,
    });
    return `M${outline.map(([x, y]) => `${x.toFixed(1)} ${y.toFixed(1)}`).join('L')}Z`;
}

export function boundsOf(strokes: Stroke[]): Box {
    let [left, top, right, bottom] = [Infinity, Infinity, -Infinity, -Infinity];
    for (const [x, y] of strokes.flat(2)) {
        [left, top, right, bottom] = [
            Math.min(left, x),
            Math.min(top, y),
            Math.max(right, x),
            Math.max(bottom, y),
        ];
    }
    return {
        x: left - MARGIN,
        y: top - MARGIN,
        width: right - left + 2 * MARGIN,
        height: bottom - top + 2 * MARGIN,
    };
}

export function placed({ x, y, width, height }: Box, at: Placement): Box {
    return {
        x: x * at.scale + at.x,
        y: y * at.scale + at.y,
        width: width * at.scale,
        height: height * at.scale,
    };
}

/** Centres the ink on a pad, shrinking it in proportion if it must. */
export function fitInto(pad: Size, strokes: Stroke[]): Placement {
    const { x, y, width, height } = boundsOf(strokes);
    const scale = Math.min(1, pad.width / width, pad.height / height);
    return {
        scale,
        x: (pad.width - width * scale) / 2 - x * scale,
        y: (pad.height - height * scale) / 2 - y * scale,
    };
}

/** The ink as pixels, so that the pad can ask core's ink rule before it uploads anything. */
export function rasterise(strokes: Stroke[]): GreyImage {
    if (strokes.length === 0) return { width: 0, height: 0, pixels: new Uint8Array() };
    const bounds = boundsOf(strokes);
    const [width, height] = [Math.ceil(bounds.width), Math.ceil(bounds.height)];
    const pixels = new Uint8Array(width * height).fill(255);

    for (const [inkX, inkY, penWidth] of strokes
        .flat()
        .flatMap((run) => courseOf(run, true, true))) {
        const [centreX, centreY, radius] = [inkX - bounds.x, inkY - bounds.y, penWidth / 2];
        for (let y = Math.ceil(centreY - radius); y <= centreY + radius; y++) {
            const reach = Math.sqrt(Math.max(0, radius ** 2 - (y - centreY) ** 2));
            pixels.fill(
                0,
                y * width + Math.round(centreX - reach),
                y * width + Math.round(centreX + reach),
            );
        }
    }
    return { width, height, pixels };
}

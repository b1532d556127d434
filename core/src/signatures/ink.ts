/** A picture as it shows when laid on white: one byte a pixel, from 0 (black) to 255. */
export interface GreyImage {
    width: number;
    height: number;
    pixels: Uint8Array;
}

export type InkFault = 'signature_blank' | 'signature_dot' | 'signature_solid';

/** Pixels darker than this are ink. It takes in blue and red pens, and leaves out paper. */
const INK_BELOW = 170;
/** A stroke is at least this many pixels across, and this many times as long as it is thick. */
const STROKE_SPAN = 12;
const STROKE_ELONGATION = 4;
/** Marks thicker than this are blocks rather than dots. */
const DOT_THICKNESS = 24;
/** No handwriting covers this much of its picture. */
const SOLID_COVERAGE = 0.6;

/** One connected patch of ink. */
interface Mark {
    area: number;
    outline: number;
    span: number;
    /** The share of its bounding box that it fills. */
    fill: number;
}

function* marksIn({ width, height, pixels }: GreyImage): Generator<Mark> {
    const seen = new Uint8Array(pixels.length);
    const isInk = (x: number, y: number): boolean =>
        x >= 0 && x < width && y >= 0 && y < height && (pixels[y * width + x] ?? 255) < INK_BELOW;

    function trace(start: number): Mark {
        const waiting = [start];
        let [area, outline, left, right, top, bottom] = [0, 0, width, 0, height, 0];
        seen[start] = 1;
        for (let at = waiting.pop(); at !== undefined; at = waiting.pop()) {
            const x = at % width;
            const y = (at - x) / width;
            area++;
            left = Math.min(left, x);
            right = Math.max(right, x);
            top = Math.min(top, y);
            bottom = Math.max(bottom, y);
            for (let dy = -1; dy <= 1; dy++) {
                for (let dx = -1; dx <= 1; dx++) {
                    const neighbour = at + dy * width + dx;
                    if (!isInk(x + dx, y + dy)) {
                        if (dx === 0 || dy === 0) outline++;
                    } else if (!seen[neighbour]) {
                        seen[neighbour] = 1;
                        waiting.push(neighbour);
                    }
                }
            }
        }
        const [across, down] = [right - left + 1, bottom - top + 1];
        return { area, outline, span: Math.max(across, down), fill: area / (across * down) };
    }

    for (let at = 0; at < pixels.length; at++) {
        if ((pixels[at] ?? 255) < INK_BELOW && !seen[at]) yield trace(at);
    }
}

/**
 * The one ink rule, for the pad and the server: a signature has a stroke, not just dots or blocks.
 * It judges shape, since trimming and scaling can make a dot any size.
 */
export function inkFault(image: GreyImage): InkFault | null {
    let inked = 0;
    let hasStroke = false;
    let hasBlock = false;
    for (const { area, outline, span, fill } of marksIn(image)) {
        // A line of length L and thickness T has an area near L × T and an outline near 2 × L.
        const thickness = (2 * area) / outline;
        const isSlab = fill > 0.95 && thickness > DOT_THICKNESS;
        const isLong = outline / 2 >= (STROKE_ELONGATION + 3) * thickness;
        inked += area;
        hasStroke ||= span >= STROKE_SPAN && isLong && !isSlab;
        hasBlock ||= thickness > DOT_THICKNESS;
    }

    if (inked === 0) return 'signature_blank';
    if (inked > SOLID_COVERAGE * image.pixels.length) return 'signature_solid';
    if (hasStroke) return null;
    return hasBlock ? 'signature_solid' : 'signature_dot';
}

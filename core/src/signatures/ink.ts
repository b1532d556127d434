/** A picture as it shows when laid on white: one byte a pixel, from 0 (black) to 255. */
export interface GreyImage {
    width: number;
    height: number;
    pixels: Uint8Array;
}

export type InkFault = 'signature_blank' | 'signature_dot' | 'signature_solid';

/** Pixels darker than this are ink. It takes in blue and red pens, and leaves out paper. */
const INK_BELOW = 170;
/** A stroke is at least this many pixels across. */
const STROKE_SPAN = 12;
/** Its length over its thickness. By the measure below a disc has 3, a square 4 and a triangle 5. */
const STROKE_ELONGATION = 6;
/** Marks thicker than this are blocks rather than dots. */
const DOT_THICKNESS = 24;
/** No handwriting covers this much of its picture. */
const SOLID_COVERAGE = 0.6;

/** The outline that each neighbour of paper adds. By Crofton's formula, tilting changes little. */
const EDGE = { beside: Math.PI / 8, diagonal: Math.PI / 8 / Math.SQRT2 };

/** One connected patch of ink. */
interface Mark {
    area: number;
    outline: number;
    across: number;
    down: number;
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
                        outline += dx === 0 || dy === 0 ? EDGE.beside : EDGE.diagonal;
                    } else if (!seen[neighbour]) {
                        seen[neighbour] = 1;
                        waiting.push(neighbour);
                    }
                }
            }
        }
        return { area, outline, across: right - left + 1, down: bottom - top + 1 };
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
    for (const { area, outline, across, down } of marksIn(image)) {
        // A line of length L and thickness T has an area near L × T and an outline near 2 × L.
        const length = outline / 2;
        const thickness = area / length;
        const isLong =
            Math.max(across, down) >= STROKE_SPAN && length >= STROKE_ELONGATION * thickness;
        const isThick = thickness > DOT_THICKNESS;
        const isSlab = area > 0.95 * across * down || length < Math.hypot(across, down) + thickness;
        inked += area;
        hasStroke ||= isLong && !(isThick && isSlab);
        hasBlock ||= isThick;
    }

    if (inked === 0) return 'signature_blank';
    if (inked > SOLID_COVERAGE * image.pixels.length) return 'signature_solid';
    if (hasStroke) return null;
    return hasBlock ? 'signature_solid' : 'signature_dot';
}

/** Nodmark's mark, as an SVG path to stroke: a tick whose tail runs out into a signature line. */
export const MARK = {
    size: 96,
    strokeWidth: 6.5,
    path: 'M15 51 L28 65 L58 29 C64 22 71 27 66 35 L53 58 C49 66 55 68 60 62 C63 58.5 66 59 66.5 62 C67 65.5 70 66 82 65',
} as const;

// Draws the app's icons from the mark: npm run icons
import path from 'node:path';
import { MARK } from '@nodmark/core';
import sharp from 'sharp';

interface Icon {
    pixels: number;
    /** The corner radius of the navy ground, or null for none. */
    radius: number | null;
    /** Android crops an adaptive icon to its middle. */
    scale: number;
}

const ICONS: Record<string, Icon> = {
    'icon.png': { pixels: 1024, radius: 0, scale: 0.9 },
    'mark.png': { pixels: 1024, radius: null, scale: 0.62 },
    'favicon.png': { pixels: 96, radius: 22, scale: 1 },
    'notification.png': { pixels: 96, radius: null, scale: 1.15 },
};

for (const [name, { pixels, radius, scale }] of Object.entries(ICONS)) {
    const inset = (MARK.size * (1 - scale)) / 2;
    const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${pixels}" height="${pixels}" viewBox="0 0 ${MARK.size} ${MARK.size}">
        ${radius === null ? '' : `<rect width="100%" height="100%" rx="${radius}" fill="#1E3A8A"/>`}
        <path d="${MARK.path}" transform="translate(${inset} ${inset}) scale(${scale})" fill="none"
            stroke="white" stroke-width="${MARK.strokeWidth}" stroke-linecap="round" stroke-linejoin="round"/>
    </svg>`;
    await sharp(Buffer.from(svg)).toFile(
        path.join(import.meta.dirname, '../../mobile/assets', name),
    );
}

import { inkFault, LIMITS, type RefusalCode } from '@nodmark/core';
import type { Sharp } from 'sharp';

const PNG_START = Buffer.from([0x89, 0x50, 0x4e, 0x47, 0x0d, 0x0a, 0x1a, 0x0a]);
/** Over 300 dots an inch at the size that the record prints it. */
const PRINT_SIZE = { width: 960, height: 240 };

async function laidOnWhite(png: Buffer): Promise<Sharp> {
    // Loaded on first use: it holds tens of megabytes, and not every office signs.
    const { default: sharp } = await import('sharp');
    sharp.cache(false);
    return sharp(png, { limitInputPixels: LIMITS.signaturePixels }).flatten({
        background: 'white',
    });
}

export async function imageFault(bytes: Buffer): Promise<RefusalCode | null> {
    // sharp reads many formats, SVG among them, and should meet only one.
    if (!PNG_START.equals(bytes.subarray(0, PNG_START.length))) return 'signature_broken';

    const image = (await laidOnWhite(bytes)).greyscale().raw();
    try {
        const { data: pixels, info } = await image.toBuffer({ resolveWithObject: true });
        return inkFault({ width: info.width, height: info.height, pixels });
    } catch (error) {
        return String(error).includes('pixel limit') ? 'signature_too_large' : 'signature_broken';
    }
}

/** The picture that the ink rule saw, as a plain 8-bit PNG: PDFKit garbles some other kinds. */
export async function printableImage(png: Buffer): Promise<Buffer> {
    const image = await laidOnWhite(png);
    return image
        .resize({ ...PRINT_SIZE, fit: 'inside', withoutEnlargement: true })
        .png()
        .toBuffer();
}

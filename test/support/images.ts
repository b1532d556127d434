import sharp from 'sharp';

export function drawing(shapes, width = 480, height = 180) {
    const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">${shapes}</svg>`;
    return sharp(Buffer.from(svg));
}

export const png = (shapes, width?, height?) => drawing(shapes, width, height).png().toBuffer();

export const scribble = (colour = 'black') =>
    `<path d="M20 130 C70 -20 120 20 80 110 S170 40 180 100 S240 60 260 105 S340 70 460 110"
        fill="none" stroke="${colour}" stroke-width="4" stroke-linecap="round"/>`;

let signature;
export const signatureImage = () => (signature ??= png(scribble()));

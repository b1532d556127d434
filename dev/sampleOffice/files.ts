import { buffer } from 'node:stream/consumers';
import PDFDocument from 'pdfkit';
import sharp from 'sharp';

const FLOURISHES = [
    'M30 150C55 90 70 40 95 25M55 45C100 20 150 15 175 25M50 95C90 80 130 80 120 110S165 85 160 110S200 80 205 108S245 95 262 40C250 130 270 125 300 100S330 125 430 90',
    'M25 140C60 90 85 20 100 25S105 110 125 140M50 105C130 75 175 75 160 110S205 90 222 35C205 140 240 120 262 98S275 135 320 105M70 160C180 135 320 135 440 128',
];

export function signatureImage(variant: number): Promise<Buffer> {
    const path = FLOURISHES[variant % FLOURISHES.length] ?? '';
    const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="460" height="175">
        <path d="${path}" fill="none" stroke="#0F172A" stroke-width="4.5" stroke-linecap="round" stroke-linejoin="round"/>
    </svg>`;
    return sharp(Buffer.from(svg)).png().toBuffer();
}

export function onePagePdf(title: string): Promise<Buffer> {
    const pdf = new PDFDocument();
    pdf.fontSize(20).text(title).fontSize(12).text('A sample attachment.').end();
    return buffer(pdf);
}

import PDFDocument from 'pdfkit';
import { runsOf, type Run, type Weight } from './fonts';

export interface TextStyle {
    size: number;
    colour: string;
    weight?: Weight;
}

export interface Column {
    x: number;
    width: number;
}

/** A4, in points. */
export const PAGE = { width: 595.28, height: 841.89, margin: 52, footer: 64 };
const LEADING = 1.5;

const RUN_OPTIONS: PDFKit.Mixins.TextOptions = {
    lineBreak: false,
    baseline: 'alphabetic',
    // Glyph composition splits ị in two, and copied text loses the dot. The types omit this form.
    features: { ccmp: false } as never,
};

const words = new Intl.Segmenter('en', { granularity: 'word' });
const letters = new Intl.Segmenter('en', { granularity: 'grapheme' });

const split = (text: string, by: Intl.Segmenter): string[] =>
    Array.from(by.segment(text), ({ segment }) => segment);

/** Sets text down the pages. PDFKit's own wrapping cannot mix fonts on one baseline. */
export class Typesetter {
    readonly pdf: PDFKit.PDFDocument;
    y = PAGE.margin;

    constructor(info: PDFKit.DocumentInfo, lang: string) {
        this.pdf = new PDFDocument({ size: 'A4', margin: 0, bufferPages: true, info, lang });
    }

    /** Starts a new page unless this much still fits. */
    keepTogether(height: number): void {
        if (this.y + height <= PAGE.height - PAGE.footer) return;
        this.pdf.addPage();
        this.y = PAGE.margin;
    }

    /** Sets texts side by side, line by line, so that all of them flow onto the next page. */
    row(...cells: [text: string, style: TextStyle, column: Column][]): void {
        const wrapped = cells.map(([text, style, { width }]) => this.wrap(text, style, width));
        const size = Math.max(...cells.map(([, style]) => style.size));
        for (let line = 0; wrapped.some((lines) => line < lines.length); line++) {
            this.keepTogether(size * LEADING);
            cells.forEach(([, style, { x }], cell) => {
                this.place(wrapped[cell]?.[line] ?? '', style, x, this.y + size * 1.1);
            });
            this.y += size * LEADING;
        }
    }

    rule({ x, width }: Column, colour: string): void {
        this.pdf
            .moveTo(x, this.y)
            .lineTo(x + width, this.y)
            .lineWidth(0.6)
            .stroke(colour);
    }

    place(text: string, style: TextStyle, left: number, baseline: number): void {
        let x = left;
        for (const run of runsOf(text, style.weight ?? '400Regular')) {
            this.fontFor(run, style)
                .fillColor(style.colour)
                .text(run.text, x, baseline, RUN_OPTIONS);
            x += this.pdf.widthOfString(run.text);
        }
    }

    widthOf(text: string, style: TextStyle): number {
        return runsOf(text, style.weight ?? '400Regular')
            .map((run) => this.fontFor(run, style).widthOfString(run.text))
            .reduce((sum, width) => sum + width, 0);
    }

    private fontFor({ typeface: { name, bytes } }: Run, { size }: TextStyle): PDFKit.PDFDocument {
        return this.pdf.registerFont(name, bytes).font(name).fontSize(size);
    }

    private wrap(text: string, style: TextStyle, width: number): string[] {
        return text.split(/\r\n?|\n/).flatMap((paragraph) => {
            const pieces = split(paragraph.replaceAll('\t', ' '), words).flatMap((word) =>
                this.widthOf(word, style) > width ? split(word, letters) : word,
            );
            const lines: string[] = [];
            let [line, used] = ['', 0];
            for (const piece of pieces) {
                const needed = this.widthOf(piece, style);
                // A space or a closing mark hangs in the margin rather than start a line.
                const hangs = used <= width && /^[\s.,;:!?)，。；：！？）]$/.test(piece);
                if (used + needed > width && !hangs) {
                    lines.push(line);
                    [line, used] = ['', 0];
                    if (piece === ' ') continue;
                }
                [line, used] = [line + piece, used + needed];
            }
            return [...lines, line];
        });
    }
}

import { readFileSync } from 'node:fs';
import { create, type Font } from 'fontkit';
import { resolvePackageFile } from '../../config/paths';

export type Weight = '400Regular' | '600SemiBold';

export interface Typeface {
    name: string;
    bytes: Buffer;
    font: Font;
}

export interface Run {
    text: string;
    typeface: Typeface;
}

/** In order of choice. Noto Sans SC lacks letters such as Ł and Ї, and Noto Sans lacks Chinese. */
const FAMILIES = { NotoSans: 'noto-sans', NotoSansSC: 'noto-sans-sc' };

const loaded = new Map<string, Typeface>();

function load(family: keyof typeof FAMILIES, weight: Weight): Typeface {
    const name = `${family}_${weight}`;
    const known = loaded.get(name);
    if (known) return known;

    const file = `@expo-google-fonts/${FAMILIES[family]}/${weight}/${name}.ttf`;
    const bytes = readFileSync(resolvePackageFile(file));
    const typeface = { name, bytes, font: create(bytes) as Font };
    loaded.set(name, typeface);
    return typeface;
}

function runOf(character: string, weight: Weight): Run {
    const codePoint = character.codePointAt(0) ?? 0;
    for (const family of ['NotoSans', 'NotoSansSC'] as const) {
        const typeface = load(family, weight);
        if (typeface.font.hasGlyphForCodePoint(codePoint)) return { text: character, typeface };
    }
    // An empty box would lose what was written.
    const number = codePoint.toString(16).toUpperCase().padStart(4, '0');
    return { text: `[U+${number}]`, typeface: load('NotoSans', weight) };
}

/** Splits text into stretches that one font can set. */
export function runsOf(text: string, weight: Weight): Run[] {
    const runs: Run[] = [];
    for (const character of text) {
        const run = runOf(character, weight);
        const last = runs.at(-1);
        if (last?.typeface === run.typeface) last.text += run.text;
        else runs.push(run);
    }
    return runs;
}

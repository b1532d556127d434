// Prints the text of the PDF on standard input. PDF.js is ESM only, which Jest cannot load.
import { arrayBuffer } from 'node:stream/consumers';
import { extractText } from 'unpdf';

const { text } = await extractText(await arrayBuffer(process.stdin), { mergePages: true });
console.log(text);

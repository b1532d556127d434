import { drawRecord } from './drawRecord';
import type { PrintJob } from './recordPrinter';
import { sealPdf } from './sealPdf';

export default function print(job: PrintJob): Promise<Uint8Array> {
    return sealPdf(drawRecord(job), job);
}

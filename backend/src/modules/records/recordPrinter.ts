import path from 'node:path';
import type { ApprovalRequest, Locale } from '@nodmark/core';
import { Piscina } from 'piscina';
import type { SealKey } from '../../services/sealKeys';
import type { CheckedSeal } from '../signatures/verifyRequest';

export interface PrintJob {
    request: ApprovalRequest;
    seals: CheckedSeal[];
    organisationName: string;
    locale: Locale;
    timeZone: string;
    madeAt: string;
    /** Each signature's PNG, by upload id. */
    images: Map<string, Uint8Array>;
    key: SealKey;
    keysDir: string;
}

/** Makes PDFs on a thread of their own, so that they never hold up an approval. */
export class RecordPrinter {
    private readonly thread = new Piscina<PrintJob, Uint8Array>({
        filename: new URL(`records.worker${path.extname(import.meta.url)}`, import.meta.url).href,
        // The thread holds the fonts, so it ends when it falls idle.
        minThreads: 0,
        maxThreads: 1,
        idleTimeout: 5 * 60_000,
    });

    async print(job: PrintJob): Promise<Buffer> {
        return Buffer.from(await this.thread.run(job));
    }

    stop(): Promise<void> {
        return this.thread.destroy();
    }
}

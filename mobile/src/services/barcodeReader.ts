/** Phones read barcodes natively, and have nothing to fetch. */
export function prepareBarcodeReader(): Promise<void> {
    return Promise.resolve();
}

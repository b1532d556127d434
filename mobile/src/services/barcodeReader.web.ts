import { Asset } from 'expo-asset';
import readerWasm from 'zxing-wasm/reader/zxing_reader.wasm';

/** Points expo-camera's reader at the copy that ships with the app, in place of a CDN's. */
export async function prepareBarcodeReader(): Promise<void> {
    const { prepareZXingModule } = await import('barcode-detector');
    prepareZXingModule({ overrides: { locateFile: () => Asset.fromModule(readerWasm).uri } });
}

// What the app needs of a device. Each has a file for phones and a `.web` twin for browsers.

export interface KeyValueStore {
    read(key: string): Promise<unknown>;
    write(key: string, value: unknown): Promise<void>;
    keysUnder(prefix: string): Promise<string[]>;
    remove(keys: string[]): Promise<void>;
}

export interface SessionVault {
    read(): string | null;
    write(session: string | null): Promise<void>;
    /** Reports a sign-in or sign-out in another window. */
    onChange(listener: () => void): void;
}

export interface LocalFiles {
    /** Copies a picked file's bytes to where they survive a restart. */
    keep(id: string, uri: string): Promise<{ sizeBytes: number }>;
    remove(id: string): Promise<void>;
    /** A kept file, or one at a URI, in the shape that FormData sends. */
    formPart(source: { id: string } | { uri: string }, mime: string): Promise<Blob>;
    /** Hands bytes to the user: a download in a browser, the share sheet on a phone. */
    offer(bytes: ArrayBuffer, fileName: string, mime: string): Promise<void>;
}

export interface AppWindow {
    setTitle(title: string, language: string): void;
    /** Makes closing, reloading and the browser's Back ask first. Gives back a way to stop. */
    guardLeaving(ask: (leave: () => void) => void): () => void;
    onNetworkChange(listener: (isConnected: boolean) => void): () => void;
    /** Where the app was served from; empty on a phone. */
    origin: string;
}

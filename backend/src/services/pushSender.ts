import type { Device } from '@nodmark/core';

export interface Push {
    device: Device;
    requestId: string;
    title: string;
    message: string;
}

export interface PushSender {
    /** Rejects when another try may work. */
    send(push: Push): Promise<'sent' | 'device_gone'>;
}

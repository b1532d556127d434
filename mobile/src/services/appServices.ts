import type { Device, MemberNotification, Organisation } from '@nodmark/core';
import { createContext, use } from 'react';

export type PushPermission = 'granted' | 'denied' | 'undetermined';

export interface PushService {
    /** Whose push network the token is for. */
    platform?: Device['platform'];
    /** Asks for permission. Gives the device's token, or null if there is none to give. */
    register(): Promise<string | null>;
    /** Reports taps, including one that launched the app. Gives back a way to stop. */
    onOpen(handler: (push: { requestId: string }) => void): () => void;
    permissionState(): Promise<PushPermission>;
    /** For a device that no push can reach: shows a notification while the app is open. */
    show?(notification: MemberNotification): void;
}

export type BillingStatus = Pick<
    Organisation,
    'subscriptionStatus' | 'trialDaysLeft' | 'seats' | 'requestedSeats'
>;

export interface BillingService {
    getStatus(): Promise<BillingStatus>;
    purchase(seats: number): Promise<BillingStatus>;
    restore(): Promise<BillingStatus>;
}

export interface AppServices {
    push: PushService;
    billing: BillingService;
}

export const ServicesContext = createContext<AppServices | null>(null);

export function useServices(): AppServices {
    const services = use(ServicesContext);
    if (!services) throw new Error('The app must be made with createApp');
    return services;
}

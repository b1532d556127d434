import { failureOf, failureSchema, Refusal, type Failure } from '@nodmark/core';
import axios, { type AxiosRequestConfig } from 'axios';
import Constants from 'expo-constants';
import type { z } from 'zod';
import { appWindow } from '../services/appWindow';
import { invalidate, type Topic } from '../stores/cache.store';
import { setOnline } from '../stores/connection.store';
import { endSession, useSession } from '../stores/session.store';

const TIMEOUT_MS = 15_000;

/** A refusal from the server or, with status 0, a failure that the app itself names. */
export class ApiError extends Error {
    readonly status: number;
    readonly detail: Failure['error'];

    constructor(status: number, detail: Failure['error']) {
        super(detail.message);
        this.status = status;
        this.detail = detail;
    }

    static local(code: 'offline' | 'timeout' | 'capture'): ApiError {
        return new ApiError(0, { code, message: code });
    }
}

export const detailOf = (error: unknown): Failure['error'] | undefined =>
    error instanceof ApiError ? error.detail : undefined;

/** True where the server said no, so that the same call again would get the same answer. */
export const isRefusal = (error: unknown): boolean =>
    error instanceof ApiError && error.status >= 400 && error.status < 500;

export function serverUrl(): string {
    const configured: unknown = Constants.expoConfig?.extra?.apiUrl;
    return typeof configured === 'string' && configured
        ? configured.replace(/\/$/, '')
        : appWindow.origin;
}

// A build with no address would otherwise look sound, and say for ever that it is offline.
if (!serverUrl()) throw new Error("Set API_URL to the server's address when building for a phone");

/** What a refusal shows to be out of date on the screen. */
const OUTDATED_BY: Partial<Record<string, Topic>> = {
    already_handled: 'all',
    idempotency_key_reused: 'all',
    subscription_expired: 'organisation',
    template_outdated: 'templates',
    template_unavailable: 'templates',
};

function failureIn(body: unknown): Failure['error'] | undefined {
    try {
        const isDownload = body instanceof ArrayBuffer;
        return failureSchema.parse(isDownload ? JSON.parse(new TextDecoder().decode(body)) : body)
            .error;
    } catch {
        return undefined;
    }
}

let answeredAt = 0;

/** Every call goes through here, for its token, its time-out and the handling of refusals. */
export async function send(config: AxiosRequestConfig): Promise<unknown> {
    const token = useSession.getState().session?.token;
    const timeout = new AbortController();
    let timer: ReturnType<typeof setTimeout> | undefined;
    // The time counts from the last progress, because 20 MB takes longer than 15 seconds.
    function restartTimer(): void {
        clearTimeout(timer);
        timer = setTimeout(() => timeout.abort(), TIMEOUT_MS);
    }

    restartTimer();
    const response = await axios
        .request<unknown>({
            baseURL: `${serverUrl()}/api/v1`,
            ...config,
            headers: { Authorization: token && `Bearer ${token}`, ...(config.headers as object) },
            signal: timeout.signal,
            validateStatus: null,
            onDownloadProgress: restartTimer,
            onUploadProgress(progress) {
                restartTimer();
                config.onUploadProgress?.(progress);
            },
        })
        .catch(() => null);
    clearTimeout(timer);
    if (timeout.signal.aborted) throw ApiError.local('timeout');

    const failure = response && response.status >= 400 ? failureIn(response.data) : null;
    // An error that is not in the API's words comes from a proxy that cannot reach the server.
    const isAnswered = response !== null && failure !== undefined;
    setOnline(isAnswered);
    if (!isAnswered) throw ApiError.local('offline');
    answeredAt = Date.now();

    // Whoever is signed in now must not be shown this answer, nor have the next call made as them.
    if (token && token !== useSession.getState().session?.token) {
        const { status, body } = failureOf(new Refusal('signed_out'));
        throw new ApiError(status, body.error);
    }
    if (!failure) return response.data;

    if (failure.code === 'signed_out') await endSession();
    const outdated = OUTDATED_BY[failure.code];
    if (outdated) invalidate(outdated);
    throw new ApiError(response.status, failure);
}

export async function call<T>(schema: z.ZodType<T>, config: AxiosRequestConfig): Promise<T> {
    return schema.parse(((await send(config)) as { data: unknown }).data);
}

/** A call that changes something, and so puts a topic out of date. POST unless it says otherwise. */
export async function change<T>(
    topic: Topic,
    schema: z.ZodType<T>,
    config: AxiosRequestConfig,
): Promise<T> {
    const result = await call(schema, { method: 'POST', ...config });
    invalidate(topic);
    return result;
}

/** Finds out whether the server is in reach, for the offline banner. */
export function checkConnection(): void {
    const askedAt = Date.now();
    send({ baseURL: serverUrl(), url: '/health' }).catch(() => {
        // Another call that times out may just be slow. This one means a network that leads nowhere.
        if (answeredAt < askedAt) setOnline(false);
    });
}

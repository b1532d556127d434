import { ANDROID_CHANNEL_ID } from '@nodmark/core';
import { z } from 'zod';
import type { Push, PushSender } from './pushSender';

const TIMEOUT_MS = 10_000;
/** How Apple and Google say that the app has been removed. */
const DEVICE_GONE = /unregistered|not.?registered|entity was not found/i;

const replySchema = z.object({ logs: z.array(z.object({ error: z.string() })).nullish() });

function inGorushFormat({ device, requestId, title, message }: Push, appId: string): object {
    const common = { tokens: [device.token], title, message, data: { body: { requestId } } };
    // The collapse id and the tag make a later push about a request replace the earlier one.
    if (device.platform === 'ios') {
        return { ...common, platform: 1, topic: appId, collapse_id: requestId, sound: 'default' };
    }
    // On Android a topic would broadcast.
    const notification = { tag: requestId, channel_id: ANDROID_CHANNEL_ID };
    return { ...common, platform: 2, android: { priority: 'high', notification } };
}

export function createGorushRelay(relayUrl: string, appId: string): PushSender {
    const endpoint = `${relayUrl.replace(/(\/api\/push)?\/?$/, '')}/api/push`;

    return {
        async send(push) {
            const response = await fetch(endpoint, {
                method: 'POST',
                headers: { 'Content-Type': 'application/json' },
                body: JSON.stringify({ notifications: [inGorushFormat(push, appId)] }),
                signal: AbortSignal.timeout(TIMEOUT_MS),
            });
            if (!response.ok) throw new Error(`The push relay answered ${response.status}`);

            // The relay answers 200 to a failed delivery too, and says so only in its logs.
            const failure = replySchema.parse(await response.json()).logs?.find((log) => log.error);
            if (!failure) return 'sent';
            if (DEVICE_GONE.test(failure.error)) return 'device_gone';
            const reason = failure.error.replaceAll(push.device.token, '…');
            throw new Error(`The push relay could not deliver: ${reason}`);
        },
    };
}

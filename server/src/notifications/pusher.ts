import { batchWrites } from '../database/batchWrites';
import { createApnsSender } from './push/apns';
import { createFcmSender } from './push/fcm';
import { pushKeys } from './push/keys';
import { createWebPushSender } from './push/webPush';

import type { Platform } from '../database/tables/notices';
import type { Services } from '../services';
import type { Address, Push, PushResult, PushSender } from './push/sender';

export interface Device extends Address {
    platform: Platform;
    isFailing: boolean;
}

/** Pushes to a device on any platform, and keeps note of how that went. */
export interface Pusher {
    /** Those that the server has credentials for. */
    platforms: Platform[];
    /** Gives nothing for another platform. */
    send: (device: Device, push: Push) => Promise<PushResult | undefined>;
    close: () => Promise<unknown>;
}

export function createPusher(services: Services, warn: (line: string) => void): Pusher {
    const { db, publicUrl, webPushDispatcher: dispatcher } = services;
    const { apns, fcm } = services.settings.push;
    const senders: Partial<Record<Platform, PushSender>> = {
        web: createWebPushSender({ keys: () => pushKeys(db), publicUrl, dispatcher }),
        ...(apns && { ios: createApnsSender(apns) }),
        ...(fcm && { android: createFcmSender(fcm) })
    };
    const drop = batchWrites((tokens: string[]) => db.deleteFrom('devices').where('token', 'in', tokens).execute());
    const marker = (isFailing: boolean): ((token: string) => Promise<unknown>) =>
        batchWrites((tokens) => db.updateTable('devices').set({ isFailing }).where('token', 'in', tokens).execute());
    const [markFailing, markWorking] = [marker(true), marker(false)];

    return {
        platforms: Object.keys(senders) as Platform[],
        async send(device, push) {
            const { token, platform, isFailing } = device;
            const result = await senders[platform]?.send(device, push);
            if (result?.outcome === 'dead') await drop(token);
            if (result?.outcome === 'accepted' && isFailing) await markWorking(token);
            if (result && 'reason' in result) {
                warn(`A push to ${platform} failed: ${result.reason}`);
                if (!isFailing) await markFailing(token);
            }
            return result;
        },
        close: () => Promise.all(Object.values(senders).map((sender) => sender.close()))
    };
}

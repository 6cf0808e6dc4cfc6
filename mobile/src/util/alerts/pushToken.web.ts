import { call, useSession } from '../account/session';
import { openPushed } from './openPushed';
import { activeWorker, inTurn } from './pushWorker';

import type { PushData, WebPushInput } from '@quietword/contract';

function isFor({ options }: PushSubscription, publicKey: string): boolean {
    const bytes = new Uint8Array(options.applicationServerKey ?? new ArrayBuffer(0));
    return String.fromCharCode(...bytes) === atob(publicKey.replaceAll('-', '+').replaceAll('_', '/'));
}

function openTapped({ data }: MessageEvent<PushData>): void {
    if (data.userId === useSession.getState().user?.id) openPushed(data);
}

async function subscribe(publicKey: string): Promise<PushSubscription> {
    const { pushManager } = await activeWorker();
    const earlier = await pushManager.getSubscription();
    // A server that was set up afresh has other keys.
    if (earlier && !isFor(earlier, publicKey)) await earlier.unsubscribe();
    return pushManager.subscribe({ userVisibleOnly: true, applicationServerKey: publicKey });
}

/** Subscribes, and from then on opens what the push worker says was tapped. */
export async function registerDevice(): Promise<void> {
    navigator.serviceWorker.addEventListener('message', openTapped);
    const { publicKey } = await call('getPushKey', {});
    const subscription = await inTurn(() => useSession.getState().user && subscribe(publicKey));
    if (subscription) await call('setWebPush', { body: subscription.toJSON() as WebPushInput });
}

/** A browser ends its subscription along with the permission, and its push service then tells the server. */
export async function withdrawDevice(): Promise<void> {}

import { durations, PUSH_CHANNEL_ID } from '@quietword/contract';
import * as Notifications from 'expo-notifications';

import { i18n } from '../language/readerLanguage';
import { inTurn } from './pushes';

import type { OutgoingRating, Queued } from '@quietword/client/outbox/items';
import type { Outbox } from '@quietword/client/outbox/outbox';

const REMIND_AFTER_MS = durations.queuedRatingMs * 0.75;

function isWaitingRating(item: Queued): item is Queued<OutgoingRating> {
    return item.kind === 'rating' && !item.failure;
}

async function matchReminders(items: Queued[], userId: string): Promise<void> {
    const waiting = items.filter(isWaitingRating);
    const scheduled = (await Notifications.getAllScheduledNotificationsAsync()).map(({ identifier }) => identifier);

    for (const identifier of scheduled) {
        if (!waiting.some(({ clientId }) => clientId === identifier))
            await Notifications.cancelScheduledNotificationAsync(identifier);
    }
    for (const { clientId, placeName, queuedAt } of waiting) {
        const date = queuedAt + REMIND_AFTER_MS;
        if (scheduled.includes(clientId) || date <= Date.now()) continue;
        await Notifications.scheduleNotificationAsync({
            identifier: clientId,
            content: { title: placeName, body: i18n.t('alerts.ratingWaits'), data: { userId } },
            trigger: { type: Notifications.SchedulableTriggerInputTypes.DATE, date, channelId: PUSH_CHANNEL_ID }
        });
    }
}

/** A closed app sends nothing, so each waiting rating has one reminder to open it in time. Returns the way to stop. */
export function remindOfRatings({ store }: Outbox, userId: string): () => void {
    const match = (): void => void inTurn(() => matchReminders(store.getState().items, userId)).catch(console.warn);
    match();
    return store.subscribe(match);
}

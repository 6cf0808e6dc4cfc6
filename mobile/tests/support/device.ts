import { Platform } from 'react-native';

/** What the phone's own services hold. It is reset before each test. */
export const device = blank();

function blank() {
    return {
        keychain: new Map<string, string>(),
        permission: { granted: false, status: 'undetermined', canAskAgain: true },
        channel: null as any,
        tray: [] as string[],
        pushToken: `token-${Math.random().toString(36).slice(2)}`,
        handler: null as any,
        lastTap: null as any,
        tapListeners: new Set<(tap: any) => void>(),
        tokenListeners: new Set<(token: any) => void>(),
        scheduled: new Map<string, any>(),
        badge: 0
    };
}

export function resetDevice() {
    Object.assign(device, blank());
}

function listen<Listener>(listeners: Set<Listener>, listener: Listener) {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
}

export const secureStore = {
    getItemAsync: async (key: string) => device.keychain.get(key) ?? null,
    setItemAsync: async (key: string, value: string) => void device.keychain.set(key, value),
    deleteItemAsync: async (key: string) => void device.keychain.delete(key)
};

export const notifications = {
    AndroidImportance: { NONE: 2, HIGH: 6 },
    SchedulableTriggerInputTypes: { DATE: 'date' },
    setNotificationChannelAsync: jest.fn(async () => null),
    getNotificationChannelAsync: async () => device.channel,
    getPermissionsAsync: async () => device.permission,
    requestPermissionsAsync: jest.fn(
        async () => (device.permission = { granted: true, status: 'granted', canAskAgain: true })
    ),
    getDevicePushTokenAsync: async () => ({ data: device.pushToken }),
    addPushTokenListener: (listener: any) => listen(device.tokenListeners, listener),
    unregisterForNotificationsAsync: jest.fn(async () => {}),
    setNotificationHandler: (handler: any) => (device.handler = handler),
    getLastNotificationResponse: () => device.lastTap,
    clearLastNotificationResponse: () => (device.lastTap = null),
    addNotificationResponseReceivedListener: (listener: any) => listen(device.tapListeners, listener),
    getAllScheduledNotificationsAsync: async () => [...device.scheduled.values()],
    scheduleNotificationAsync: async (request: any) => void device.scheduled.set(request.identifier, request),
    cancelScheduledNotificationAsync: async (identifier: string) => void device.scheduled.delete(identifier),
    cancelAllScheduledNotificationsAsync: async () => device.scheduled.clear(),
    dismissAllNotificationsAsync: async () => {},
    async setBadgeCountAsync(count: number) {
        device.badge = count;
        // As BadgeHelper.kt does.
        if (count === 0 && Platform.OS === 'android') device.tray = [];
    }
};

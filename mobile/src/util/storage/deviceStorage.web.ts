import type { KeyValueStorage } from '@quietword/client/storage/collection';

export const deviceStorage: KeyValueStorage = {
    getItem: async (key) => localStorage.getItem(key),
    setItem: async (key, value) => localStorage.setItem(key, value),
    removeItem: async (key) => localStorage.removeItem(key),
    getAllKeys: async () => Object.keys(localStorage),
    watch(listener) {
        // The event's own value may be older than what this tab has written since.
        const hear = ({ key }: StorageEvent): void => void (key !== null && listener(key, localStorage.getItem(key)));
        window.addEventListener('storage', hear);
        return () => window.removeEventListener('storage', hear);
    }
};

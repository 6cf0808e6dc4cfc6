import { onStoredElsewhere } from './otherWindows';

/** The part of AsyncStorage that the app uses. */
export interface KeyValueStorage {
    getItem(key: string): Promise<string | null>;
    setItem(key: string, value: string): Promise<void>;
    removeItem(key: string): Promise<void>;
    getAllKeys(): Promise<readonly string[]>;
}

export interface Shelf<Item> {
    all(): Promise<Map<string, Item>>;
    put(id: string, item: Item): Promise<void>;
    remove(id: string): Promise<void>;
    clear(): Promise<void>;
    /** Hears what another browser tab puts here, or removes. Returns the way to stop. */
    watch(listener: (id: string, item: Item | undefined) => void): () => void;
}

/** The number is the format's version. A new format of the outbox or the drafts must still read the old one. */
const SHELF_NAMES = { outbox: 'outbox1', drafts: 'drafts1', cache: 'cache1' } as const;
export type ShelfName = keyof typeof SHELF_NAMES;

export function shelfKey(userId: string, name: ShelfName, id: string): string {
    return `quietword.${userId}.${SHELF_NAMES[name]}.${id}`;
}

/** One account's stored items of one kind. Each has its own key, so two browser tabs never overwrite each other's. */
export function openShelf<Item>(storage: KeyValueStorage, userId: string, name: ShelfName): Shelf<Item> {
    const prefix = shelfKey(userId, name, '');
    const keys = async (): Promise<string[]> => (await storage.getAllKeys()).filter((key) => key.startsWith(prefix));

    return {
        async all() {
            const items = new Map<string, Item>();
            for (const key of await keys()) {
                const json = await storage.getItem(key);
                if (json !== null) items.set(key.slice(prefix.length), JSON.parse(json) as Item);
            }
            return items;
        },
        put: (id, item) => storage.setItem(prefix + id, JSON.stringify(item)),
        remove: (id) => storage.removeItem(prefix + id),
        async clear() {
            await Promise.all((await keys()).map((key) => storage.removeItem(key)));
        },
        watch: (listener) =>
            onStoredElsewhere((key, json) => {
                if (!key.startsWith(prefix)) return;
                listener(key.slice(prefix.length), json === null ? undefined : (JSON.parse(json) as Item));
            })
    };
}

/** The device's storage, with AsyncStorage's methods. */
export interface KeyValueStorage {
    getItem(key: string): Promise<string | null>;
    setItem(key: string, value: string): Promise<void>;
    removeItem(key: string): Promise<void>;
    getAllKeys(): Promise<readonly string[]>;
    /** Hears what other windows store or remove, on a device that has several. Returns the way to stop. */
    watch?(listener: (key: string, json: string | null) => void): () => void;
}

export interface Collection<Item> {
    all(): Promise<Map<string, Item>>;
    put(id: string, item: Item): Promise<void>;
    remove(id: string): Promise<void>;
    clear(): Promise<void>;
    /** Hears what another browser tab puts here, or removes. Returns the way to stop. */
    watch(listener: (id: string, item: Item | undefined) => void): () => void;
}

/** The number is the format's version. A new format of the outbox or the drafts must still read the old one. */
const COLLECTION_NAMES = { outbox: 'outbox1', drafts: 'drafts1', cache: 'cache1' } as const;
export type CollectionName = keyof typeof COLLECTION_NAMES;

export function storageKey(userId: string, name: CollectionName, id: string): string {
    return `quietword.${userId}.${COLLECTION_NAMES[name]}.${id}`;
}

/** One account's stored items of one kind. Each has its own key, so two browser tabs never overwrite each other's. */
export function openCollection<Item>(storage: KeyValueStorage, userId: string, name: CollectionName): Collection<Item> {
    const prefix = storageKey(userId, name, '');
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
            storage.watch?.((key, json) => {
                if (!key.startsWith(prefix)) return;
                listener(key.slice(prefix.length), json === null ? undefined : (JSON.parse(json) as Item));
            }) ?? (() => undefined)
    };
}

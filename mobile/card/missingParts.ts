/** Safari has these two only from 15.4. */
export function addMissingMethods(): void {
    Object.hasOwn ??= (object, key) => Object.prototype.hasOwnProperty.call(object, key);
    if ('at' in []) return;
    // eslint-disable-next-line no-extend-native -- It is the standard method.
    Object.defineProperty(Array.prototype, 'at', {
        value(this: unknown[], index: number) {
            return this[index < 0 ? this.length + index : index];
        }
    });
}

/** With site data blocked, even reading `localStorage` throws. The guest's words then last as long as the page. */
export function addMissingStorage(): void {
    try {
        localStorage.getItem('');
    } catch {
        const items = Object.create({
            getItem: (key: string) => items[key] ?? null,
            setItem: (key: string, value: string) => (items[key] = value),
            removeItem: (key: string) => delete items[key]
        }) as Record<string, string>;
        Object.defineProperty(window, 'localStorage', { value: items });
    }
}

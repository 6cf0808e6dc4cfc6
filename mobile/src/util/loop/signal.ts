interface Signal<Value> {
    tell: (value: Value) => void;
    /** Returns the way to stop. */
    listen: (listener: (value: Value) => void) => () => void;
}

export function createSignal<Value>(): Signal<Value> {
    const listeners = new Set<(value: Value) => void>();
    return {
        tell: (value) => listeners.forEach((listener) => listener(value)),
        listen(listener) {
            listeners.add(listener);
            return () => void listeners.delete(listener);
        }
    };
}

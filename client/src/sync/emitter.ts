interface Emitter<Value> {
    emit: (value: Value) => void;
    /** Returns the way to stop. */
    listen: (listener: (value: Value) => void) => () => void;
}

export function createEmitter<Value>(): Emitter<Value> {
    const listeners = new Set<(value: Value) => void>();
    return {
        emit: (value) => listeners.forEach((listener) => listener(value)),
        listen(listener) {
            listeners.add(listener);
            return () => void listeners.delete(listener);
        }
    };
}

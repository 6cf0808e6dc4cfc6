/**
 * Writes an item at once if no write is under way, and otherwise with all that arrive until the next can begin.
 * So each is stored promptly, and a burst takes one connection.
 */
export function batchWrites<Item>(write: (items: Item[]) => Promise<unknown>): (item: Item) => Promise<unknown> {
    const waiting: Item[] = [];
    let lastWrite: Promise<unknown> = Promise.resolve();
    const writeWaiting = (): Promise<unknown> => write(waiting.splice(0));
    return (item) => {
        if (waiting.push(item) === 1) lastWrite = lastWrite.then(writeWaiting, writeWaiting);
        return lastWrite;
    };
}

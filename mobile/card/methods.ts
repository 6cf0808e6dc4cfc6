/** Safari has these two only from 15.4. */
export function addMissingMethods(): void {
    Object.hasOwn ??= (object, key) => Object.prototype.hasOwnProperty.call(object, key);
    if ('at' in []) return;
    Object.defineProperty(Array.prototype, 'at', {
        value(this: unknown[], index: number) {
            return this[index < 0 ? this.length + index : index];
        }
    });
}

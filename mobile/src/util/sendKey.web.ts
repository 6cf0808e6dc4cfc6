// Safari ends a composition before the Enter that confirms it, and marks that Enter with this code.
const INPUT_METHOD_KEY_CODE = 229;

/** Enter sends, unless it is held with Shift or confirms a word in an input method. */
export function sendsOnEnter(send: () => void): object {
    return {
        onKeyPress(event: { nativeEvent: KeyboardEvent; preventDefault(): void }): void {
            const { key, shiftKey, isComposing, keyCode } = event.nativeEvent;
            if (key !== 'Enter' || shiftKey || isComposing || keyCode === INPUT_METHOD_KEY_CODE) return;
            event.preventDefault();
            send();
        }
    };
}

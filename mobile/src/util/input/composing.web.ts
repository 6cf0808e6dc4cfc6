import type { TextInput } from 'react-native';

// Safari ends a composition before the Enter that confirms it, and marks that Enter with this code.
const INPUT_METHOD_KEY_CODE = 229;

/** It starts one line high. Enter sends, unless it is held with Shift or confirms a word in an input method. */
export function composerProps(send: () => void): object {
    return {
        rows: 1,
        onKeyPress(event: { nativeEvent: KeyboardEvent; preventDefault(): void }): void {
            const { key, shiftKey, isComposing, keyCode } = event.nativeEvent;
            if (key !== 'Enter' || shiftKey || isComposing || keyCode === INPUT_METHOD_KEY_CODE) return;
            event.preventDefault();
            send();
        }
    };
}

export function fitToText(input: TextInput): void {
    const area = input as unknown as HTMLTextAreaElement;
    area.style.height = '';
    if (area.value !== '') area.style.height = `${area.scrollHeight + area.offsetHeight - area.clientHeight}px`;
}

import type { TextInput } from 'react-native';

/** On a phone, Return starts a new line and only the button sends. */
export function composerProps(_send: () => void): object {
    return {};
}

/** A phone's input grows with its text by itself. */
export function fitToText(_input: TextInput): void {}

/** On a phone, Return starts a new line and only the button sends. */
export function sendsOnEnter(_send: () => void): object {
    return {};
}

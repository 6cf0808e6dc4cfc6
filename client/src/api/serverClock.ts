let offsetMs = 0;

export function setServerTime(serverTime: string): void {
    offsetMs = Date.parse(serverTime) - Date.now();
}

/** The time to compare with the server's timestamps, since the phone's clock may be wrong. */
export function serverNow(): number {
    return Date.now() + offsetMs;
}

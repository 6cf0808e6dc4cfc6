import { chime } from './chime';

/** Draws the eye to a problem while the page is open. Browsers allow it once the page has been tapped. */
export function ring(): void {
    chime();
    // Safari has none.
    if ('vibrate' in navigator && navigator.userActivation?.hasBeenActive) navigator.vibrate([300, 150, 300]);
}

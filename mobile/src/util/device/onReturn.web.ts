/** A locked phone's socket dies without an event, and browsers differ in which of these they send on waking. */
const WAKINGS = [
    [document, 'visibilitychange'],
    [document, 'resume'],
    [window, 'pageshow'],
    [window, 'focus'],
    [window, 'online']
] as const;

export function onReturn(listener: () => void): () => void {
    const tell = (): void => void (document.hidden || listener());
    for (const [target, event] of WAKINGS) target.addEventListener(event, tell);
    return () => WAKINGS.forEach(([target, event]) => target.removeEventListener(event, tell));
}

const KEEP_MS = 7000;

// Screen readers only follow a region that was in the page before it changed.
const log = Object.assign(document.createElement('div'), { role: 'log' });
Object.assign(log.style, { position: 'fixed', top: '0', width: '1px', height: '1px', clipPath: 'inset(50%)' });
document.body.append(log);

export function announce(text: string): void {
    const line = Object.assign(document.createElement('div'), { textContent: text });
    log.append(line);
    setTimeout(() => line.remove(), KEEP_MS);
}

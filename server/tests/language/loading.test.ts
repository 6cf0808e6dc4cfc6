import { expect, it, vi } from 'vitest';

import { loadLanguageDetector } from '../../src/language/detector';

vi.mock('node:module', () => ({
    createRequire: () => () => {
        throw new Error('Cannot find module');
    }
}));

it('runs where cld could not be compiled, and says so once', async () => {
    const warn = vi.fn();
    const detect = await loadLanguageDetector(warn);
    expect(await detect('Die Suppe war leider kalt', 'en')).toBe('de');
    expect(await detect('La sopa estaba muy fría', 'en')).toBe('es');
    expect(warn).toHaveBeenCalledExactlyOnceWith(expect.stringContaining('CLD2'));
});

it('installs no process handlers and fetches nothing', async () => {
    const handlers = () => process.eventNames().map((name) => [name, process.listenerCount(name)]);
    const before = handlers();
    const fetch = vi.spyOn(globalThis, 'fetch');
    await loadLanguageDetector(() => {});
    expect(handlers()).toEqual(before);
    expect(fetch).not.toHaveBeenCalled();
});

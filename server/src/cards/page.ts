import { createHash } from 'node:crypto';
import { statSync } from 'node:fs';
import { createRequire } from 'node:module';
import { resolve } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';

import { CARD_RENDERER_FILE, type CardRenderer, type CardVisit } from '@quietword/contract';
import { LRUCache } from 'lru-cache';

const load = createRequire(import.meta.url);

const PACKERS = {
    br: (html: string) => promisify(brotliCompress)(html, { params: { [constants.BROTLI_PARAM_QUALITY]: 6 } }),
    gzip: (html: string) => promisify(gzip)(html),
    identity: (html: string) => Promise.resolve(Buffer.from(html))
};

export type Encoding = keyof typeof PACKERS;

export function encodingFor(accepted = ''): Encoding {
    const names = accepted
        .split(',')
        .flatMap((item) => (/q=0(\.0*)?\s*$/.test(item) ? [] : item.split(';')[0]?.trim()));
    return (['br', 'gzip'] as const).find((name) => names.includes(name)) ?? 'identity';
}

export interface CardPages {
    policy: (publicUrl: string) => string;
    render: (visit: CardVisit, encoding: Encoding) => Promise<Buffer>;
}

function pagesOf(renderer: CardRenderer): CardPages {
    const scriptHash = createHash('sha256').update(renderer.inlineScript).digest('base64');
    // Keyed by all that a page is made of, so none is ever out of date.
    const made = new LRUCache<string, Promise<Buffer>>({ max: 200 });

    return {
        policy: (publicUrl) =>
            [
                "default-src 'none'",
                `script-src 'self' 'sha256-${scriptHash}'`,
                "style-src 'self' 'unsafe-inline'",
                "img-src 'self' data: blob:",
                // Before 15.4, Safari doesn't count a socket as 'self'.
                `connect-src 'self' data: blob: ${publicUrl.replace(/^http/, 'ws')}`,
                "worker-src 'self'",
                "base-uri 'none'",
                "form-action 'none'",
                "frame-ancestors 'none'"
            ].join(';'),
        render(visit, encoding) {
            const key = encoding + createHash('sha256').update(JSON.stringify(visit)).digest('base64');
            const page = made.get(key) ?? PACKERS[encoding](renderer.render(visit));
            made.set(key, page);
            return page;
        }
    };
}

/** Follows the web folder, which a new build replaces under a running server. Null while it has no card page. */
export function watchPages(webFolder: string): () => CardPages | null {
    const file = resolve(webFolder, CARD_RENDERER_FILE);
    let loaded: { builtAt: number; pages: CardPages } | undefined;

    return () => {
        const builtAt = statSync(file, { throwIfNoEntry: false })?.mtimeMs;
        if (builtAt === undefined) return null;
        if (builtAt !== loaded?.builtAt) {
            delete load.cache[load.resolve(file)];
            loaded = { builtAt, pages: pagesOf(load(file) as CardRenderer) };
        }
        return loaded.pages;
    };
}

import { resolve } from 'node:path';

import cors from '@fastify/cors';
import serveFiles from '@fastify/static';
import { API_PREFIX } from '@quietword/contract';
import helmet from 'helmet';

import { publicUrlOf, type Settings } from '../settings';
import { notFound } from './errors';

import type { FastifyInstance } from 'fastify';

const HASHED_FILE = /[.-][0-9a-f]{16,}(@\dx)?\.[\w.]+$/;
const OWN = "'self'";

type Directives = Record<string, string[]>;

const WEB_APP: Directives = {
    defaultSrc: [OWN],
    // The QR scanner is WebAssembly, and react-native-web writes its styles into the page.
    scriptSrc: [OWN, "'wasm-unsafe-eval'"],
    styleSrc: [OWN, "'unsafe-inline'"],
    imgSrc: [OWN, 'data:', 'blob:'],
    connectSrc: [OWN, 'data:', 'blob:'],
    objectSrc: ["'none'"],
    baseUri: ["'none'"],
    formAction: [OWN],
    frameAncestors: ["'none'"]
};

const GOOGLE = ['https://*.googleapis.com', 'https://*.gstatic.com', 'https://*.google.com'];

/** What Google's guide to the Maps JavaScript API asks for. */
const GOOGLE_MAP: Directives = {
    scriptSrc: ["'unsafe-eval'", 'blob:', ...GOOGLE, 'https://*.ggpht.com', 'https://*.googleusercontent.com'],
    styleSrc: ['https://fonts.googleapis.com'],
    imgSrc: [...GOOGLE, 'https://*.googleusercontent.com'],
    connectSrc: GOOGLE,
    frameSrc: [OWN, 'https://*.google.com'],
    fontSrc: [OWN, 'https://fonts.gstatic.com'],
    workerSrc: [OWN, 'blob:']
};

function withGoogleMap(own: Directives): Directives {
    const widened = Object.entries(GOOGLE_MAP).map(([name, more]): [string, string[]] => [
        name,
        [...(own[name] ?? []), ...more]
    ]);
    return { ...own, ...Object.fromEntries(widened) };
}

export async function setBrowserRules(app: FastifyInstance, settings: Settings): Promise<void> {
    const isSecure = publicUrlOf(settings).startsWith('https:');
    const hasMap = settings.GOOGLE_MAPS_WEB_KEY !== undefined;
    // Helmet's Fastify plugin would work the headers out anew for every request.
    const forPages = helmet({
        contentSecurityPolicy: { useDefaults: false, directives: hasMap ? withGoogleMap(WEB_APP) : WEB_APP },
        // A map's key is restricted by referrer.
        referrerPolicy: { policy: hasMap ? 'strict-origin' : 'no-referrer' },
        strictTransportSecurity: isSecure && { includeSubDomains: false }
    });
    const forCalls = {
        'content-security-policy': "default-src 'none'",
        'cross-origin-resource-policy': 'same-origin',
        'x-content-type-options': 'nosniff',
        ...(isSecure && { 'strict-transport-security': 'max-age=31536000' })
    };
    app.addHook('onRequest', (request, reply, done) => {
        if (!request.url.startsWith(API_PREFIX)) return forPages(request.raw, reply.raw, () => done());
        reply.headers(forCalls);
        done();
    });
    if (settings.CORS_ORIGINS) {
        await app.register(cors, {
            origin: settings.CORS_ORIGINS,
            methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'],
            exposedHeaders: ['retry-after', 'content-disposition']
        });
    }
}

export async function serveWebApp(app: FastifyInstance, { WEB_DIR }: Settings): Promise<void> {
    if (WEB_DIR) {
        await app.register(serveFiles, {
            root: resolve(WEB_DIR),
            preCompressed: true,
            cacheControl: false,
            setHeaders(reply, path) {
                reply.header('cache-control', HASHED_FILE.test(path) ? 'max-age=31536000, immutable' : 'no-cache');
            }
        });
    }

    // Every screen has an address, and the page itself works out which one to show.
    app.setNotFoundHandler((request, reply) => {
        const [path = ''] = request.url.split('?');
        const isScreen =
            ['GET', 'HEAD'].includes(request.method) && !/^\/api(\/|$)/.test(path) && !HASHED_FILE.test(path);
        return WEB_DIR && isScreen ? reply.sendFile('index.html') : notFound();
    });
}

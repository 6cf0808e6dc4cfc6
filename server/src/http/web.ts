import { resolve } from 'node:path';

import cors from '@fastify/cors';
import serveFiles from '@fastify/static';
import helmet from 'helmet';

import { publicUrlOf, type Settings } from '../settings';
import { notFound } from './errors';

import type { FastifyInstance } from 'fastify';

const HASHED_FILE = /[.-][0-9a-f]{16,}(@\dx)?\.[\w.]+$/;
const OWN = "'self'";

export async function setBrowserRules(app: FastifyInstance, settings: Settings): Promise<void> {
    const isSecure = publicUrlOf(settings).startsWith('https:');
    // Helmet's Fastify plugin would work the headers out anew for every request.
    const setHeaders = helmet({
        contentSecurityPolicy: {
            useDefaults: false,
            directives: {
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
            }
        },
        strictTransportSecurity: isSecure && { includeSubDomains: false }
    });
    app.addHook('onRequest', (request, reply, done) => setHeaders(request.raw, reply.raw, () => done()));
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

import { fileURLToPath } from 'node:url';

import { defineConfig } from 'vitest/config';

const source = fileURLToPath(new URL('./src', import.meta.url));

// Code that needs no React Native runs here. Screens and native modules run under Jest.
export default defineConfig({
    resolve: { alias: [{ find: /^@(util|locales)\//, replacement: `${source}/$1/` }] },
    test: { include: ['tests/rules/**/*.test.ts'], testTimeout: 120_000, hookTimeout: 120_000 }
});

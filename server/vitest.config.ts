import { configDefaults, defineConfig } from 'vitest/config';

import { findPostgres } from './tests/support/cluster.ts';

const shared = { root: import.meta.dirname, testTimeout: 120_000, hookTimeout: 120_000 };

// Tests run on both databases, unless a file's name says `.once.` or `.postgres.`.
const embedded = {
    ...shared,
    name: 'embedded',
    globalSetup: 'tests/support/setUpEmbedded.ts',
    exclude: [...configDefaults.exclude, '**/*.postgres.test.ts']
};
const postgres = {
    ...shared,
    name: 'postgres',
    globalSetup: 'tests/support/setUpPostgres.ts',
    env: { TEST_ENGINE: 'postgres' },
    exclude: [...configDefaults.exclude, '**/*.once.test.ts', 'tests/language/**']
};

export default defineConfig({
    test: { maxWorkers: 2, projects: (findPostgres() ? [embedded, postgres] : [embedded]).map((test) => ({ test })) }
});

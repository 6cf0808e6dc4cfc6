import { defineConfig } from '@playwright/test';

export default defineConfig({
    testDir: 'tests',
    fullyParallel: true,
    workers: 2,
    timeout: 120_000,
    expect: { timeout: 20_000 },
    reporter: 'list',
    use: {
        actionTimeout: 20_000,
        screenshot: 'only-on-failure',
        launchOptions: { executablePath: process.env.CHROME_PATH }
    }
});

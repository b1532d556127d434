import { defineConfig } from '@playwright/test';
import { chromiumPath } from '../support/chromium';

export default defineConfig({
    globalSetup: './globalSetup.ts',
    outputDir: '../../test-results',
    fullyParallel: true,
    workers: 2,
    timeout: 120_000,
    expect: { timeout: 15_000 },
    reporter: 'list',
    use: {
        launchOptions: { executablePath: chromiumPath() },
        actionTimeout: 15_000,
        screenshot: 'only-on-failure',
    },
});

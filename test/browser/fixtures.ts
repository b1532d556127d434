import { test as base, expect } from '@playwright/test';
import { signedInAs, SIZES } from '../support/chromium';
import { createStorage } from '../support/database';
import { createOffice } from '../support/office';
import { shared } from '../support/shared';
import { App } from './app';

/** The browser's own lines about a refusal or a lost connection, which tests cause on purpose. */
const NETWORK_LOG = /^(Failed to load resource|WebSocket connection)/;

export const test = base.extend({
    /** Opens the app as a person. The test fails on any console error, or call to another host. */
    open: async ({ browser }, use) => {
        const contexts = [];
        const faults = [];
        await use(async (person, path = '/', options = {}) => {
            const context = await browser.newContext({
                ...SIZES.phone,
                ...signedInAs(person),
                ...options,
            });
            contexts.push(context);
            await context.route(/^https?:\/\/(?!127\.0\.0\.1:)/, (route) => {
                faults.push(`Asked for ${route.request().url()}`);
                return route.abort();
            });
            context.on('weberror', (error) => faults.push(error.error().stack));
            context.on('console', (entry) => {
                if (entry.type() === 'error' && !NETWORK_LOG.test(entry.text()))
                    faults.push(entry.text());
            });
            const page = await context.newPage();
            await options.prepare?.(page);
            await page.goto(path);
            return new App(page);
        });
        await Promise.all(contexts.map((context) => context.close()));
        expect(faults).toEqual([]);
    },

    office: async ({}, use) => {
        const [admin, pat, ann, bob] = await createOffice(shared().url, 'Pat', 'Ann', 'Bob');
        async function submitTo(...steps) {
            const request = await pat.submit(await admin.publish({ steps }));
            return { request, path: `/request/${request.id}` };
        }
        await use({ admin, pat, ann, bob, submitTo });
    },

    emptyStorage: async ({}, use) => {
        const storage = await createStorage();
        await use(storage);
        await storage.drop();
    },
});

export { expect };

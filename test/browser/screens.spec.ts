import AxeBuilder from '@axe-core/playwright';
import { en } from '../../mobile/src/i18n/en';
import { zh } from '../../mobile/src/i18n/zh';
import { SIZES } from '../support/chromium';
import { prepareOffices, tours } from './everyScreen';
import { expect, test } from './fixtures';

function layoutFaults() {
    const faults = [];
    for (const element of document.querySelectorAll(
        '[dir=auto], input, select, textarea, [tabindex="0"][role]',
    )) {
        const { width, height, left, right } = element.getBoundingClientRect();
        if (width * height === 0) continue;
        const name = element.ariaLabel ?? element.textContent;
        if (left < 0 || right > innerWidth + 1) faults.push(`Off the screen: ${name}`);
        if (!element.matches('div[dir], h1, h2') && Math.min(width, height) < 43.5)
            faults.push(`Small target: ${name}`);
    }
    const raw = /[\da-f]{8}-[\da-f]{4}-|\d\dT\d\d:|\{\{|in_progress|undefined/.exec(
        document.body.innerText,
    );
    return raw ? [...faults, `Raw value: ${raw}`] : faults;
}

for (const [locale, words] of Object.entries({ en, zh })) {
    for (const [size, device] of Object.entries(SIZES)) {
        // Each language and each size once, unless all four pairs are asked for.
        if ((locale === 'en') !== (size === 'phone') && !process.env.ALL_SCREENS) continue;

        test(`every screen is sound at ${size} size, in ${locale}`, async ({ open }, info) => {
            test.slow();
            for (const [person, path, stops] of tours(words, await prepareOffices(locale))) {
                const app = await open(person, path, { ...device, locale });
                for (const [name, presses] of Object.entries(stops)) {
                    for (const press of presses)
                        await (
                            Array.isArray(press) ? app.role(...press) : app.button(press)
                        ).click();
                    await expect(app.role('heading').first()).toBeVisible();
                    await expect(
                        app.role('progressbar').or(app.page.locator('[aria-busy=true]')),
                    ).toHaveCount(0);
                    await expect(app.page).toHaveTitle(/. · Nodmark$/);
                    await app.page.screenshot({ path: info.outputPath(`${name}.png`) });

                    expect.soft(await app.page.evaluate(layoutFaults), name).toEqual([]);
                    const { violations } = await new AxeBuilder({ page: app.page })
                        .setLegacyMode()
                        .analyze();
                    const serious = violations.filter(
                        ({ impact }) => impact === 'serious' || impact === 'critical',
                    );
                    expect
                        .soft(
                            serious.map(({ id, nodes }) => `${id}: ${nodes[0].html}`),
                            name,
                        )
                        .toEqual([]);
                }
                await app.page.close();
            }
        });
    }
}

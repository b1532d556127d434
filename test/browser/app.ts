import { expect } from '@playwright/test';

const named = (name) => ({ name, exact: typeof name === 'string' });

/** One person's window, driven by what they can see and by its accessible names. */
export class App {
    constructor(public page) {}

    /** The open dialog if there is one, and otherwise the page. */
    get front() {
        return this.page.locator('body, [aria-modal=true]').last();
    }

    role(role, name?) {
        return this.front.getByRole(role, named(name));
    }

    button(name) {
        return this.role('button', name);
    }

    input(label) {
        return this.front.getByLabel(label, { exact: true }).filter({ visible: true });
    }

    text(text) {
        return this.front.getByText(text).filter({ visible: true });
    }

    step(name) {
        return this.role('listitem', name);
    }

    async press(...names) {
        for (const name of names) await this.button(name).click();
    }

    choose(name) {
        return this.role('radio', name)
            .or(this.role('checkbox', name))
            .or(this.role('tab', name))
            .click();
    }

    async fill(entries) {
        for (const [label, text] of Object.entries(entries)) await this.input(label).fill(text);
    }

    async select(entries) {
        for (const [name, label] of Object.entries(entries))
            await this.role('combobox', name).selectOption({ label });
    }

    async sees(...texts) {
        for (const text of texts) await expect(this.text(text).first()).toBeVisible();
    }

    async attach(...files) {
        const [chooser] = await Promise.all([
            this.page.waitForEvent('filechooser'),
            this.press('Add file'),
        ]);
        await chooser.setFiles(files);
    }

    async download(button) {
        const [download] = await Promise.all([this.page.waitForEvent('download'), button.click()]);
        return download;
    }

    setOffline(isOffline) {
        return this.page.context().setOffline(isOffline);
    }

    get paper() {
        return this.page.getByTestId('signature-sheet');
    }

    /** Draws with the mouse. Points are measured from the paper's corner. */
    async draw(...strokes) {
        await this.paper.hover();
        const { x, y } = await this.paper.boundingBox();
        for (const [start, ...rest] of strokes) {
            await this.page.mouse.move(x + start[0], y + start[1]);
            await this.page.mouse.down();
            for (const point of rest) await this.page.mouse.move(x + point[0], y + point[1]);
            await this.page.mouse.up();
        }
    }
}

export function line([fromX, fromY], [toX, toY]) {
    return [0, 0.25, 0.5, 0.75, 1].map((share) => [
        fromX + (toX - fromX) * share,
        fromY + (toY - fromY) * share,
    ]);
}

/** "L T" */
export const INITIALS = [
    [...line([40, 90], [40, 150]), ...line([40, 150], [80, 150])],
    line([100, 90], [160, 90]),
    line([130, 90], [130, 150]),
];

export const pdfFile = (name, content = '%PDF-1.4 sample') => ({
    name,
    mimeType: 'application/pdf',
    buffer: Buffer.from(content),
});

// The editors' sheets, filled in as an admin would.

export async function addField(app, label, { type, fill, insert = [] } = {}) {
    await app.press('Add field');
    await app.fill({ Label: label });
    if (type) await app.choose(type);
    if (fill) await app.fill(fill);
    await app.press(...insert.map((name) => `Insert ${name}`), 'Done');
}

export async function pickPeople(app, label, ...names) {
    for (const name of names) {
        await app.fill({ [label]: name });
        await app
            .button(new RegExp(`^${name}`))
            .last()
            .click();
    }
}

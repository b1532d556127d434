import fc from 'fast-check';
import { shared } from '../support/shared';
import { prepareCalls, ROUTES } from './everyRoute';

const awkward = fc.oneof(
    fc.jsonValue({ maxDepth: 2 }),
    fc.string({ unit: 'binary' }),
    fc.constantFrom('a\0b', '\ud800', '', '__proto__', 'x'.repeat(3000), 2 ** 40, -1, 0.5, null, [
        [],
    ]),
);

function placesIn(value, path = []) {
    const inner = typeof value === 'object' && value ? Object.entries(value) : [];
    return [path, ...inner.flatMap(([key, item]) => placesIn(item, [...path, key]))];
}

function replaced(value, [key, ...rest], replacement) {
    if (key === undefined) return replacement;
    const copy = Array.isArray(value) ? [...value] : { ...value };
    return Object.assign(copy, { [key]: replaced(value[key], rest, replacement) });
}

let office;

beforeAll(async () => {
    office = await prepareCalls(shared().url);
});

it.each(Object.keys(ROUTES))('never fails on what is sent to %s', async (route) => {
    const { admin } = office;
    const { method, path, body = {} } = office.callOf(route);
    const places = placesIn(body);
    const expectNoFailure = async (call) => expect((await call).status).toBeLessThan(500);

    await fc.assert(
        fc.asyncProperty(
            fc.constantFrom(...places),
            awkward,
            fc.constantFrom('limit', 'cursor', 'tab', 'status', 'scope'),
            fc.uuid(),
            async (place, value, parameter, key) => {
                const query = new URLSearchParams({
                    [parameter]: typeof value === 'string' ? value : JSON.stringify(value),
                });
                const headers = { 'Idempotency-Key': key };
                await expectNoFailure(
                    admin.send(method, `${path}?${query}`, replaced(body, place, value), headers),
                );
            },
        ),
        { seed: 4, numRuns: Math.min(150, 12 * places.length) },
    );
    for (const text of ['{"cut', `{"values":{"a":${'['.repeat(50_000)}${']'.repeat(50_000)}}}`]) {
        await expectNoFailure(admin.send(method, path).type('json').send(text));
    }
    for (const id of ['%00', '%E0', 'constructor']) {
        await expectNoFailure(admin.send(method, route.split(' ')[1].replace(':id', id), body));
    }
});

/** A response as "status code", or just the status when it succeeded. */
export const verdict = ({ status, body }) => [status, body.error?.code].join(' ').trim();

export async function expectRefusal(call, expected, fields?) {
    const response = await call;
    expect(verdict(response)).toBe(expected);
    if (fields) expect(Object.keys(response.body.error.fields)).toEqual(fields);
    return response.body.error;
}

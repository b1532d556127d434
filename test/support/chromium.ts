import which from 'which';

export function chromiumPath() {
    const names = [process.env.CHROMIUM, 'chromium', 'chromium-browser', 'google-chrome'];
    const found = names.map((name) => name && which.sync(name, { nothrow: true })).find(Boolean);
    if (!found)
        throw new Error('Chromium is not on PATH: install it, or set CHROMIUM to its path.');
    return found;
}

export const SIZES = {
    phone: { viewport: { width: 360, height: 740 }, hasTouch: true },
    desktop: { viewport: { width: 1280, height: 800 } },
};

/** Browser-context options that open the app already signed in as this person. */
export function signedInAs({ url, token, id }) {
    const localStorage = token
        ? [{ name: 'session', value: JSON.stringify({ token, memberId: id }) }]
        : [];
    return {
        baseURL: url,
        storageState: { cookies: [], origins: [{ origin: url, localStorage }] },
    };
}

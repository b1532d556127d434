const SUGGESTED_LENGTH = 24;

export function isValidKey(key: string): boolean {
    return /^[\p{L}\p{N}][\p{L}\p{M}\p{N}_-]*$/u.test(key);
}

export function suggestKey(label: string, takenKeys: string[]): string {
    const words = label
        .normalize('NFKC')
        .toLowerCase()
        .match(/[\p{L}\p{N}][\p{L}\p{M}\p{N}]*/gu) ?? ['field'];
    const stem = Array.from(words.join('_')).slice(0, SUGGESTED_LENGTH).join('').replace(/_$/, '');

    let key = stem;
    for (let copy = 2; takenKeys.includes(key); copy++) key = `${stem}_${copy}`;
    return key;
}

import { Refusal } from '@nodmark/core';

export function found<T>([row]: T[]): T {
    if (row === undefined) throw new Refusal('not_found');
    return row;
}

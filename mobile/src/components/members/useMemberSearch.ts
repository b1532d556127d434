import type { Member } from '@nodmark/core';
import Fuse from 'fuse.js';
import { useMemo } from 'react';

/** The members who match, best first. Typos and missing accents still find them. */
export function useMemberSearch(members: Member[], query: string): Member[] {
    const index = useMemo(
        () =>
            new Fuse(members, {
                keys: ['displayName', 'title'],
                threshold: 0.3,
                ignoreLocation: true,
                ignoreDiacritics: true,
            }),
        [members],
    );
    const words = query.trim();
    return useMemo(
        () => (words ? index.search(words).map(({ item }) => item) : members),
        [index, members, words],
    );
}

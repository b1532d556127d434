import type { Me } from '@nodmark/core';
import { createContext, use, useState } from 'react';

export const MeContext = createContext<Me | undefined>(undefined);

/** The signed-in member, their organisation and their counts. */
export function useMe(): Me {
    const current = use(MeContext);
    // A screen may draw once more on its way out after a sign-out.
    const [first] = useState(current);
    const me = current ?? first;
    if (!me) throw new Error('useMe is for signed-in screens');
    return me;
}

export const useIsAdmin = (): boolean => useMe().member.role === 'admin';

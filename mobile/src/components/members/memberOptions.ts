import type { Member } from '@nodmark/core';
import type { Option } from '../common/FieldFrame';

export function optionsOfMembers(members: Member[], exceptId?: string): Option[] {
    return members
        .filter(({ id, active }) => active && id !== exceptId)
        .map(({ id, displayName }) => ({ value: id, label: displayName }));
}

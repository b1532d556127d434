import type { Branch, Definition, Field, Step } from '@nodmark/core';
import { newId } from '../../services/newId';

/** `uid` follows an item through edits and moves. It stays in the editor. */
export type Tracked<T = object> = T & { uid: string };

export type TrackedBranch = Tracked<Omit<Branch, 'steps'> & { steps: Tracked<Step>[] }>;

/** A template's definition while it is being edited. */
export interface Blueprint extends Definition {
    fields: Tracked<Field>[];
    steps: Tracked<Step>[];
    branches: TrackedBranch[];
}

const track = <T extends object>(item: T): Tracked<T> => ({ ...item, uid: newId() });

export function blueprintOf(definition: Definition | undefined): Blueprint {
    const {
        name = '',
        category = '',
        icon = 'document',
        fields = [],
        steps = [],
        branches = [],
    } = definition ?? {};
    return {
        ...{ name, category, icon },
        fields: fields.map(track),
        steps: steps.map(track),
        branches: branches.map((branch) => track({ ...branch, steps: branch.steps.map(track) })),
    };
}

export const newField = (): Tracked<Field> =>
    track({ key: '', label: '', type: 'text', required: false });

export const newStep = (): Tracked<Step> =>
    track({
        name: '',
        approverKind: 'members',
        approverIds: [],
        mode: 'any',
        needsSignature: false,
        needsPassword: false,
        independent: false,
        ccIds: [],
    });

export const newBranch = (afterStepOrder: number): TrackedBranch =>
    track({ label: '', fieldKey: '', operator: 'gt', value: '', afterStepOrder, steps: [] });

export function patched<T extends Tracked>(items: T[], uid: string, changes: Partial<T>): T[] {
    return items.map((item) => (item.uid === uid ? { ...item, ...changes } : item));
}

export const without = <T extends Tracked>(items: T[], uid: string): T[] =>
    items.filter((item) => item.uid !== uid);

/** Replaces the base steps. A rule follows its step or, if that is gone, the one before it. */
export function withSteps(blueprint: Blueprint, steps: Tracked<Step>[]): Blueprint {
    const orders = blueprint.steps.map(
        ({ uid }) => steps.findIndex((step) => step.uid === uid) + 1,
    );
    const branches = blueprint.branches.map((branch) => ({
        ...branch,
        afterStepOrder: orders.slice(0, branch.afterStepOrder).findLast((order) => order > 0) ?? 0,
    }));
    return { ...blueprint, steps, branches };
}

/** Applies a change to every list of steps: the base one, and each rule's. */
export function withEachStepList(
    blueprint: Blueprint,
    change: (steps: Tracked<Step>[]) => Tracked<Step>[],
): Blueprint {
    const branches = blueprint.branches.map((branch) => ({
        ...branch,
        steps: change(branch.steps),
    }));
    return withSteps({ ...blueprint, branches }, change(blueprint.steps));
}

/** Each item's path, as publish problems give it, by uid. */
export function pathsOf({ fields, steps, branches }: Blueprint): Map<string, string> {
    const under = (prefix: string, items: Tracked[]): [string, string][] =>
        items.map(({ uid }, index) => [uid, `${prefix}.${index}`]);
    return new Map([
        ...under('fields', fields),
        ...under('steps', steps),
        ...under('branches', branches),
        ...branches.flatMap((branch, index) => under(`branches.${index}.steps`, branch.steps)),
    ]);
}

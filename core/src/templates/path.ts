import type { Values } from '../schemas/requests';
import type { Definition, PathStep, Step } from '../schemas/templates';
import { ruleMatches } from './rules';

/** The base steps, with the steps of every matching branch in their places. */
export function buildPath({ fields, steps, branches }: Definition, values: Values): PathStep[] {
    const matching = branches.filter((branch) => ruleMatches(branch, fields, values));
    const addedAfter = (order: number): PathStep[] =>
        matching.flatMap(({ afterStepOrder, steps: added, ...rule }) =>
            afterStepOrder === order ? added.map((step) => ({ ...step, rule })) : [],
        );

    return [
        ...addedAfter(0),
        ...steps.flatMap((step, index) => [{ ...step, rule: null }, ...addedAfter(index + 1)]),
    ];
}

export function everyStepOf({ steps, branches }: Definition): Step[] {
    return [...steps, ...branches.flatMap((branch) => branch.steps)];
}

import {
    check,
    checkPublishable,
    definitionSchema,
    settleDefinition,
    type Definition,
    type Problem,
    type Template,
} from '@nodmark/core';
import { useFormik } from 'formik';
import { useMemo, useState } from 'react';
import { templatesApi } from '../../api/templates.api';
import type { People } from '../../hooks/usePeople';
import { messagesOf, type Messages } from '../../i18n/describe';
import { blueprintOf, pathsOf, type Blueprint } from './blueprint';

export interface Editor {
    blueprint: Blueprint;
    /** The blueprint with what its formulas and rules imply, as members will get it. */
    settled: Definition;
    people: People;
    /** The template as last saved; missing while it is new. */
    saved: Template | undefined;
    isUnsaved: boolean;
    edit: (change: (blueprint: Blueprint) => Partial<Blueprint>) => void;
    /** Empty except between a refused save or publish and the mending of its last problem. */
    problems: Problem[];
    /** One item's messages by property, or the template's own. */
    messagesAt: (uid?: string) => Messages;
    /** Shows what stands in the way of this step, and gives it back. */
    problemsBefore: (step: 'save' | 'publish') => Problem[];
    save: (as?: 'copy') => Promise<Template>;
    startOverFrom: (template: Template) => void;
}

export function useEditor(template: Template | undefined, people: People): Editor {
    const [saved, setSaved] = useState(template);
    const [initialValues, setInitialValues] = useState(() => blueprintOf(template));
    const [savedBlueprint, setSavedBlueprint] = useState(initialValues);
    const [tried, setTried] = useState<'save' | 'publish' | null>(null);
    const { values: blueprint, setValues } = useFormik({
        initialValues,
        enableReinitialize: true,
        validateOnChange: false,
        onSubmit: () => undefined,
    });
    const settled = useMemo(() => settleDefinition(blueprint), [blueprint]);
    const isUnsaved = JSON.stringify(blueprint) !== JSON.stringify(savedBlueprint);

    function startOverFrom(theirs: Template): void {
        const fresh = blueprintOf(theirs);
        setSaved(theirs);
        setSavedBlueprint(fresh);
        setInitialValues(fresh);
    }
    // With nothing of its own to lose, the editor follows another admin's changes.
    if (template && template.id === saved?.id && template.updatedAt > saved.updatedAt && !isUnsaved)
        startOverFrom(template);

    function findProblems(step: 'save' | 'publish'): Problem[] {
        const shape = check(definitionSchema, blueprint);
        const unfinished =
            step === 'publish'
                ? checkPublishable(shape.ok ? shape.value : blueprint, people.directory)
                : [];
        return [...(shape.ok ? [] : shape.problems), ...unfinished];
    }
    const problems = tried ? findProblems(tried) : [];
    const paths = pathsOf(blueprint);

    return {
        ...{ blueprint, settled, people, saved, isUnsaved, problems },
        edit(change) {
            // Or else whatever is added next would open with errors, for being unfinished.
            if (problems.length === 0) setTried(null);
            void setValues((current) => ({ ...current, ...change(current) }));
        },
        messagesAt(uid) {
            const prefix = uid ? `${paths.get(uid) ?? ''}.` : '';
            const own = problems
                .filter(({ path }) => path.startsWith(prefix))
                // An option's problem is shown at the list of options.
                .map((problem) => ({
                    ...problem,
                    path: problem.path.slice(prefix.length).replace(/\.\d+$/, ''),
                }));
            return messagesOf(own.filter(({ path }) => !path.includes('.')));
        },
        problemsBefore(step) {
            setTried(step);
            return findProblems(step);
        },
        async save(as) {
            const original = as === 'copy' ? undefined : saved;
            if (original && !isUnsaved) return original;
            const definition = definitionSchema.parse(blueprint);
            const stored = await (original
                ? templatesApi.save(original, definition)
                : templatesApi.create(definition));
            setSaved(stored);
            setSavedBlueprint(blueprint);
            return stored;
        },
        startOverFrom,
    };
}

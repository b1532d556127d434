import {
    approve,
    createDirectory,
    definitionSchema,
    handOver,
    isPending,
    personOf,
    settleDefinition,
    stepSchema,
    submit,
    tasksOf,
} from '../src';

// People's ids are their names here, which keeps the expectations readable.

export const step = (mode, approverIds, { ccIds = [], ...more } = {}) => ({
    ...stepSchema.parse({ name: 'Review', approverKind: 'members', mode, ...more }),
    approverIds,
    ccIds,
});

export const field = (key, more = {}) => ({
    key,
    label: key,
    type: 'text',
    required: false,
    ...more,
});

export const definition = (parts) =>
    settleDefinition({
        ...definitionSchema.parse({ name: 'Form' }),
        steps: [step('any', [])],
        ...parts,
    });

/** One request in one office, changed by core's commands alone. `pat` is the applicant. */
export class Office {
    members = ['admin', 'pat', 'ann', 'bob', 'cy', 'di', 'ed'].map((id) => ({
        id,
        displayName: id,
        role: id === 'admin' ? 'admin' : 'member',
        managerId: null,
        successorId: null,
        active: true,
    }));
    roles = [{ id: 'finance', name: 'Finance', memberIds: ['ann', 'bob', 'cy'] }];
    now = '2027-01-08T09:00:00.000Z';
    request;
    notices;
    private ids = 0;

    change(id, changes) {
        Object.assign(
            this.members.find((member) => member.id === id),
            changes,
        );
        return this;
    }

    run(actorId, command) {
        const directory = createDirectory(this.members, this.roles);
        const actor = personOf(directory.members.get(actorId));
        const change = command(this.request, {
            actor,
            directory,
            now: this.now,
            newId: () => `id${this.ids++}`,
        });
        this.request = change.request;
        this.notices = change.notices.map(({ memberId, kind }) => `${memberId} ${kind}`);
        return this;
    }

    submit(...steps) {
        const template = { ...definition({ steps }), status: 'published', version: 1 };
        return this.run('pat', (_none, moment) =>
            submit(template, { templateVersion: 1, values: {} }, [], moment),
        );
    }

    taskOf(id) {
        return tasksOf(this.request).findLast((task) => task.approverId === id);
    }

    act(id, commandFor, ...details) {
        return this.run(id, commandFor(this.taskOf(id)?.id, ...details));
    }

    approve(id, signing?) {
        return this.act(id, approve, null, signing);
    }

    deactivate(id, successorId = null) {
        this.change(id, { active: false, successorId });
        return this.run('admin', handOver(this.members.find((member) => member.id === id)));
    }

    get waiting() {
        return tasksOf(this.request)
            .filter(isPending)
            .map((task) => task.approverId);
    }
}

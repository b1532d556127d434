import { reject, release, remind, stepAside, take, withdraw } from '../src';
import { Office, step } from './office';

const refusal = (code) => expect.objectContaining({ code });
const role = (id, more = {}) => step('any', [], { approverKind: 'role', role: id, ...more });
const manager = step('any', [], { approverKind: 'manager' });
let office;

beforeEach(() => {
    office = new Office();
});

describe('who is asked', () => {
    it.each([
        ['a person named twice, once', step('all', ['ann', 'ann']), ['ann']],
        ['the applicant, if named', step('any', ['pat']), ['pat']],
        ['a role', role('finance'), ['ann', 'bob', 'cy']],
        ['the admins, for no manager', manager, ['admin']],
        ['the admins, for nobody', step('all', []), ['admin']],
    ])('is %s', (_case, first, asked) => expect(office.submit(first).waiting).toEqual(asked));

    it('is settled when the step starts', () => {
        office.change('pat', { managerId: 'bob' }).submit(step('any', ['ann']), manager);
        expect(office.change('pat', { managerId: 'cy' }).approve('ann').waiting).toEqual(['cy']);
    });

    it('is two of three and never the applicant, over two independent steps', () => {
        const independent = step('any', ['pat', 'ann', 'bob', 'cy'], { independent: true });
        expect(office.submit(independent, independent).waiting).toEqual(['ann', 'bob', 'cy']);
        expect(office.approve('bob').waiting).toEqual(['ann', 'cy']);
    });

    it('is the admins who qualify when an independent step has nobody, and then all admins', () => {
        const nobody = step('any', ['pat'], { independent: true });
        office.change('ed', { role: 'admin' }).submit(step('any', ['admin']), nobody, nobody);
        expect(office.approve('admin').waiting).toEqual(['ed']);
        expect(office.approve('ed').waiting).toEqual(['admin', 'ed']);
        expect(office.taskOf('ed').origin).toBe('independence_waived');
    });
});

describe('outcomes', () => {
    const five = ['admin', 'ann', 'bob', 'cy', 'di'];

    it.each(['admin', 'di'])('S6: passes an "any" step of five when %s approves', (first) => {
        office.submit(step('any', five), step('any', ['ed'])).approve(first);
        expect(office.notices).toEqual(['ed task']);
        for (const other of five.filter((id) => id !== first)) {
            expect(office.taskOf(other)).toMatchObject({
                skipReason: 'other_approved',
                skippedBy: { id: first },
            });
        }
    });

    it('holds an "all" step until everyone has approved', () => {
        expect(office.submit(step('all', ['ann', 'bob'])).approve('ann').waiting).toEqual(['bob']);
        expect(office.approve('bob').request.status).toBe('approved');
    });

    it('tells only the CC lists of the steps that were reached', () => {
        office.submit(
            step('any', ['ann'], { ccIds: ['di'] }),
            step('any', ['bob'], { ccIds: ['ed'] }),
        );
        expect(office.act('ann', reject, 'No').notices).toEqual(['pat result', 'di cc']);
    });

    it('lets only the applicant withdraw, and only once', () => {
        office.submit(step('any', ['ann']));
        expect(() => office.run('admin', withdraw)).toThrow(refusal('not_allowed'));
        expect(office.run('pat', withdraw).waiting).toEqual([]);
        expect(() => office.run('pat', withdraw)).toThrow(refusal('already_handled'));
    });
});

describe('owning an "any" step', () => {
    it('has one holder at most', () => {
        const holders = () => ['ann', 'bob'].filter((id) => office.taskOf(id).takenAt);
        office.submit(role('finance')).act('ann', take).act('bob', take).act('ann', release);
        expect(holders()).toEqual(['bob']);
        office.act('bob', release);
        expect(holders()).toEqual([]);
    });

    it('refuses stepping aside in an "all" step, and to the last approver', () => {
        office.submit(step('all', ['ann', 'bob']));
        expect(() => office.act('ann', stepAside)).toThrow(refusal('not_an_any_step'));
        office.submit(step('any', ['ann', 'bob'])).act('ann', stepAside);
        expect(() => office.act('bob', stepAside)).toThrow(refusal('last_approver'));
    });

    it('allows the next reminder a day later', () => {
        office.submit(step('any', ['ann'])).run('pat', remind);
        office.now = '2027-01-09T08:59:59.999Z';
        expect(() => office.run('pat', remind)).toThrow(refusal('reminded_recently'));
        office.now = '2027-01-09T09:00:00.000Z';
        expect(office.run('pat', remind).notices).toEqual(['ann task']);
    });
});

describe('deactivation', () => {
    it('leaves an "any" step to the others, then to those who stepped aside, then to the admins', () => {
        office.submit(role('finance')).act('cy', stepAside);
        expect(office.deactivate('ann').waiting).toEqual(['bob']);
        expect(office.deactivate('bob').waiting).toEqual(['cy']);
        expect(office.deactivate('cy').waiting).toEqual(['admin']);
    });

    it.each([
        ['the successor', 'cy', 'cy'],
        ['an admin, with no successor', null, 'admin'],
        ['an admin, if the successor is the applicant', 'pat', 'admin'],
        ['an admin, if the successor is in the step', 'bob', 'admin'],
    ])('hands an "all" step, now and later, to %s', (_case, successorId, asked) => {
        const both = step('all', ['ann', 'bob']);
        office.submit(both, both).approve('bob');
        expect(office.deactivate('ann', successorId).waiting).toEqual([asked]);
        expect(office.approve(asked).waiting).toEqual(['bob', asked]);
        expect(office.taskOf(asked).inPlaceOf.id).toBe('ann');
    });

    it('is never an approval, even when the only admin has already approved', () => {
        office.submit(step('all', ['ann', 'admin'])).approve('admin');
        expect(office.deactivate('ann').waiting).toEqual(['admin']);
    });
});

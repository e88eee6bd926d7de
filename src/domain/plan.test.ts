import { buildProposedTask, buildTaskProposal } from '../../test/cannedResponses';
import { setTimeZone } from '../../test/timeZone';
import { buildPlan, removePlanTask, shiftPlan } from './plan';
import { getBarPosition, getPlanRange, getPlanSections } from './planTimeline';
import type { ProposedTask, TaskProposal } from './taskProposal';

const convertToUtc = (timestamp: string) => new Date(timestamp).toISOString();

/** Each task's id is its index. */
function buildTestPlan(tasks: Partial<ProposedTask>[], phases: TaskProposal['phases'] = []) {
  let nextId = 0;
  const proposal = buildTaskProposal({ phases, tasks: tasks.map(buildProposedTask) });
  return buildPlan(proposal, () => String(nextId++));
}

describe('buildPlan', () => {
  it('drops self-references and out-of-range indexes without a warning', () => {
    const { plan, repairs } = buildTestPlan([{}, { dependsOn: [1, -1, 7, 0] }]);

    expect(plan.tasks[1]?.dependsOn).toEqual(['0']);
    expect(repairs).toEqual({ droppedLinks: [], postponedCount: 0 });
  });

  it('postpones and reports a task that is due before its dependency', () => {
    const dueAt = '2027-01-20T17:00:00.000Z';
    const { plan, repairs } = buildTestPlan([
      { dueAt },
      { dueAt: '2027-01-15T17:00:00.000Z', dependsOn: [0] },
    ]);

    expect(plan.tasks[1]?.dueAt).toBe(dueAt);
    expect(repairs.postponedCount).toBe(1);
  });
});

describe('shiftPlan', () => {
  it.each([
    ['America/New_York', '2027-03-10T17:00-05:00', 7, '2027-03-17T17:00-04:00'],
    ['Europe/Berlin', '2027-11-02T09:00+01:00', -7, '2027-10-26T09:00+02:00'],
    ['Australia/Lord_Howe', '2027-04-01T23:59+11:00', 7, '2027-04-08T23:59+10:30'],
  ])('keeps the local time across DST in %s', (timeZone, dueAt, dayCount, expectedDueAt) => {
    setTimeZone(timeZone);
    const { plan } = buildTestPlan([{ dueAt: convertToUtc(dueAt) }, { dueAt: null }]);

    expect(shiftPlan(plan, dayCount).tasks).toMatchObject([
      { dueAt: convertToUtc(expectedDueAt) },
      { dueAt: null },
    ]);
  });

  it('keeps the order of dependent tasks when one lands in a DST gap', () => {
    setTimeZone('America/New_York');
    const { plan } = buildTestPlan([
      { dueAt: convertToUtc('2027-03-13T02:45-05:00') },
      { dueAt: convertToUtc('2027-03-13T03:15-05:00'), dependsOn: [0] },
    ]);

    const dueAt = convertToUtc('2027-03-14T03:45-04:00');
    expect(shiftPlan(plan, 1).tasks).toMatchObject([{ dueAt }, { dueAt }]);
  });
});

describe('getPlanSections', () => {
  const buildPhasedPlan = () =>
    buildTestPlan(
      [
        { phase: 'Ship', dueAt: new Date(2027, 0, 20, 17).toISOString() },
        { phase: 'Prepare', dueAt: new Date(2027, 0, 14, 17).toISOString() },
        { phase: null },
      ],
      [
        { name: 'Prepare', startDate: '2027-01-11', endDate: '2027-01-14' },
        { name: 'Ship', startDate: '2027-01-16', endDate: '2027-01-20' },
      ],
    ).plan;

  it('follows the phase order and keeps the tasks that have no phase', () => {
    const sections = getPlanSections(buildPhasedPlan());

    expect(sections.map(({ phaseName }) => phaseName)).toEqual(['Prepare', 'Ship', null]);
  });

  it('reads a start date as a local day', () => {
    setTimeZone('America/Los_Angeles');

    expect(getPlanSections(buildPhasedPlan())[0]?.range?.start).toEqual(new Date(2027, 0, 11));
  });

  it('omits an emptied phase and keeps the colours of the others', () => {
    const plan = buildPhasedPlan();

    expect(getPlanSections(removePlanTask(plan, '1'))).toEqual(getPlanSections(plan).slice(1));
  });

  it('positions a bar by whole days', () => {
    const sections = getPlanSections(buildPhasedPlan());

    expect(getBarPosition(sections[1]!.range!, getPlanRange(sections)!)).toEqual({
      offset: 0.5,
      length: 0.5,
    });
  });
});

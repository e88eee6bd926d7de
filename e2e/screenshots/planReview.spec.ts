import { addDays } from 'date-fns/addDays';
import { format } from 'date-fns/format';

import type { ProposedTask, TaskProposal } from '@/domain/taskProposal';

import { buildProposedTask, buildTaskProposal } from '../../test/cannedResponses';
import { test } from '../fixtures';
import type { AppDriver } from '../harness/appDriver';
import { getButton } from '../taskScreens';

const getDate = (dayOffset: number) => format(addDays(new Date(), dayOffset), 'yyyy-MM-dd');

function buildTask(
  title: string,
  phase: string | null,
  dayOffset: number,
  fields: Partial<ProposedTask> = {},
) {
  return buildProposedTask({
    title,
    phase,
    dueAt: addDays(new Date(), dayOffset).toISOString(),
    ...fields,
  });
}

function buildPlan(title: string, content: string, firstTaskTitle: string) {
  return buildTaskProposal({
    mode: 'plan',
    title,
    phases: [
      { name: content, startDate: getDate(1), endDate: getDate(10) },
      { name: 'Build', startDate: getDate(10), endDate: getDate(24) },
      { name: 'Launch', startDate: getDate(25), endDate: getDate(32) },
    ],
    tasks: [
      buildTask(firstTaskTitle, content, 3, { priority: 'high', tagNames: ['website'] }),
      buildTask('Write the case studies', content, 10, {
        dependsOn: [0],
        subtaskTitles: ['Outline each one', 'Draft', 'Proofread'],
      }),
      buildTask('Design the home page', 'Build', 15, { priority: 'high', dependsOn: [1] }),
      buildTask('Build the project pages', 'Build', 24, { dependsOn: [1, 2] }),
      buildTask('Connect the domain', 'Launch', 28, { priority: 'low' }),
      buildTask('Publish and share the site', 'Launch', 32, { dependsOn: [3, 4] }),
    ],
  });
}

function addCycle(plan: TaskProposal): TaskProposal {
  const tasks = plan.tasks.map((task, index) => (index === 4 ? { ...task, dependsOn: [5] } : task));
  return { ...plan, tasks };
}

function openPlan(app: AppDriver, proposal: TaskProposal) {
  return app.dev.evaluate((dev, plan) => dev.navigation.navigate('PlanReview', { plan }), proposal);
}

const PLAN = buildPlan('Launch portfolio site', 'Content', 'Pick five projects to show');

test('plan review', async ({ app, page }) => {
  await app.open({ board: 'sample' });
  await openPlan(app, PLAN);
  await app.captureScreen('plan-review');

  await getButton(page, 'Remove Design the home page').tap();
  await app.captureScreen('plan-review-removed');

  await getButton(page, 'Edit Write the case studies').tap();
  await app.captureScreen('plan-review-edit');
  await getButton(page, 'Today').tap();
  await getButton(page, /^Stop waiting on/).scrollIntoViewIfNeeded();
  await app.captureScreen('plan-review-edit-too-early');
});

test('plan review of one task', async ({ app, page }) => {
  await app.open();
  const tasks = [
    buildTask('Call the dentist', null, 1, {
      description: 'Ask about the check-up in March.',
      tagNames: ['health'],
      subtaskTitles: ['Find the insurance card', 'Check the calendar'],
    }),
  ];
  await openPlan(app, buildTaskProposal({ tasks }));
  await app.captureScreen('plan-review-create');

  await getButton(page, 'Remove Call the dentist').tap();
  await app.captureScreen('plan-review-empty');
});

test('plan review with a cycle', async ({ app }) => {
  await app.open();
  await openPlan(app, addCycle(PLAN));
  await app.captureScreen('plan-review-cycle');
});

const LONGEST_PLAN = buildPlan(
  'Coordinate the international conference with every department',
  'Stakeholder alignment and procurement',
  'Confirm the venue, catering and accessibility requirements. '.repeat(3).trim(),
);

for (const [name, options, plan] of [
  ['longest', { size: 'small' }, LONGEST_PLAN],
  ['large-text', { fontScale: 2 }, PLAN],
  ['tablet', { size: 'tablet' }, PLAN],
] as const) {
  test(`plan review: ${name}`, async ({ app, page }) => {
    await app.open(options);
    await openPlan(app, plan);
    await app.captureScreen(`plan-review-${name}`);
    await getButton(page, 'Edit Write the case studies').scrollIntoViewIfNeeded();
    await app.captureScreen(`plan-review-${name}-scrolled`);
  });
}

import { screen, waitFor } from '@testing-library/react-native';

import type { Task } from '@/domain/task';
import type { ProposedChange, VoiceResult } from '@/domain/taskProposal';

import { buildTestTask } from '../../test/builders';
import {
  buildProposedChange,
  buildProposedTask,
  buildVoiceResult,
} from '../../test/cannedResponses';
import { pressButton } from '../../test/controls';
import { renderVoiceMode } from '../../test/voice';

const DENTIST = buildTestTask({ title: 'Call the dentist' });

async function renderAndSpeak(result: Partial<VoiceResult>, tasks: Task[] = []) {
  const app = await renderVoiceMode({ tasks });
  app.server.enqueue('/ai/voice', { body: buildVoiceResult(result) });
  await app.speak();
  return app;
}

function renderAndSpeakChange(change: Partial<ProposedChange>, tasks: Task[]) {
  const changes = [buildProposedChange(change)];
  return renderAndSpeak({ intent: 'change', tasks: [], changes }, tasks);
}

const findButton = (name: string) => screen.findByRole('button', { name });

it('shows both sides and writes nothing before a confirmation', async () => {
  const app = await renderAndSpeak({ transcript: 'Call the dentist.', reply: 'Add it?' });
  expect(screen.getByLabelText('You: Call the dentist.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Assistant: Add it?')).toBeOnTheScreen();
  expect(await app.getStoredTasks()).toEqual([]);
});

it('adds only the confirmed task, with source voice', async () => {
  const tasks = [
    buildProposedTask({ title: 'Pay the rent', priority: 'high', subtaskTitles: ['Log in'] }),
    buildProposedTask({ title: 'Buy milk' }),
  ];
  const app = await renderAndSpeak({ tasks });
  await pressButton('Dismiss: Buy milk');
  await pressButton('Add task: Pay the rent');
  await findButton('Added: Pay the rent');
  expect(await app.getStoredTasks()).toMatchObject([
    { title: 'Pay the rent', source: 'voice', priority: 'high', subtasks: [{ title: 'Log in' }] },
  ]);
});

it('uploads only the audio, the time zone and the time', async () => {
  const { server } = await renderAndSpeakChange({ status: 'done' }, [DENTIST]);
  const formData = server.getRequests('/ai/voice')[0]?.body as unknown as Map<string, unknown>;
  expect([...formData.keys()]).toEqual(['audio', 'tz', 'now']);
});

it('applies a change, and offers it again after Undo', async () => {
  const app = await renderAndSpeakChange({ status: 'done' }, [DENTIST]);
  expect(screen.getByLabelText('Status: from To Do to Done')).toBeOnTheScreen();
  await pressButton('Update task: Call the dentist');
  await findButton('Updated: Call the dentist');
  expect(app.getColumnTitles('done')).toEqual(['Call the dentist']);

  await pressButton('Undo');
  expect(await findButton('Update task: Call the dentist')).toBeOnTheScreen();
});

it('asks which task when several match', async () => {
  const bill = buildTestTask({ title: 'Pay the dentist' });
  const app = await renderAndSpeakChange({ status: 'blocked' }, [DENTIST, bill]);
  expect(screen.getByText('2 tasks match “dentist”. Which one?')).toBeOnTheScreen();
  expect(screen.queryByText(buildVoiceResult().reply)).toBeNull();
  await pressButton('Pay the dentist');
  await pressButton('Update task: Pay the dentist');
  await waitFor(() => expect(app.getColumnTitles('blocked')).toEqual(['Pay the dentist']));
});

it('reopens a done task', async () => {
  const done = buildTestTask({ title: 'Call the dentist', status: 'done' });
  const app = await renderAndSpeakChange({ status: 'todo' }, [done]);
  await pressButton('Update task: Call the dentist');
  await waitFor(() => expect(app.getColumnTitles('todo')).toEqual(['Call the dentist']));
});

it.each([
  [{ taskQuery: 'invoice', status: 'done' }, /^No task matches “invoice”/],
  [{ status: 'todo' }, /is already that way/],
] as const)('offers no card for %j', async (change, expectedText) => {
  await renderAndSpeakChange(change, [DENTIST]);
  expect(screen.getByText(expectedText)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Update task/ })).toBeNull();
});

it('opens the Workload Report for the analyze intent', async () => {
  const transcript = 'How is my workload?';
  const app = await renderAndSpeak({ intent: 'analyze', transcript, tasks: [] }, [DENTIST]);
  expect(app.navigation.getCurrentRoute()).toMatchObject({
    name: 'WorkloadReport',
    params: { question: transcript },
  });
});

it('asks before leaving an unconfirmed card', async () => {
  const app = await renderAndSpeak({});
  await pressButton('Close');
  await pressButton('Stay');
  expect(app.navigation.getCurrentRoute()?.name).toBe('Voice');
});

import { once } from 'node:events';

import { FALLBACK_TRANSCRIPT, createProviderServer } from './server';
import { createSpeechWav } from './speechAudio';

const server = createProviderServer({ responseDelayMs: 0, planTaskDelayMs: 0 });

beforeAll(() => once(server.listen(0, '127.0.0.1'), 'listening'));
afterAll(() => once(server.close(), 'close'));

function post(path, body) {
  return fetch(`http://127.0.0.1:${server.address().port}/v1/${path}`, { method: 'POST', body });
}

async function requestOutput(schemaName, input) {
  const response = await post(
    'chat/completions',
    JSON.stringify({
      model: 'stand-in',
      stream: true,
      messages: [{ content: 'Instructions' }, { content: JSON.stringify(input) }],
      response_format: { json_schema: { name: schemaName } },
    }),
  );
  const chunks = (await response.text())
    .match(/(?<=^data: )\{.*/gm)
    .map((text) => JSON.parse(text));
  return JSON.parse(chunks.map(({ choices }) => choices[0].delta.content ?? '').join(''));
}

/** Sends `request` on Monday, 11 January at 09:00. */
function requestAnswer(schemaName, request) {
  return requestOutput(schemaName, { request, localNow: '2027-01-11T09:00' });
}

async function transcribeAudio(audio) {
  const form = new FormData();
  form.set('file', new Blob([audio]), 'recording.wav');
  return (await (await post('audio/transcriptions', form)).json()).text;
}

it.each([
  [
    'call the dentist tomorrow at 5pm',
    [{ title: 'Call the dentist', dueDate: '2027-01-12', dueTime: '17:00' }],
  ],
  [
    FALLBACK_TRANSCRIPT,
    [
      { title: 'Pick up the prescription', dueDate: '2027-01-12', dueTime: '12:00' },
      { title: 'Pay the rent', dueDate: '2027-01-15', dueTime: null, priority: 'high' },
    ],
  ],
  [
    'Urgent: buy groceries #party: milk, eggs and bread',
    [{ priority: 'high', tagNames: ['party'], subtaskTitles: ['Milk', 'Eggs', 'Bread'] }],
  ],
  ['???', []],
])('creates tasks from "%s"', async (request, expected) => {
  expect((await requestAnswer('CreateOutput', request)).tasks).toMatchObject(expected);
});

it.each([
  ['Launch my portfolio site by February 12. I work on weekday evenings.', '2027-02-12'],
  ['Move house in six weeks', '2027-02-22'],
  ['Revise for finals', '2027-02-08'],
])('ends the plan for "%s" on %s', async (request, expected) => {
  const { phases } = await requestAnswer('PlanOutput', request);

  expect(phases.at(-1).tasks.at(-1).dueDate).toBe(expected);
});

it.each([
  ['Mark the invoice done.', { taskQuery: 'invoice', status: 'done' }],
  ['Move the dentist to Friday.', { taskQuery: 'dentist', dueDate: '2027-01-15', dueTime: null }],
  ['Move the dentist to 3pm', { taskQuery: 'dentist', dueDate: null, dueTime: '15:00' }],
  ['Make the report high priority', { taskQuery: 'report', priority: 'high' }],
  ['Remove the due date from the report', { taskQuery: 'report', removesDueDate: true }],
])('reads "%s" as a change', async (request, expected) => {
  expect(await requestAnswer('VoiceOutput', request)).toMatchObject({
    tasks: [],
    changes: [expected],
  });
});

it('recognizes a request for an analysis', async () => {
  expect((await requestAnswer('VoiceOutput', 'How is my workload?')).requestsAnalysis).toBe(true);
});

it('summarizes the overloaded days and names the first pick', async () => {
  const facts = {
    openTaskCount: 5,
    undatedTaskCount: 0,
    fullDayLoad: 8,
    days: [{ date: 'Monday 2027-01-11', load: 10, taskCount: 5 }],
    reasons: [],
    doNext: [{ task: '[task 3]', action: 'work' }],
    proposedMoves: [],
  };

  expect(await requestOutput('AnalysisOutput', { facts, question: '' })).toEqual({
    summary: 'Monday holds more than a full day. The week after is light.',
    insights: ['Start with [task 3] while you are fresh.'],
  });
});

it('transcribes the phrase that stand-in speech carries', async () => {
  expect(await transcribeAudio(createSpeechWav('Café at 9?'))).toBe('Café at 9?');
});

it('gives any other audio the fallback transcript', async () => {
  expect(await transcribeAudio(new Uint8Array(64))).toBe(FALLBACK_TRANSCRIPT);
});

it('rejects a request for an unknown schema', async () => {
  expect((await post('chat/completions', '{}')).status).toBe(400);
});

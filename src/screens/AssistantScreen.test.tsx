import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { deleteAllData } from '@/store/thunks/userData';

import { buildTaskProposal } from '../../test/cannedResponses';
import { pressButton } from '../../test/controls';
import {
  buildErrorResponse,
  INVALID_JSON,
  NO_RESPONSE,
  PAYMENT_REQUIRED,
} from '../../test/inMemoryServer';
import { renderPremiumApp, sendPrompt } from '../../test/renderPremiumApp';

type PremiumApp = Awaited<ReturnType<typeof renderPremiumApp>>;

const PROMPT = 'call the dentist';

const getPromptInput = () => screen.getByLabelText('Request');
const selectMode = (name: string) => fireEvent.press(screen.getByRole('radio', { name }));
const waitForRoute = ({ navigation }: PremiumApp, name: string) =>
  waitFor(() => expect(navigation.getCurrentRoute()?.name).toBe(name));
const waitForRequest = ({ server }: PremiumApp) =>
  waitFor(() => expect(server.getRequests('/ai/run')).toHaveLength(1));

it('opens Plan Review with the proposal and writes no task', async () => {
  const app = await renderPremiumApp();
  await selectMode('Plan project');
  await sendPrompt(`  ${PROMPT} `);
  await waitForRoute(app, 'PlanReview');
  expect(app.server.getRequests('/ai/run')[0]?.body).toMatchObject({
    mode: 'plan',
    prompt: PROMPT,
  });
  expect(await app.getStoredTasks()).toEqual([]);
});

it('opens the Workload Report without a question', async () => {
  const app = await renderPremiumApp();
  await selectMode('Analyze workload');
  expect(screen.getByText(/each open task’s title.*Never notes/)).toBeVisible();
  await pressButton('Send');
  expect(app.navigation.getCurrentRoute()).toMatchObject({
    name: 'WorkloadReport',
    params: { question: '' },
  });
});

it('fills the box from a suggestion without sending it', async () => {
  const { server } = await renderPremiumApp();
  await pressButton('Book the dentist');
  expect(getPromptInput()).toHaveDisplayValue('Call the dentist tomorrow at 5pm');
  expect(server.getRequests('/ai/run')).toEqual([]);
});

it('refuses a prompt above 4,000 characters and keeps it', async () => {
  const { server } = await renderPremiumApp();
  await sendPrompt('a'.repeat(4_001));
  expect(screen.getByText('Keep the request to 4,000 characters or fewer.')).toBeVisible();
  expect(getPromptInput().props.value).toHaveLength(4_001);
  expect(server.getRequests('/ai/run')).toEqual([]);
});

it('says when the prompt holds no task', async () => {
  const { server } = await renderPremiumApp();
  server.enqueue('/ai/run', { body: buildTaskProposal({ tasks: [] }) });
  await sendPrompt('hello');
  expect(await screen.findByText('No tasks found')).toBeVisible();
});

it('forgets the typed prompt when all data is deleted', async () => {
  const { dispatch } = await renderPremiumApp();
  await fireEvent.changeText(getPromptInput(), PROMPT);
  await act(() => dispatch(deleteAllData()));
  expect(getPromptInput()).toHaveDisplayValue('');
});

describe('pending', () => {
  it('shows the progress that the server pushes, until Cancel', async () => {
    const app = await renderPremiumApp();
    app.server.enqueue('/ai/run', NO_RESPONSE);
    await sendPrompt(PROMPT);
    await waitForRequest(app);
    await act(async () => app.server.sendProgress({ stage: 'writing', taskCount: 4 }));
    expect(screen.getByRole('progressbar', { name: 'Writing tasks' })).toHaveAccessibilityValue({
      text: '4 tasks',
    });

    await pressButton('Cancel');

    expect(await screen.findByRole('button', { name: `${PROMPT}, Cancelled` })).toBeVisible();
    expect(getPromptInput()).toHaveDisplayValue(PROMPT);
  });

  async function receiveAnswerOnBoardTab() {
    const app = await renderPremiumApp();
    const response = Promise.withResolvers<void>();
    app.server.enqueue('/ai/run', { waitFor: response.promise });
    await sendPrompt(PROMPT);
    await app.navigate('Tabs', { screen: 'Board' });
    await act(async () => response.resolve());
    await screen.findByText('The assistant has answered');
    return app;
  }

  it('keeps an answer that arrives on another tab for review', async () => {
    const app = await receiveAnswerOnBoardTab();
    expect(app.navigation.getCurrentRoute()?.name).toBe('Board');

    await app.navigate('Tabs', { screen: 'Assistant' });
    await pressButton('Review');
    await waitForRoute(app, 'PlanReview');
  });

  it('keeps the next prompt when an earlier answer opens', async () => {
    const app = await receiveAnswerOnBoardTab();
    await app.navigate('Tabs', { screen: 'Assistant' });
    await fireEvent.changeText(getPromptInput(), 'renew the passport');

    await pressButton('Review');
    await waitForRoute(app, 'PlanReview');

    const input = screen.getByLabelText('Request', { includeHiddenElements: true });
    expect(input).toHaveDisplayValue('renew the passport');
  });
});

describe('failure', () => {
  it('keeps the prompt and retries it', async () => {
    const app = await renderPremiumApp();
    app.server.enqueue('/ai/run', buildErrorResponse(504, 'provider_timeout'));
    await sendPrompt(PROMPT);
    await screen.findByText('The assistant took too long to answer.');
    expect(getPromptInput()).toHaveDisplayValue(PROMPT);

    await pressButton('Try again');
    await waitForRoute(app, 'PlanReview');
  });

  it('says that the answer is unreadable after two invalid responses', async () => {
    const { server } = await renderPremiumApp();
    server.enqueue('/ai/run', INVALID_JSON, INVALID_JSON);
    await sendPrompt(PROMPT);
    expect(await screen.findByText("The assistant's answer couldn't be read.")).toBeVisible();
  });

  it('shows the paywall after a 402 and keeps the prompt behind it', async () => {
    const { server } = await renderPremiumApp();
    server.enqueue('/ai/run', PAYMENT_REQUIRED);
    await sendPrompt(PROMPT);
    await screen.findByText('Premium has ended');

    await pressButton('Restore purchases');
    expect(await screen.findByLabelText('Request')).toHaveDisplayValue(PROMPT);
  });
});

describe('history', () => {
  async function renderWithPlanInHistory() {
    const app = await renderPremiumApp();
    await selectMode('Plan project');
    await sendPrompt(PROMPT);
    await waitForRoute(app, 'PlanReview');
    await (await app.restart()).navigate('Tabs', { screen: 'Assistant' });
  }

  it('reuses the prompt and its mode after a relaunch', async () => {
    await renderWithPlanInHistory();
    await pressButton(PROMPT);
    expect(getPromptInput()).toHaveDisplayValue(PROMPT);
    expect(screen.getByRole('radio', { name: 'Plan project' })).toBeChecked();
  });

  it('asks before it replaces typed text', async () => {
    await renderWithPlanInHistory();
    await fireEvent.changeText(getPromptInput(), 'unsent');
    await pressButton(PROMPT);
    await pressButton('Cancel');
    expect(await screen.findByLabelText('Request')).toHaveDisplayValue('unsent');
  });

  it('is cleared on confirmation', async () => {
    await renderWithPlanInHistory();
    await pressButton('Clear recent requests');
    await pressButton('Clear');
    await waitFor(() => expect(screen.queryByText('Recent')).toBeNull());
  });
});

import { screen, within } from '@testing-library/react-native';

import { buildProposedTask, buildTaskProposal } from '../cannedResponses';
import { pressButton } from '../controls';
import { renderPremiumApp } from '../renderPremiumApp';
import { enterText } from '../taskScreens';
import { setTimeZone } from '../timeZone';

const PROMPT = 'call the dentist tomorrow at 5pm';

afterEach(() => jest.useRealTimers());

// Each `now` is 23:30 local time. New York enters daylight saving time during that night.
it.each([
  ['America/New_York', '2027-03-13T23:30:00-05:00', '2027-03-14T17:00:00-04:00'],
  ['Australia/Darwin', '2027-03-13T23:30:00+09:30', '2027-03-14T17:00:00+09:30'],
  ['Pacific/Auckland', '2027-03-13T23:30:00+13:00', '2027-03-14T17:00:00+13:00'],
])(
  'acceptance 9: in %s, a request becomes one task due tomorrow at 17:00, stored on Add all',
  async (timeZone, now, dueAt) => {
    setTimeZone(timeZone);
    jest.useFakeTimers({ now: new Date(now), advanceTimers: true });
    const app = await renderPremiumApp();
    const body = buildTaskProposal({ tasks: [buildProposedTask({ dueAt })] });
    app.server.enqueue('/ai/run', { body });

    await enterText('Request', PROMPT);
    await pressButton('Send');

    const row = await screen.findByRole('button', { name: 'Edit Call the dentist' });
    expect(within(row).getByText('Tomorrow, 5:00 PM')).toBeOnTheScreen();
    const [request] = app.server.getRequests('/ai/run');
    expect(request?.body).toMatchObject({ mode: 'create', prompt: PROMPT, tz: timeZone });
    expect(await app.getStoredTasks()).toEqual([]);

    await pressButton('Add all (1)');
    await app.waitForIdle();

    expect(app.getColumnTitles('todo')).toEqual(['Call the dentist']);
    expect(await app.getStoredTasks()).toMatchObject([
      { source: 'ai', dueAt: new Date(dueAt).toISOString() },
    ]);
  },
);

import { act, fireEvent, screen } from '@testing-library/react-native';

import * as analyticsHook from '@/hooks/useAnalytics';
import { updateSettings } from '@/store/thunks/settings';

import { buildTestTask } from '../../test/builders';
import { createInMemoryServer } from '../../test/inMemoryServer';
import { createPlatformServices, renderApp } from '../../test/renderApp';

const TITLE = 'Book the biopsy';

async function launchApp(crashReportsEnabled: boolean) {
  const server = createInMemoryServer();
  const services = createPlatformServices({ config: server.config });
  const app = await renderApp({ services, tasks: [buildTestTask({ title: TITLE })] });
  if (crashReportsEnabled) await act(() => app.dispatch(updateSettings({ crashReportsEnabled })));

  const crashScreen = async () => {
    jest.spyOn(analyticsHook, 'useAnalytics').mockImplementation(() => {
      const error = new TypeError(`Cannot show ${TITLE}\n    at biopsy (biopsy.js:1:2)`);
      throw Object.assign(error, { task: TITLE });
    });
    await app.navigate('Tabs', { screen: 'Analytics' });
  };
  return { app, server, crashScreen };
}

// React logs each error that a boundary catches.
beforeEach(() => jest.spyOn(console, 'error').mockImplementation(() => {}));
afterEach(() => jest.restoreAllMocks());

it('reports a crashed screen without its task text, paths or a token', async () => {
  const { app, server, crashScreen } = await launchApp(true);

  await crashScreen();

  expect(await screen.findByText(/crash report was sent/)).toBeOnTheScreen();
  expect(server.requests).toHaveLength(1);
  const [{ path, headers, body }] = server.requests;
  const { appVersion, osName, osVersion } = app.services.device;
  const frames = expect.arrayContaining([
    expect.objectContaining({ functionName: 'AnalyticsScreen', fileName: 'AnalyticsScreen.tsx' }),
  ]);
  expect(path).toBe('/crash-reports');
  expect(body).toEqual({ errorType: 'TypeError', frames, appVersion, osName, osVersion });
  expect(JSON.stringify(body)).not.toMatch(/biopsy|Cannot show|\//);
  expect(headers).not.toHaveProperty('Authorization');
});

it('sends nothing by default', async () => {
  const { server, crashScreen } = await launchApp(false);

  await crashScreen();

  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
  expect(server.requests).toEqual([]);
});

it('returns to the board', async () => {
  const { app, crashScreen } = await launchApp(false);
  await crashScreen();

  await fireEvent.press(screen.getByRole('button', { name: 'Back to your board' }));
  await app.waitForIdle();

  expect(await screen.findByRole('tab', { name: 'Board' })).toBeSelected();
});

it('exports the data from the recovery screen', async () => {
  const { app, crashScreen } = await launchApp(false);
  await crashScreen();

  await fireEvent.press(screen.getByRole('button', { name: 'Export data' }));
  await app.waitForIdle();

  expect(app.services.files.sharedFiles[0].text).toContain(TITLE);
});

describe('an uncaught error', () => {
  const defaultHandler = jest.fn();
  beforeEach(() => jest.spyOn(ErrorUtils, 'getGlobalHandler').mockReturnValueOnce(defaultHandler));

  it('shows the recovery screen and is reported when it is fatal', async () => {
    const { server } = await launchApp(true);
    const error = new RangeError(TITLE);

    await act(async () => ErrorUtils.getGlobalHandler()(error, true));

    expect(await screen.findByText(/crash report was sent/)).toBeOnTheScreen();
    expect(server.requests).toMatchObject([{ body: { errorType: 'RangeError' } }]);
    expect(defaultHandler).toHaveBeenLastCalledWith(error, false);
  });

  it('leaves the app as it is when it is not fatal', async () => {
    const { server } = await launchApp(true);

    await act(async () => ErrorUtils.getGlobalHandler()(new Error(TITLE), false));

    expect(screen.queryByText('Something went wrong')).toBeNull();
    expect(server.requests).toEqual([]);
  });
});

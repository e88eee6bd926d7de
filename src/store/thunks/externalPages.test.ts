import { createTestStore } from '../../../test/createTestStore';
import { openSystemSettings, openUrl } from './externalPages';

it.each([
  ['openUrl', openUrl('https://example.com'), 'That link couldn’t be opened.'],
  ['openSystemSettings', openSystemSettings(), 'Couldn’t open your phone’s settings.'],
] as const)('names a failure of %s in a toast', async (methodName, thunk, message) => {
  const { dispatch, services, store } = await createTestStore();
  jest.spyOn(services.device, methodName).mockRejectedValue(new Error('No activity'));

  await dispatch(thunk);

  expect(store.getState().toast).toMatchObject({
    tone: 'error',
    message: expect.stringContaining(message),
  });
});

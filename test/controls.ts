import { fireEvent, screen } from '@testing-library/react-native';

import type { TestStore } from './createTestStore';

export async function pressButton(name: string | RegExp) {
  await fireEvent.press(await screen.findByRole('button', { name }));
}

/** Presses a control and waits for the writes that it starts. */
export async function pressControl(
  app: Pick<TestStore, 'waitForIdle'>,
  role: string,
  name: string | RegExp,
) {
  await fireEvent.press(await screen.findByRole(role, { name }));
  await app.waitForIdle();
}

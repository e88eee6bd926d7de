import type { ShareInput } from '../../test/fakeShareReceiver';
import type { AppDriver } from './appDriver';

/** Shares into the running app, as another app would. */
export async function sendShare(app: AppDriver, share: ShareInput): Promise<void> {
  await app.dev.evaluate((dev, input) => void dev.shareReceiver.emitShare(input), share);
}

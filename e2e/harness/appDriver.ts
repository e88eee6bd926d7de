import { expect, type CDPSession, type JSHandle, type Page } from '@playwright/test';

import type { DevControls, LaunchOptions } from '../../dev/browser/devControls';
import type { BoardChoice, BoardData } from '../../dev/sampleData';
import { captureScreen } from './captureScreen';
import type { PreviewServer } from './previewServer';
import { SCREEN_SIZES, type ScreenSize } from './screenSizes';

const LAUNCH_TIMEOUT_MS = 60_000;

export interface RestartOptions {
  /**
   * Runs in the page before the app renders: queue a cold-start share, deny a permission, or
   * replace `openDatabase`. It cannot use variables of the test.
   */
  beforeLaunch?(dev: DevControls): unknown;
  /** Pass false when the database is not expected to open. */
  waitForDatabase?: boolean;
}

export interface OpenOptions extends RestartOptions {
  /** Defaults to a fresh install. */
  board?: BoardChoice | BoardData;
  size?: ScreenSize;
  /** The system theme. */
  theme?: 'light' | 'dark';
  /** The system text size: 2 is 200%. */
  fontScale?: number;
  /** Starts the real server. Without it, every request gets 503. */
  hasBackend?: boolean;
  /** Starts the real server and subscribes through it. */
  isPremium?: boolean;
}

export class AppDriver {
  private controls: JSHandle<DevControls> | null = null;
  private launchOptions: LaunchOptions | null = null;

  constructor(
    private readonly page: Page,
    private readonly session: CDPSession,
    private readonly preview: PreviewServer,
    private readonly getBackendUrl: () => Promise<string>,
  ) {}

  /** The stand-ins and the store: `await app.dev.evaluate((dev) => dev.scheduler.getListed())`. */
  get dev(): JSHandle<DevControls> {
    if (!this.controls) throw new Error('Call app.open() before app.dev');
    return this.controls;
  }

  async open(options: OpenOptions = {}): Promise<void> {
    const { board, size = 'phone', theme = 'light', fontScale = 1, isPremium } = options;
    const hasBackend = options.hasBackend || isPremium;
    const apiBaseUrl = hasBackend ? await this.getBackendUrl() : this.preview.unavailableApiUrl;
    this.launchOptions = { apiBaseUrl, fontScale };

    const { width, height, insets } = SCREEN_SIZES[size];
    await this.page.setViewportSize({ width, height });
    await this.session.send('Emulation.setSafeAreaInsetsOverride', { insets });
    await this.page.emulateMedia({ colorScheme: theme });
    await this.restart(options);

    if (board !== undefined) await this.dev.evaluate((dev, data) => dev.loadBoard(data), board);
    if (isPremium) await this.subscribe();
  }

  /** Starts the app again. The database, pending notifications and subscription remain. */
  async restart({ beforeLaunch, waitForDatabase = true }: RestartOptions = {}): Promise<void> {
    await this.page.goto(`${this.preview.url}/?harness`);
    this.controls = await this.page.evaluateHandle(() => window.lanewiseDev);
    if (beforeLaunch) await this.dev.evaluate(beforeLaunch);
    await this.dev.evaluate((dev, options) => dev.launch(options!), this.launchOptions);
    if (!waitForDatabase) return;
    await this.page.waitForFunction((dev) => 'store' in dev, this.dev, {
      timeout: LAUNCH_TIMEOUT_MS,
    });
  }

  /** Writes light and dark PNGs to e2e/output/screenshots and checks every visible control. */
  captureScreen(name: string): Promise<void> {
    return captureScreen(this.page, name);
  }

  private async subscribe(): Promise<void> {
    await this.dev.evaluate((dev) => dev.billing.completePurchase('yearly', { withTrial: false }));
    await expect
      .poll(() => this.dev.evaluate((dev) => dev.billing.finishedReceipts.length), {
        message: 'the server verifies the purchase',
      })
      .toBeGreaterThan(0);
  }
}

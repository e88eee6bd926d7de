import type { NavigationContainerRef } from '@react-navigation/native';

import type { RootStackParamList } from '@/navigation/routes';
import type { AppStore } from '@/store/store';

import type { BoardChoice, BoardData } from '../sampleData';
import type { BrowserServices } from './browserServices';

export interface LaunchOptions {
  apiBaseUrl: string;
  fontScale: number;
}

/** These exist once the database is open and the first screen has rendered. */
export interface RunningAppControls {
  store: AppStore;
  navigation: NavigationContainerRef<RootStackParamList>;
  /** Replaces all tasks, tags and categories. */
  loadBoard(board: BoardChoice | BoardData): Promise<void>;
}

/** `window.lanewiseDev`: the stand-ins, and everything that the dev menu does. */
export interface DevControls extends BrowserServices, RunningAppControls {
  /** Renders the app without the dev menu. Only a page opened with `?harness` waits for it. */
  launch(options: LaunchOptions): void;
  /** Acts as Android's back button on open sheets and dialogs. */
  pressBack(): boolean;
  /** Takes effect for screens that mount afterwards. */
  setScreenReaderEnabled(isEnabled: boolean): void;
}

declare global {
  interface Window {
    lanewiseDev: DevControls;
  }
}

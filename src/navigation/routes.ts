import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { TaskDraft } from '@/domain/taskDraft';

import type { AssistantRouteParams } from './assistantRoutes';

export type TabParamList = {
  Board: undefined;
  Analytics: undefined;
  /** A new `focusRequestId` focuses the prompt box. */
  Assistant: { focusRequestId: string } | undefined;
  Settings: undefined;
};

export type RootStackParamList = AssistantRouteParams & {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  TaskDetail: { taskId: string };
  /** Edits `taskId`, or creates a task that starts from `draft`. */
  TaskEditor: { taskId: string } | { draft: Partial<TaskDraft> };
  Search: undefined;
  Tags: undefined;
  Categories: undefined;
  Privacy: undefined;
};

export type RootScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- types `useNavigation`
    interface RootParamList extends RootStackParamList {}
  }
}

import { act, fireEvent, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import type { Task } from '@/domain/task';

import { pressButton } from './controls';
import type { TestOptions } from './createTestStore';
import { waitForNextFrame } from './frames';
import { renderApp, type RenderedApp } from './renderApp';

export async function pressRadio(name: string) {
  await fireEvent.press(await screen.findByRole('radio', { name }));
}

export async function enterText(label: string, text: string) {
  await fireEvent.changeText(await screen.findByLabelText(label), text);
}

/** Presses the button `name`, which opens the native picker, and chooses `date` there. */
export async function pickDate(app: RenderedApp, name: string | RegExp, date: Date) {
  await pressButton(name);
  await act(async () => app.services.DateTimePicker.confirm(date));
}

export function getRouteName(app: RenderedApp) {
  return app.navigation.getCurrentRoute()?.name;
}

export async function openTaskDetail(task: Task, { tasks = [], ...options }: TestOptions = {}) {
  const app = await renderApp({ tasks: [task, ...tasks], ...options });
  await app.navigate('TaskDetail', { taskId: task.id });
  return app;
}

export async function openNewTaskEditor(options?: TestOptions) {
  const app = await renderApp(options);
  await app.navigate('TaskEditor', { draft: {} });
  return app;
}

export async function saveTask(app: RenderedApp) {
  await pressButton('Save task');
  await app.waitForIdle();
}

/** Makes task writes fail as they do on a full disk. Returns a function that undoes it. */
export async function failTaskWrites(app: RenderedApp) {
  const driver = await app.services.openDatabase();
  await driver.exec(`
    CREATE TRIGGER fail_insert BEFORE INSERT ON tasks
    BEGIN SELECT RAISE(ABORT, 'database or disk is full'); END;
    CREATE TRIGGER fail_delete BEFORE DELETE ON tasks
    BEGIN SELECT RAISE(ABORT, 'database or disk is full'); END;
    CREATE TRIGGER fail_update BEFORE UPDATE ON tasks
    BEGIN SELECT RAISE(ABORT, 'database or disk is full'); END;
  `);
  return () =>
    driver.exec('DROP TRIGGER fail_insert; DROP TRIGGER fail_delete; DROP TRIGGER fail_update;');
}

interface PanEvent {
  y?: number;
  translationX?: number;
  translationY?: number;
  velocityY?: number;
}

/** Drives the pan gesture `testID` from rest to `event`, and releases or cancels it there. */
export async function firePan(testID: string, event: PanEvent, endState: State = State.END) {
  await act(async () => {
    fireGestureHandler(getByGestureTestId(testID), [
      { state: State.BEGAN, y: event.y ?? 0 },
      { state: State.ACTIVE },
      { state: State.ACTIVE, ...event },
      { state: endState, velocityY: 0, ...event },
    ]);
    await waitForNextFrame();
  });
}

/** Call it before rendering. Returns a function that presses Android's back button. */
export function mockBackButton() {
  let listeners: Parameters<typeof BackHandler.addEventListener>[1][] = [];
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_eventName, listener) => {
    listeners.unshift(listener);
    return { remove: () => (listeners = listeners.filter((other) => other !== listener)) };
  });
  const event = { type: 'hardwareBackPress', timeStamp: 0 };
  return () => act(async () => void listeners.some((listener) => listener(event)));
}

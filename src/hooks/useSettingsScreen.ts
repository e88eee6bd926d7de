import { useNavigation, useScrollToTop } from '@react-navigation/native';
import { useRef, useState, type RefObject } from 'react';

import { useServices } from '@/components/App/ServicesContext';
import { playWarningHaptic, useConfirm, type ScreenScrollView } from '@/components/ui';
import type { Settings } from '@/domain/settings';
import type { NotificationPermission } from '@/services/scheduler';
import { selectCategories, selectSettings, selectTags } from '@/store/selectors';
import { toastActions } from '@/store/slices/toastSlice';
import { openExactAlarmSettings, openSystemSettings } from '@/store/thunks/externalPages';
import { requestReminderPermission } from '@/store/thunks/reminders';
import { updateSettings } from '@/store/thunks/settings';
import { deleteAllData } from '@/store/thunks/userData';

import { useAppDispatch, useAppSelector, useRunThunk } from './useStore';

interface SettingsScreenModel {
  scrollRef: RefObject<ScreenScrollView | null>;
  settings: Settings;
  permission: NotificationPermission | null;
  hasExactAlarmSetting: boolean;
  tagCount: number;
  categoryCount: number;
  appVersion: string;
  isDeletingData: boolean;
  changeSettings(values: Partial<Settings>): void;
  /** Shows the system prompt while the OS allows one, otherwise opens the system settings. */
  changePermission(): void;
  changeExactAlarms(): void;
  openScreen(name: 'Tags' | 'Categories' | 'Privacy'): void;
  requestDeleteAllData(): Promise<void>;
}

export function useSettingsScreen(): SettingsScreenModel {
  const navigation = useNavigation();
  const { device } = useServices();
  const dispatch = useAppDispatch();
  const runThunk = useRunThunk();
  const confirm = useConfirm();
  const settings = useAppSelector(selectSettings);
  const permission = useAppSelector((state) => state.reminders.permission);
  const tagCount = useAppSelector(selectTags).length;
  const categoryCount = useAppSelector(selectCategories).length;
  const [isDeletingData, setIsDeletingData] = useState(false);
  const scrollRef = useRef<ScreenScrollView>(null);
  useScrollToTop(scrollRef);

  const requestDeleteAllData = async (): Promise<void> => {
    playWarningHaptic();
    const isConfirmed = await confirm({
      title: 'Delete all data?',
      message:
        'This erases your tasks, reminders, history and settings, and can’t be undone. A Premium subscription stays active.',
      confirmLabel: 'Delete everything',
      isDestructive: true,
    });
    if (!isConfirmed) return;

    setIsDeletingData(true);
    if (await runThunk(deleteAllData())) {
      dispatch(toastActions.showToast({ message: 'All data deleted', tone: 'success' }));
    }
    setIsDeletingData(false);
  };

  return {
    scrollRef,
    settings,
    permission,
    hasExactAlarmSetting: device.osName === 'android',
    tagCount,
    categoryCount,
    appVersion: device.appVersion,
    isDeletingData,
    changeSettings: (values) => void runThunk(updateSettings(values)),
    changePermission: () => {
      if (permission?.status === 'undetermined') void runThunk(requestReminderPermission());
      else void dispatch(openSystemSettings());
    },
    changeExactAlarms: () => void dispatch(openExactAlarmSettings()),
    openScreen: (name) => navigation.navigate(name),
    requestDeleteAllData,
  };
}

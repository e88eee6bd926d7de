import { useNavigation } from '@react-navigation/native';

import { useServices } from '@/components/App/ServicesContext';
import type { Device } from '@/services/device';
import { selectSettings } from '@/store/selectors';
import { toastActions } from '@/store/slices/toastSlice';

import { useAppDispatch, useAppSelector } from './useStore';

interface PrivacyScreenModel {
  osName: Device['osName'];
  areCrashReportsEnabled: boolean;
  /** Null when the build has no `privacyUrl`. */
  openPolicy: (() => void) | null;
  goBack(): void;
}

export function usePrivacyScreen(): PrivacyScreenModel {
  const navigation = useNavigation();
  const { config, device } = useServices();
  const dispatch = useAppDispatch();
  const { crashReportsEnabled } = useAppSelector(selectSettings);
  const { privacyUrl } = config;

  const reportOpenFailure = (): void => {
    dispatch(toastActions.showToast({ message: 'That link couldn’t be opened.', tone: 'error' }));
  };

  return {
    osName: device.osName,
    areCrashReportsEnabled: crashReportsEnabled,
    openPolicy: privacyUrl ? () => void device.openUrl(privacyUrl).catch(reportOpenFailure) : null,
    goBack: () => navigation.goBack(),
  };
}

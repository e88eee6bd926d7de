import { useNavigation } from '@react-navigation/native';

import { useServices } from '@/components/App/ServicesContext';
import type { Device } from '@/services/device';
import { selectSettings } from '@/store/selectors';
import { openUrl } from '@/store/thunks/externalPages';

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

  return {
    osName: device.osName,
    areCrashReportsEnabled: crashReportsEnabled,
    openPolicy: privacyUrl ? () => void dispatch(openUrl(privacyUrl)) : null,
    goBack: () => navigation.goBack(),
  };
}

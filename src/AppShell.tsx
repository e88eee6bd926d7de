import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { NavigationContainer, useNavigationContainerRef } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';

import { useServices } from '@/components/App/ServicesContext';
import { DateFormatterContext, NowContext } from '@/components/Clock/ClockContext';
import { BackdropTarget, ConfirmProvider } from '@/components/ui';
import { useClock } from '@/hooks/useClock';
import { usePremiumLifecycle } from '@/hooks/usePremiumLifecycle';
import { useReminderLifecycle } from '@/hooks/useReminderLifecycle';
import { useAppSelector } from '@/hooks/useStore';
import { RootNavigator } from '@/navigation/RootNavigator';
import { CrashBoundary } from '@/screens/CrashBoundary';
import { ShareSheetHost } from '@/screens/ShareSheetHost';
import { ToastHost } from '@/screens/ToastHost';
import { ThemeProvider, useNavigationTheme } from '@/theme';

interface ChildrenProps {
  children: ReactNode;
}

/** Everything that needs the store: theme, clock, navigation and the overlays above it. */
export function AppShell({ children }: ChildrenProps): ReactNode {
  const themePreference = useAppSelector((state) => state.settings.theme);
  return (
    <ThemeProvider preference={themePreference}>
      <CrashBoundary>
        <ClockProvider>
          <Navigation>{children}</Navigation>
        </ClockProvider>
      </CrashBoundary>
    </ThemeProvider>
  );
}

function ClockProvider({ children }: ChildrenProps): ReactNode {
  const { now, dateFormatter } = useClock(useServices().device);
  return (
    <DateFormatterContext value={dateFormatter}>
      <NowContext value={now}>{children}</NowContext>
    </DateFormatterContext>
  );
}

function Navigation({ children }: ChildrenProps): ReactNode {
  const navigationTheme = useNavigationTheme();
  const navigationRef = useNavigationContainerRef();
  // Undefined until the navigator is ready. What can navigate mounts only after that.
  const [routeName, setRouteName] = useState<string>();
  const updateRouteName = (): void => setRouteName(navigationRef.getCurrentRoute()?.name);

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={navigationTheme}
      onReady={updateRouteName}
      onStateChange={updateRouteName}
    >
      <ConfirmProvider>
        <BottomSheetModalProvider>
          <BackdropTarget>
            <RootNavigator />
          </BackdropTarget>
          {routeName !== undefined && (
            <>
              <Lifecycle />
              <ShareSheetHost />
              {children}
            </>
          )}
        </BottomSheetModalProvider>
        {routeName !== undefined && <ToastHost routeName={routeName} />}
      </ConfirmProvider>
    </NavigationContainer>
  );
}

function Lifecycle(): null {
  useReminderLifecycle();
  usePremiumLifecycle();
  return null;
}

import {
  BottomTabBarHeightCallbackContext,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import { type ReactNode, use } from 'react';
import { View } from 'react-native';

import { Icon, type IconName, PressableScale, Text } from '@/components/ui';
import { TAB_BAR_HEIGHT } from '@/constants/layout';
import { createStyleHook } from '@/theme';

import type { TabParamList } from './routes';

const TAB_ICONS: Record<keyof TabParamList, { active: IconName; inactive: IconName }> = {
  Board: { active: 'albums', inactive: 'albums-outline' },
  Analytics: { active: 'stats-chart', inactive: 'stats-chart-outline' },
  Assistant: { active: 'sparkles', inactive: 'sparkles-outline' },
  Settings: { active: 'settings', inactive: 'settings-outline' },
};

/** Four labels share a row of fixed height, so they scale less than body text. */
const MAX_LABEL_SCALE = 1.2;

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const styles = useStyles();
  const reportHeight = use(BottomTabBarHeightCallbackContext);

  return (
    <View
      role="tablist"
      onLayout={({ nativeEvent }) => reportHeight?.(nativeEvent.layout.height)}
      style={[styles.bar, { paddingBottom: insets.bottom }]}
    >
      {state.routes.map(({ key, name }, index) => {
        const isSelected = index === state.index;
        const icons = TAB_ICONS[name as keyof TabParamList];
        const color = isSelected ? 'primary' : 'textSecondary';
        const handlePress = (): void => {
          // `useScrollToTop` listens for this event.
          navigation.emit({ type: 'tabPress', target: key, canPreventDefault: true });
          if (!isSelected) navigation.navigate(name);
        };
        return (
          <PressableScale
            key={key}
            role="tab"
            aria-label={name}
            aria-selected={isSelected}
            onPress={handlePress}
            style={styles.tab}
          >
            <Icon name={isSelected ? icons.active : icons.inactive} size={24} color={color} />
            <Text variant="micro" color={color} maxFontSizeMultiplier={MAX_LABEL_SCALE}>
              {name}
            </Text>
          </PressableScale>
        );
      })}
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  bar: {
    flexDirection: 'row',
    justifyContent: 'center',
    backgroundColor: colors.card,
    borderTopColor: colors.border,
    borderTopWidth: 1,
  },
  tab: {
    flex: 1,
    maxWidth: 160,
    height: TAB_BAR_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
  },
}));

import { type ReactNode, useId } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Defs, RadialGradient, Rect, Stop } from 'react-native-svg';

import { AppMark, Text } from '@/components/ui';
import { createStyleHook, useTheme } from '@/theme';

/** Below this window height the app mark gives its space to the prices. */
const MIN_HEIGHT_FOR_MARK = 740;

export function PaywallHero({ hasExpired }: { hasExpired: boolean }): ReactNode {
  const styles = useStyles();
  const { height } = useWindowDimensions();
  return (
    <View style={styles.hero}>
      {height >= MIN_HEIGHT_FOR_MARK && (
        <View style={styles.mark}>
          <AppMark size={60} />
        </View>
      )}
      <Text role="heading" variant="largeTitle" align="center">
        {hasExpired ? 'Premium has ended' : 'Plan less. Finish more.'}
      </Text>
      <Text color="textSecondary" align="center">
        {hasExpired
          ? 'All your tasks are still here. Subscribe to bring the assistant back.'
          : 'Lanewise Premium adds an assistant.'}
      </Text>
    </View>
  );
}

/** The accent glow behind the hero, for `Screen`'s `background`. */
export function PaywallGlow(): ReactNode {
  const { colors } = useTheme();
  // Ids are unique per instance because the tab's paywall stays mounted under a pushed one.
  const gradientId = useId();
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width="100%" height={340}>
        <Defs>
          <RadialGradient id={gradientId} cx="50%" cy="28%" r="62%">
            <Stop offset={0} stopColor={colors.accent} stopOpacity={0.24} />
            <Stop offset={1} stopColor={colors.accent} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

const useStyles = createStyleHook(({ spacing }) => ({
  hero: { alignItems: 'center', gap: spacing.xs, paddingTop: spacing.lg },
  mark: { paddingBottom: spacing.sm },
}));

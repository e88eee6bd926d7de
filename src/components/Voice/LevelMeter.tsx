import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ColorDot, Text } from '@/components/ui';
import { formatRecordingTime } from '@/domain/voiceConversation';
import { MAX_RECORDING_MS } from '@/services/recorder';
import { createStyleHook, useTheme } from '@/theme';

const BAR_COUNT = 36;
const BAR_WIDTH = 4;
const MAX_BAR_HEIGHT = 48;
const WARNING_MS = 10_000;

interface LevelMeterProps {
  /** From 0 to 1, ending with the newest. */
  levels: number[];
  durationMs: number;
}

/** The recent microphone levels, scrolling from the right, above the elapsed time. */
export function LevelMeter({ levels, durationMs }: LevelMeterProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const isNearLimit = MAX_RECORDING_MS - durationMs <= WARNING_MS;

  return (
    <View style={styles.meter}>
      <View aria-hidden style={styles.bars}>
        {Array.from({ length: BAR_COUNT }, (_, index) => {
          const level = levels.at(index - BAR_COUNT) ?? 0;
          const height = Math.max(BAR_WIDTH, level * MAX_BAR_HEIGHT);
          const opacity = 0.25 + (0.75 * index) / BAR_COUNT;
          return <View key={index} style={[styles.bar, { height, opacity }]} />;
        })}
      </View>
      <View accessible role="timer" style={styles.timer}>
        <ColorDot color={colors.danger} />
        <Text variant="headline" color={isNearLimit ? 'danger' : 'text'} isTabular>
          {formatRecordingTime(durationMs)}
        </Text>
        <Text variant="cardTitle" color="textSecondary" isTabular>
          / {formatRecordingTime(MAX_RECORDING_MS)}
        </Text>
      </View>
    </View>
  );
}

const useStyles = createStyleHook(({ colors, spacing }) => ({
  meter: { alignItems: 'center', gap: spacing.sm },
  bars: { height: MAX_BAR_HEIGHT, flexDirection: 'row', alignItems: 'center', gap: BAR_WIDTH - 1 },
  bar: { width: BAR_WIDTH, borderRadius: BAR_WIDTH / 2, backgroundColor: colors.accent },
  timer: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
}));

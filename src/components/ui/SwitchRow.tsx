import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withSpring, withTiming } from 'react-native-reanimated';

import { createStyleHook, FADE, FIRM_SPRING } from '@/theme';

import { playSelectionHaptic } from './haptics';
import { ListRow, type ListRowProps } from './ListRow';

const THUMB_SIZE = 24;
const THUMB_TRAVEL = 20;
const TRACK_PADDING = 2;

interface SwitchRowProps extends Pick<ListRowProps, 'title' | 'subtitle' | 'icon'> {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** A `ListRow` that is one switch from edge to edge, labelled by its `title`. */
export function SwitchRow({ isOn, onChange, ...props }: SwitchRowProps): ReactNode {
  return (
    <ListRow
      {...props}
      role="switch"
      aria-checked={isOn}
      onPress={() => {
        playSelectionHaptic();
        onChange(!isOn);
      }}
      trailing={<SwitchTrack isOn={isOn} />}
    />
  );
}

function SwitchTrack({ isOn }: { isOn: boolean }): ReactNode {
  const styles = useStyles();
  const fillStyle = useAnimatedStyle(() => ({ opacity: withTiming(isOn ? 1 : 0, FADE) }));
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withSpring(isOn ? THUMB_TRAVEL : 0, FIRM_SPRING) }],
  }));

  return (
    <View style={styles.track}>
      <Animated.View style={[StyleSheet.absoluteFill, styles.fill, fillStyle]} />
      <Animated.View style={[styles.thumb, thumbStyle]} />
    </View>
  );
}

const useStyles = createStyleHook(({ colors, radius, shadows }) => ({
  track: {
    width: THUMB_SIZE + THUMB_TRAVEL + TRACK_PADDING * 2,
    padding: TRACK_PADDING,
    borderRadius: radius.pill,
    backgroundColor: colors.track,
  },
  fill: { borderRadius: radius.pill, backgroundColor: colors.accent },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: radius.pill,
    backgroundColor: colors.onAccent,
    boxShadow: shadows.thumb,
  },
}));

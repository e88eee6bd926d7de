import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withSpring, withTiming } from 'react-native-reanimated';

import { createStyleHook, FADE, SPRING } from '@/theme';

import { playSelectionHaptic } from './haptics';
import { Icon } from './Icon';
import { PressableScale } from './PressableScale';

const BOX_SIZE = 22;

interface CheckboxProps {
  /** The accessibility label. */
  label: string;
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
}

/** A check box centred in a 44-point target. */
export function Checkbox({ label, isChecked, onChange }: CheckboxProps): ReactNode {
  const styles = useStyles();
  return (
    <PressableScale
      role="checkbox"
      aria-label={label}
      aria-checked={isChecked}
      pressedScale={0.88}
      onPress={() => {
        playSelectionHaptic();
        onChange(!isChecked);
      }}
      style={styles.target}
    >
      <CheckboxMark isChecked={isChecked} />
    </PressableScale>
  );
}

/** The drawing of a `Checkbox`, for a row that is itself the control. */
export function CheckboxMark({ isChecked }: { isChecked: boolean }): ReactNode {
  const styles = useStyles();
  const fillStyle = useAnimatedStyle(() => ({
    opacity: withTiming(isChecked ? 1 : 0, FADE),
    transform: [{ scale: withSpring(isChecked ? 1 : 0.5, SPRING) }],
  }));

  return (
    <View>
      <View style={styles.outline} />
      <Animated.View style={[styles.fill, fillStyle]}>
        <Icon name="checkmark-sharp" size={16} color="onPrimary" />
      </Animated.View>
    </View>
  );
}

const useStyles = createStyleHook(({ colors, radius, sizes }) => ({
  target: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  outline: {
    width: BOX_SIZE - 2,
    height: BOX_SIZE - 2,
    margin: 1,
    borderRadius: radius.chip,
    borderWidth: 1.5,
    borderColor: colors.textSecondary,
  },
  fill: {
    position: 'absolute',
    width: BOX_SIZE,
    height: BOX_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.chip,
    backgroundColor: colors.primary,
  },
}));

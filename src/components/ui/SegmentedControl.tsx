import { useEffect, useState, type ReactNode } from 'react';
import { useWindowDimensions, View, type LayoutRectangle } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';

import { createStyleHook, FIRM_SPRING, type ColorName } from '@/theme';

import { playSelectionHaptic } from './haptics';
import { Icon, type IconName } from './Icon';
import { PressableScale } from './PressableScale';
import { Text } from './Text';

const THUMB_INSET = 3;
const NARROW_WINDOW_WIDTH = 360;
/** From this text scale, segments wrap into rows. Below it, they share one row. */
const WRAPPING_FONT_SCALE = 1.15;

export interface Segment<Value> {
  value: Value;
  label: string;
  icon?: IconName;
  iconColor?: ColorName;
  /** A custom graphic in the position of `icon`. */
  leading?: ReactNode;
}

interface SegmentedControlProps<Value> {
  /** The accessibility label of the group. */
  label: string;
  options: readonly Segment<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  isDisabled?: boolean;
}

/** A single choice among two to four `options`. Each segment has the role `radio`. */
export function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  isDisabled = false,
}: SegmentedControlProps<Value>): ReactNode {
  const styles = useStyles();
  const { width, fontScale } = useWindowDimensions();
  const [frames, setFrames] = useState<Record<string, LayoutRectangle>>({});
  const selectedFrame = frames[String(value)];
  const isWrapping = fontScale >= WRAPPING_FONT_SCALE;

  function selectValue(nextValue: Value): void {
    if (nextValue === value) return;
    playSelectionHaptic();
    onChange(nextValue);
  }

  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, isWrapping && styles.wrappingTrack]}
    >
      {selectedFrame && <Thumb frame={selectedFrame} />}
      {options.map((option) => {
        const isSelected = option.value === value;
        const color = isSelected ? 'text' : 'textSecondary';
        return (
          <PressableScale
            key={option.value}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            disabled={isDisabled}
            onPress={() => selectValue(option.value)}
            onLayout={({ nativeEvent: { layout } }) =>
              setFrames((current) => ({ ...current, [option.value]: layout }))
            }
            style={[
              styles.segment,
              isWrapping && styles.wrappingSegment,
              isWrapping && options.length === 4 && styles.gridSegment,
            ]}
          >
            {option.leading}
            {option.icon && <Icon name={option.icon} size={14} color={option.iconColor ?? color} />}
            <Text
              variant={width < NARROW_WINDOW_WIDTH ? 'chip' : 'label'}
              weight="semibold"
              color={color}
              align="center"
              style={styles.label}
            >
              {option.label}
            </Text>
          </PressableScale>
        );
      })}
    </View>
  );
}

function Thumb({ frame: { x, y, width, height } }: { frame: LayoutRectangle }): ReactNode {
  const styles = useStyles();
  const animatedFrame = useSharedValue({ x, y, width, height });

  useEffect(() => {
    animatedFrame.set(withSpring({ x, y, width, height }, FIRM_SPRING));
  }, [animatedFrame, x, y, width, height]);

  const frameStyle = useAnimatedStyle(() => {
    const frame = animatedFrame.get();
    return {
      width: frame.width - THUMB_INSET * 2,
      height: frame.height - THUMB_INSET * 2,
      transform: [{ translateX: frame.x }, { translateY: frame.y }],
    };
  });

  return <Animated.View style={[styles.thumb, frameStyle]} />;
}

const useStyles = createStyleHook(({ colors, radius, shadows, sizes, spacing }) => ({
  track: { flexDirection: 'row', borderRadius: radius.card, backgroundColor: colors.control },
  wrappingTrack: { flexWrap: 'wrap' },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 5,
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.sm,
  },
  wrappingSegment: { paddingHorizontal: spacing.md },
  gridSegment: { minWidth: '50%' },
  label: { flexShrink: 1 },
  thumb: {
    position: 'absolute',
    top: THUMB_INSET,
    left: THUMB_INSET,
    borderRadius: radius.card - THUMB_INSET,
    backgroundColor: colors.thumb,
    boxShadow: shadows.thumb,
  },
}));

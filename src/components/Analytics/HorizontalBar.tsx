import type { ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import Animated, { useAnimatedProps } from 'react-native-reanimated';
import Svg, { Rect } from 'react-native-svg';

import { type ColorName, useTheme } from '@/theme';

import { useAnimatedNumber } from './useAnimatedNumber';
import { useLayoutWidth } from './useLayoutWidth';

const BAR_HEIGHT = 8;
const SEGMENT_GAP = 2;

const AnimatedRect = Animated.createAnimatedComponent(Rect);

interface HorizontalBarProps {
  /** Drawn end to end. */
  segments: readonly { count: number; color: ColorName }[];
  /** The count that fills the bar. */
  maxCount: number;
  hasTrack?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** A bar of one or more segments. Every count above 0 is at least a dot wide. */
export function HorizontalBar({
  segments,
  maxCount,
  hasTrack = false,
  style,
}: HorizontalBarProps): ReactNode {
  const { colors } = useTheme();
  const [width, measureWidth] = useLayoutWidth();
  const visibleSegments = segments.filter(({ count }) => count > 0);
  const fixedWidth = visibleSegments.length * (BAR_HEIGHT + SEGMENT_GAP) - SEGMENT_GAP;
  const widths = visibleSegments.map(
    ({ count }) => BAR_HEIGHT + (count / maxCount) * Math.max(0, width - fixedWidth),
  );
  const getOffset = (index: number): number =>
    widths.slice(0, index).reduce((sum, segmentWidth) => sum + segmentWidth + SEGMENT_GAP, 0);

  return (
    <View onLayout={measureWidth} style={style}>
      <Svg width="100%" height={BAR_HEIGHT}>
        {hasTrack && (
          <Rect width={width} height={BAR_HEIGHT} rx={BAR_HEIGHT / 2} fill={colors.border} />
        )}
        {visibleSegments.map(({ color }, index) => (
          <Segment key={color} x={getOffset(index)} width={widths[index] ?? 0} color={color} />
        ))}
      </Svg>
    </View>
  );
}

function Segment({ x, width, color }: { x: number; width: number; color: ColorName }): ReactNode {
  const { colors } = useTheme();
  const animatedX = useAnimatedNumber(x);
  const animatedWidth = useAnimatedNumber(width);
  const rectProps = useAnimatedProps(() => ({ x: animatedX.get(), width: animatedWidth.get() }));
  return (
    <AnimatedRect
      animatedProps={rectProps}
      height={BAR_HEIGHT}
      rx={BAR_HEIGHT / 2}
      fill={colors[color]}
    />
  );
}

import { type ReactNode, useId } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedProps,
  useAnimatedStyle,
  useDerivedValue,
} from 'react-native-reanimated';
import Svg, { Defs, Line, LinearGradient, Path, Stop } from 'react-native-svg';

import { createStyleHook, useTheme } from '@/theme';

import { buildCurvePath } from './chartGeometry';
import { useAnimatedNumber } from './useAnimatedNumber';
import { useLayoutWidth } from './useLayoutWidth';

export const PLOT_HEIGHT = 128;
/** Keeps the line's stroke and the marker inside the plot. */
export const PLOT_INSET = 8;
const BASELINE_Y = PLOT_HEIGHT - PLOT_INSET;
const GRID_LINE_YS = [PLOT_INSET, PLOT_HEIGHT / 2, BASELINE_Y];
const MARKER_SIZE = 12;

const AnimatedPath = Animated.createAnimatedComponent(Path);

interface TrendPlotProps {
  /** Daily counts, oldest first. The plot shows the last `rangeDays` of them. */
  counts: number[];
  rangeDays: number;
  axisMax: number;
  width: number;
  selectedDaysAgo: number;
  /** Shown above the selected point. */
  tooltip: ReactNode;
}

/** The line of daily counts. A change of range zooms both axes, with today fixed at the end. */
export function TrendPlot({
  counts,
  rangeDays,
  axisMax,
  width,
  selectedDaysAgo,
  tooltip,
}: TrendPlotProps): ReactNode {
  const { colors } = useTheme();
  const styles = useStyles();
  const gradientId = useId();
  const [tooltipWidth, measureTooltip] = useLayoutWidth();
  const visibleDayCount = useAnimatedNumber(rangeDays);
  const visibleMax = useAnimatedNumber(axisMax);

  const points = useDerivedValue(() => {
    const endX = width - PLOT_INSET;
    const dayWidth = endX / (visibleDayCount.get() - 1);
    const countHeight = (BASELINE_Y - PLOT_INSET) / visibleMax.get();
    return counts.slice(-Math.ceil(visibleDayCount.get())).map((count, index, { length }) => ({
      x: endX - (length - 1 - index) * dayWidth,
      y: BASELINE_Y - count * countHeight,
    }));
  });
  const curve = useDerivedValue(() => buildCurvePath(points.get()));
  const selectedPoint = useDerivedValue(
    () => points.get().at(-1 - selectedDaysAgo) ?? { x: 0, y: BASELINE_Y },
  );

  const lineProps = useAnimatedProps(() => ({ d: curve.get() }));
  const areaProps = useAnimatedProps(() => ({
    d: `${curve.get()}V${BASELINE_Y}H${points.get()[0]?.x ?? 0}Z`,
  }));
  const guideStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: selectedPoint.get().x }],
  }));
  const markerStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: selectedPoint.get().x }, { translateY: selectedPoint.get().y }],
  }));
  const tooltipStyle = useAnimatedStyle(() => {
    const centeredX = selectedPoint.get().x - tooltipWidth / 2;
    const translateX = Math.max(-PLOT_INSET, Math.min(centeredX, width + 2 - tooltipWidth));
    return { opacity: tooltipWidth > 0 ? 1 : 0, transform: [{ translateX }] };
  });

  return (
    <>
      <Animated.View onLayout={measureTooltip} style={[styles.tooltip, tooltipStyle]}>
        {tooltip}
      </Animated.View>
      <View style={styles.plot}>
        <Svg width={width} height={PLOT_HEIGHT}>
          <Defs>
            <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
              <Stop offset={0} stopColor={colors.accent} stopOpacity={0.3} />
              <Stop offset={1} stopColor={colors.accent} stopOpacity={0.02} />
            </LinearGradient>
          </Defs>
          {GRID_LINE_YS.map((y) => (
            <Line key={y} x1={0} x2={width} y1={y} y2={y} stroke={colors.border} />
          ))}
          <AnimatedPath animatedProps={areaProps} fill={`url(#${gradientId})`} />
          <AnimatedPath
            animatedProps={lineProps}
            fill="none"
            stroke={colors.accent}
            strokeWidth={rangeDays > 30 ? 1.5 : 2.5}
            strokeLinejoin="round"
          />
        </Svg>
        <Animated.View style={[styles.guide, guideStyle]} />
        <Animated.View style={[styles.marker, markerStyle]} />
      </View>
    </>
  );
}

const useStyles = createStyleHook(({ colors, radius, spacing }) => ({
  tooltip: {
    alignSelf: 'flex-start',
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radius.chip + 2,
    backgroundColor: colors.text,
  },
  plot: { height: PLOT_HEIGHT },
  guide: {
    position: 'absolute',
    top: 0,
    left: -0.5,
    width: 1,
    height: BASELINE_Y,
    backgroundColor: colors.track,
  },
  marker: {
    position: 'absolute',
    top: -MARKER_SIZE / 2,
    left: -MARKER_SIZE / 2,
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    borderRadius: radius.pill,
    borderWidth: 2.5,
    borderColor: colors.accent,
    backgroundColor: colors.card,
  },
}));

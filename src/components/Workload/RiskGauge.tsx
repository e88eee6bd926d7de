import { type ReactNode, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';

import { Text } from '@/components/ui';
import type { RiskLevel } from '@/domain/workloadReport';
import { createStyleHook, FIRM_SPRING, useTheme } from '@/theme';

import { RISK_LEVELS } from './riskLevels';

const RADIUS = 96;
const STROKE_WIDTH = 14;
const KNOB_SIZE = 20;
const CENTER = RADIUS + KNOB_SIZE / 2;
const SIZE = 2 * CENTER;
const HEIGHT = CENTER + KNOB_SIZE / 2;
const SEGMENT_DEGREES = 52;
const GAP_DEGREES = 12;
const INACTIVE_OPACITY = 0.28;
/** The labels sit inside the arc, which does not grow with the text. */
const MAX_LABEL_SCALE = 1.2;

const LEVELS = Object.keys(RISK_LEVELS) as RiskLevel[];

/** Angles run clockwise from the left end of the arc. */
function getStartDegrees(level: RiskLevel): number {
  return LEVELS.indexOf(level) * (SEGMENT_DEGREES + GAP_DEGREES);
}

function getSegmentPath(level: RiskLevel): string {
  const [start, end] = [0, SEGMENT_DEGREES].map((offset) => {
    const radians = ((getStartDegrees(level) + offset) * Math.PI) / 180;
    return `${CENTER - RADIUS * Math.cos(radians)} ${CENTER - RADIUS * Math.sin(radians)}`;
  });
  return `M ${start} A ${RADIUS} ${RADIUS} 0 0 1 ${end}`;
}

interface RiskGaugeProps {
  level: RiskLevel;
  /** From 0 to 1; each level takes one third. */
  position: number;
}

export function RiskGauge({ level, position }: RiskGaugeProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const { label, color } = RISK_LEVELS[level];
  const segmentFraction = position * LEVELS.length - LEVELS.indexOf(level);
  const targetDegrees = getStartDegrees(level) + segmentFraction * SEGMENT_DEGREES;

  const degrees = useSharedValue(0);
  useEffect(() => {
    degrees.set(withSpring(targetDegrees, FIRM_SPRING));
  }, [degrees, targetDegrees]);
  const rotationStyle = useAnimatedStyle(() => ({
    transform: [{ rotate: `${degrees.get()}deg` }],
  }));

  return (
    <View accessible role="img" aria-label={`Burnout risk: ${label}`} style={styles.gauge}>
      <Svg width={SIZE} height={HEIGHT} style={StyleSheet.absoluteFill}>
        {LEVELS.map((segmentLevel) => (
          <Path
            key={segmentLevel}
            d={getSegmentPath(segmentLevel)}
            fill="none"
            stroke={colors[RISK_LEVELS[segmentLevel].color]}
            strokeOpacity={segmentLevel === level ? 1 : INACTIVE_OPACITY}
            strokeWidth={STROKE_WIDTH}
            strokeLinecap="round"
          />
        ))}
      </Svg>
      <Animated.View style={[styles.arm, rotationStyle]}>
        <View style={[styles.knob, { borderColor: colors[color] }]} />
      </Animated.View>
      <Text variant="label" color="textSecondary" maxFontSizeMultiplier={MAX_LABEL_SCALE}>
        Burnout risk
      </Text>
      <Text variant="largeTitle" maxFontSizeMultiplier={MAX_LABEL_SCALE}>
        {label}
      </Text>
    </View>
  );
}

const useStyles = createStyleHook(({ colors, radius, shadows, spacing }) => ({
  gauge: {
    width: SIZE,
    height: HEIGHT,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingBottom: spacing.sm,
  },
  arm: { position: 'absolute', left: 0, top: RADIUS, width: SIZE },
  knob: {
    width: KNOB_SIZE,
    height: KNOB_SIZE,
    borderRadius: radius.pill,
    borderWidth: 4,
    backgroundColor: colors.onAccent,
    boxShadow: shadows.thumb,
  },
}));

import { useId, type ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { BRAND_GRADIENT } from '@/constants/theme';
import { useTheme } from '@/theme';

const BAR_HEIGHTS = [42, 31, 20, 9];

/** The four-bar app icon, as a decoration. */
export function AppMark({ size = 40 }: { size?: number }): ReactNode {
  const { colors } = useTheme();
  const gradientId = useId();

  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 76 76">
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="1" y2="1">
            <Stop offset="0" stopColor={BRAND_GRADIENT[0]} />
            <Stop offset="1" stopColor={BRAND_GRADIENT[1]} />
          </LinearGradient>
        </Defs>
        <Rect width={76} height={76} rx={18} fill={`url(#${gradientId})`} />
        {BAR_HEIGHTS.map((height, index) => (
          <Rect
            key={height}
            x={14 + index * 13}
            y={17}
            width={9}
            height={height}
            rx={4.5}
            fill={colors.onAccent}
            opacity={1 - index * 0.14}
          />
        ))}
      </Svg>
    </View>
  );
}

import type { ReactNode } from 'react';

import { Text, type TextProps } from '@/components/ui';

/** Axis labels share a fixed width, so they grow less than other text. */
const MAX_AXIS_FONT_SCALE = 1.3;

export function AxisLabel(props: TextProps): ReactNode {
  return (
    <Text
      variant="micro"
      color="textSecondary"
      numberOfLines={1}
      maxFontSizeMultiplier={MAX_AXIS_FONT_SCALE}
      {...props}
    />
  );
}

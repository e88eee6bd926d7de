import type { ReactNode } from 'react';

import { Text, type TextProps } from '@/components/ui';
import type { TextSegment } from '@/domain/textRanges';
import { applyOpacity, createStyleHook } from '@/theme';

const HIGHLIGHT_OPACITY = 0.24;

/** Text whose matches are bold and tinted, so that colour is not their only mark. */
export function HighlightedText({
  segments,
  ...textProps
}: TextProps & { segments: readonly TextSegment[] }): ReactNode {
  const styles = useStyles();
  return (
    <Text {...textProps}>
      {segments.map(({ text, isHighlighted }, index) =>
        isHighlighted ? (
          <Text
            key={index}
            testID="highlight"
            variant={textProps.variant}
            weight="bold"
            style={styles.match}
          >
            {text}
          </Text>
        ) : (
          text
        ),
      )}
    </Text>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  match: { backgroundColor: applyOpacity(colors.accent, HIGHLIGHT_OPACITY) },
}));

import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { createStyleHook } from '@/theme';

interface CardProps extends ViewProps {
  /** Pass false for content that reaches the edges; it is then clipped to the corners. */
  isPadded?: boolean;
}

/** A bordered panel. Padded, it spaces its children by 12 points. */
export function Card({ isPadded = true, style, ...props }: CardProps): ReactNode {
  const styles = useStyles();
  return (
    <View {...props} style={[styles.card, isPadded ? styles.padded : styles.clipped, style]} />
  );
}

const useStyles = createStyleHook(({ colors, radius, spacing }) => ({
  card: {
    borderRadius: radius.panel,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  padded: { padding: spacing.lg, gap: spacing.md },
  clipped: { overflow: 'hidden' },
}));

import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStyleHook } from '@/theme';

import { Text } from './Text';

interface LargeHeaderProps {
  title: string;
  /** The line under the title: a string, or strings mixed with `<Text variant="label">`. */
  status?: ReactNode;
  /** Buttons at the end of the header. */
  actions?: ReactNode;
}

/** The header of a tab, for `Screen`'s `header`. */
export function LargeHeader({ title, status, actions }: LargeHeaderProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.header}>
      <View style={styles.texts}>
        <Text role="heading" variant="largeTitle" maxFontSizeMultiplier={1.4}>
          {title}
        </Text>
        {!!status && (
          <Text variant="label" color="textSecondary">
            {status}
          </Text>
        )}
      </View>
      {actions}
    </View>
  );
}

const useStyles = createStyleHook(({ spacing }) => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  texts: { flex: 1 },
}));

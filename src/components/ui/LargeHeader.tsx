import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStyleHook } from '@/theme';

import { HeaderRow } from './HeaderRow';
import { Text } from './Text';

interface LargeHeaderProps {
  title: string;
  /** The line under the title: a string, or strings mixed with `<Text variant="label">`. */
  status?: ReactNode;
}

/** The header of a tab, for `Screen`'s `header`. */
export function LargeHeader({ title, status }: LargeHeaderProps): ReactNode {
  const styles = useStyles();
  return (
    <HeaderRow>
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
    </HeaderRow>
  );
}

const useStyles = createStyleHook(() => ({
  texts: { flex: 1 },
}));

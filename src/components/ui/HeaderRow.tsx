import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStyleHook } from '@/theme';

/** The row and margins of every screen header. */
export function HeaderRow({ children }: { children: ReactNode }): ReactNode {
  return <View style={useStyles().row}>{children}</View>;
}

const useStyles = createStyleHook(({ spacing }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
}));

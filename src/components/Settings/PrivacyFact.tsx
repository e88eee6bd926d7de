import type { ReactNode } from 'react';

import { IconFact, type IconFactProps } from '@/components/ui';
import { createStyleHook } from '@/theme';

/** A row of a `ListGroup` on the Privacy screen. */
export function PrivacyFact(props: Omit<IconFactProps, 'style'>): ReactNode {
  return <IconFact {...props} style={useStyles().row} />;
}

const useStyles = createStyleHook(({ spacing }) => ({
  row: { paddingHorizontal: spacing.lg, paddingVertical: 14 },
}));

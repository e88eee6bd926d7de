import type { ReactNode } from 'react';

import { PressableScale, Text } from '@/components/ui';
import { createStyleHook } from '@/theme';

interface PaywallLinkProps {
  label: string;
  role?: 'button' | 'link';
  isDisabled?: boolean;
  onPress: () => void;
}

export function PaywallLink({ label, role, isDisabled, onPress }: PaywallLinkProps): ReactNode {
  const styles = useStyles();
  return (
    <PressableScale
      role={role ?? 'button'}
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={styles.link}
    >
      <Text variant="label" weight="semibold" color="primary" align="center">
        {label}
      </Text>
    </PressableScale>
  );
}

const useStyles = createStyleHook(({ sizes, spacing }) => ({
  link: { minHeight: sizes.touchTarget, justifyContent: 'center', paddingHorizontal: spacing.sm },
}));

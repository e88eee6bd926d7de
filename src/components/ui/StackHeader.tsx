import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStyleHook } from '@/theme';

import { HeaderRow } from './HeaderRow';
import { IconButton } from './IconButton';
import { Text } from './Text';

const BACK_BUTTONS = {
  back: { icon: 'chevron-back', label: 'Back' },
  close: { icon: 'close', label: 'Close' },
  collapse: { icon: 'chevron-down', label: 'Close' },
} as const;

interface StackHeaderProps {
  title?: string;
  /** The leading button's icon. Its label is "Back" for `back`, otherwise "Close". */
  backVariant?: keyof typeof BACK_BUTTONS;
  onBack: () => void;
  /** Buttons at the end of the header. */
  actions?: ReactNode;
}

/** The header of a pushed screen, for `Screen`'s `header`. */
export function StackHeader({
  title,
  backVariant = 'back',
  onBack,
  actions,
}: StackHeaderProps): ReactNode {
  const styles = useStyles();
  return (
    <HeaderRow>
      <View style={styles.side}>
        <IconButton {...BACK_BUTTONS[backVariant]} onPress={() => onBack()} />
      </View>
      {title !== undefined && (
        <Text role="heading" variant="headline" numberOfLines={1} style={styles.title}>
          {title}
        </Text>
      )}
      <View style={[styles.side, styles.actions, title === undefined && styles.wideActions]}>
        {actions}
      </View>
    </HeaderRow>
  );
}

const useStyles = createStyleHook(({ sizes, spacing }) => ({
  side: { flexGrow: 1, flexBasis: 0, flexDirection: 'row', minWidth: sizes.touchTarget },
  actions: { alignItems: 'center', justifyContent: 'flex-end', gap: spacing.sm },
  wideActions: { flexBasis: 'auto' },
  title: { flexShrink: 1 },
}));

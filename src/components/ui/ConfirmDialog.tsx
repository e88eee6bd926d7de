import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyleHook, useMotion } from '@/theme';

import { Backdrop } from './Backdrop';
import { Button } from './Button';
import { useOverlay } from './overlayStack';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

export interface ConfirmOptions {
  title: string;
  message?: string;
  /** Names the action, such as "Delete". */
  confirmLabel: string;
  /** Defaults to "Cancel". */
  cancelLabel?: string;
  isDestructive?: boolean;
}

interface ConfirmDialogProps extends ConfirmOptions {
  onAnswer: (isConfirmed: boolean) => void;
}

/** The dialog that `useConfirm` shows. */
export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive = false,
  onAnswer,
}: ConfirmDialogProps): ReactNode {
  const styles = useStyles();
  const motion = useMotion();
  const insets = useSafeAreaInsets();
  const cancel = (): void => onAnswer(false);
  useOverlay(true, cancel);
  useAnnouncement(title);

  return (
    <Animated.View
      entering={motion.fadeIn}
      exiting={motion.fadeOut}
      style={[
        StyleSheet.absoluteFill,
        styles.overlay,
        { paddingTop: insets.top, paddingBottom: insets.bottom },
      ]}
    >
      <Backdrop onPress={cancel} />
      <View
        testID="confirm-dialog"
        // A flattened view has no native children, so their escape gesture would not reach it.
        collapsable={false}
        role="alertdialog"
        aria-label={title}
        onAccessibilityEscape={cancel}
        style={styles.dialog}
      >
        <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.texts}>
          <Text role="heading" variant="prompt" weight="bold" align="center">
            {title}
          </Text>
          {message !== undefined && (
            <Text color="textSecondary" align="center">
              {message}
            </Text>
          )}
        </ScrollView>
        <Button
          label={confirmLabel}
          variant={isDestructive ? 'danger' : 'primary'}
          size="medium"
          onPress={() => onAnswer(true)}
        />
        <Button label={cancelLabel} variant="secondary" size="medium" onPress={cancel} />
      </View>
    </Animated.View>
  );
}

const useStyles = createStyleHook(({ colors, radius, shadows, spacing }) => ({
  overlay: { alignItems: 'center', justifyContent: 'center', paddingHorizontal: spacing.xl },
  dialog: {
    width: '100%',
    maxWidth: 340,
    maxHeight: '92%',
    gap: spacing.sm,
    padding: spacing.lg,
    borderRadius: radius.sheet,
    backgroundColor: colors.cardElevated,
    boxShadow: shadows.floating,
  },
  texts: { gap: spacing.sm, padding: spacing.sm, paddingBottom: spacing.md },
}));

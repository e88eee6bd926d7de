import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyleHook } from '@/theme';

import { IconButton } from './IconButton';
import { useTopOverlayId } from './overlayStack';
import { Text } from './Text';
import { SheetFocusContext } from './TextInput';
import { useFocusedInputScroll } from './useFocusedInputScroll';

export interface SheetContentProps {
  /** The heading, and the accessibility label of the sheet. */
  title: string;
  subtitle?: string;
  /** A graphic before the title. */
  leading?: ReactNode;
  /** Hides the title line and its close button. */
  isHeaderHidden?: boolean;
  /** Main actions, fixed under the scrolling content and above the keyboard. */
  footer?: ReactNode;
  testID?: string;
  children: ReactNode;
}

interface Props extends SheetContentProps {
  overlayId: string;
  /** Absent while the sheet cannot be dismissed. */
  onClose?: () => void;
}

/** The header, scrolling body and footer of a `Sheet`. */
export function SheetContent({
  title,
  subtitle,
  leading,
  isHeaderHidden = false,
  footer,
  testID,
  overlayId,
  onClose,
  children,
}: Props): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isTopOverlay = useTopOverlayId() === overlayId;
  const [footerHeight, setFooterHeight] = useState(0);
  const { scrollRef, bodyRef, scrollProps, setFocusedInput } = useFocusedInputScroll(
    footer ? footerHeight : 0,
  );

  // The sheet takes its height from the scroll content alone, so that content reserves the footer's
  // height and the footer is pulled up over it.
  return (
    <SheetFocusContext value={setFocusedInput}>
      <View
        testID={testID}
        // Keeps the native children in this view, for the escape gesture and across `aria-hidden`.
        collapsable={false}
        role="dialog"
        aria-label={title}
        aria-hidden={!isTopOverlay}
        onAccessibilityEscape={onClose}
        style={styles.fill}
      >
        <BottomSheetScrollView ref={scrollRef} keyboardShouldPersistTaps="handled" {...scrollProps}>
          <View
            ref={bodyRef}
            style={[styles.body, { marginBottom: footer ? footerHeight : insets.bottom }]}
          >
            {!isHeaderHidden && (
              <View style={styles.header}>
                {leading}
                <View style={styles.fill}>
                  <Text role="heading" variant="headline" numberOfLines={2}>
                    {title}
                  </Text>
                  {subtitle !== undefined && (
                    <Text variant="label" color="textSecondary">
                      {subtitle}
                    </Text>
                  )}
                </View>
                {onClose && <IconButton icon="close" label="Close" onPress={() => onClose()} />}
              </View>
            )}
            {children}
          </View>
        </BottomSheetScrollView>
        {!!footer && (
          <View
            onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
            style={[styles.footer, { marginTop: -footerHeight, paddingBottom: insets.bottom }]}
          >
            <View style={styles.footerContent}>{footer}</View>
          </View>
        )}
      </View>
    </SheetFocusContext>
  );
}

const useStyles = createStyleHook(({ colors, sizes, spacing }) => ({
  fill: { flex: 1 },
  body: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.touchTarget,
  },
  footer: { backgroundColor: colors.sheet },
  footerContent: {
    gap: spacing.sm,
    paddingTop: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.md,
  },
}));

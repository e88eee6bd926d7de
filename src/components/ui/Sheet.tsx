import { BottomSheetModal, type BottomSheetBackdropProps } from '@gorhom/bottom-sheet';
import { useCallback, useLayoutEffect, useRef, useState, type ReactNode } from 'react';
import { Keyboard, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SIZES, SPACING } from '@/constants/theme';
import { SLIDE } from '@/theme';

import { useOverlay } from './overlayStack';
import { SheetBackdrop, SheetBackground, SheetContainer, SheetHandle } from './SheetChrome';
import { SheetContent, type SheetContentProps } from './SheetContent';

export interface SheetProps extends SheetContentProps {
  isOpen: boolean;
  /** The user asks to close: a drag, the backdrop, the close button or Android's back button. */
  onClose: () => void;
  /** A drag springs back and only calls `onClose`, which can confirm before it clears `isOpen`. */
  isGuarded?: boolean;
  /** Pass false to ignore every request to close, such as during a save. */
  isDismissible?: boolean;
}

/**
 * A bottom sheet that is as tall as its content and scrolls beyond that. Sheets stack. The content
 * mounts anew on each opening and renders outside its screen, so it cannot use that screen's contexts.
 */
export function Sheet(props: SheetProps): ReactNode {
  const [history, setHistory] = useState({ wasOpen: false, openCount: 0 });
  if (history.wasOpen !== props.isOpen) {
    setHistory({ wasOpen: props.isOpen, openCount: history.openCount + Number(props.isOpen) });
  }

  // Each opening gets its own modal, because a modal cannot be presented while it is closing.
  return history.openCount > 0 && <SheetModal key={history.openCount} {...props} />;
}

function SheetModal({
  isOpen,
  onClose,
  isGuarded = false,
  isDismissible = true,
  ...contentProps
}: SheetProps): ReactNode {
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const modalRef = useRef<BottomSheetModal>(null);
  const [hasSettled, setHasSettled] = useState(false);

  // The modal keeps its callbacks through the closing animation, so they read props from a ref.
  const latestRef = useRef({ isOpen, isGuarded, isDismissible, onClose });
  useLayoutEffect(() => {
    latestRef.current = { isOpen, isGuarded, isDismissible, onClose };
    return () => {
      latestRef.current.isOpen = false;
    };
  });

  const requestClose = useCallback(() => {
    const latest = latestRef.current;
    if (latest.isOpen && latest.isDismissible) latest.onClose();
  }, []);
  const overlayId = useOverlay(isOpen, requestClose);

  useLayoutEffect(() => {
    const modal = modalRef.current;
    if (!isOpen || !modal) return;
    Keyboard.dismiss();
    modal.present();
    return () => modal.dismiss();
  }, [isOpen]);

  function handleAnimate(_fromIndex: number, toIndex: number): void {
    if (toIndex !== -1 || !latestRef.current.isOpen) return;
    if (latestRef.current.isGuarded) modalRef.current?.expand();
    requestClose();
  }

  /** Covers a drag to the very bottom, which closes the modal with no animation. */
  function handleDismiss(): void {
    if (!latestRef.current.isOpen) return;
    if (latestRef.current.isGuarded) modalRef.current?.present();
    requestClose();
  }

  const renderBackdrop = useCallback(
    (props: BottomSheetBackdropProps) => <SheetBackdrop {...props} onPress={requestClose} />,
    [requestClose],
  );

  // Before it settles, a modal may have no layout to animate from, so it is removed at once.
  if (!isOpen && !hasSettled) return null;

  return (
    <BottomSheetModal
      ref={modalRef}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      stackBehavior="push"
      topInset={insets.top + SPACING.sm}
      animationConfigs={SLIDE}
      enablePanDownToClose={isDismissible}
      keyboardBlurBehavior="restore"
      // An edge-to-edge window does not resize for the keyboard, so the sheet must move itself.
      android_keyboardInputMode="adjustPan"
      containerComponent={SheetContainer}
      backdropComponent={renderBackdrop}
      backgroundComponent={SheetBackground}
      handleComponent={SheetHandle}
      style={{ marginHorizontal: Math.max(0, (width - SIZES.maxContentWidth) / 2) }}
      onAnimate={handleAnimate}
      onChange={() => setHasSettled(true)}
      onDismiss={handleDismiss}
    >
      <SheetContent
        {...contentProps}
        overlayId={overlayId}
        onClose={isDismissible ? requestClose : undefined}
      />
    </BottomSheetModal>
  );
}

import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { AccessibilityInfo, useWindowDimensions, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSpring,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';

import { SPACING } from '@/constants/theme';
import { createStyleHook, PROJECTION_SECONDS, SLIDE, SPRING, useMotion } from '@/theme';

import { Button } from './Button';
import { Icon } from './Icon';
import { useTopOverlayId } from './overlayStack';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

export const TOAST_TIMEOUT_MS = { brief: 4000, extended: 7000, screenReaderExtension: 20_000 };

const DISMISS_DISTANCE = { x: 80, y: 32 };

const TONE_ICONS = {
  success: { name: 'checkmark-circle', color: 'success' },
  info: { name: 'information-circle', color: 'primary' },
  error: { name: 'alert-circle', color: 'danger' },
} as const;

export interface ToastData<Id = string | number> {
  id: Id;
  message: string;
  tone: keyof typeof TONE_ICONS;
  actions: readonly { label: string; onPress: () => void }[];
}

interface ToastProps<Id> {
  toast: ToastData<Id> | null;
  /** Distance from the bottom of the parent view. */
  bottomOffset: number;
  /** Called on timeout, on a swipe and after an action. Ignore an `id` that is no longer shown. */
  onDismiss: (id: Id) => void;
}

/** A message that floats over its parent view and above the keyboard. A new `id` restarts it. */
export function Toast<Id extends string | number>({
  toast,
  bottomOffset,
  onDismiss,
}: ToastProps<Id>): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  // An open sheet has its fields and buttons at the bottom, so the toast moves to the top.
  const isAtTop = useTopOverlayId() !== undefined;
  return (
    <KeyboardStickyView
      enabled={!isAtTop}
      offset={{ opened: bottomOffset - SPACING.md }}
      style={[styles.host, isAtTop ? { top: insets.top + SPACING.sm } : { bottom: bottomOffset }]}
    >
      {toast && (
        <ToastCard
          key={toast.id}
          toast={toast}
          isAtTop={isAtTop}
          onDismiss={() => onDismiss(toast.id)}
        />
      )}
    </KeyboardStickyView>
  );
}

/** Calls `onTimeout` after `timeoutMs`, or later for a screen reader user. Null suspends it. */
function useToastTimeout(timeoutMs: number | null, onTimeout: () => void): void {
  const handleTimeout = useEffectEvent(onTimeout);

  useEffect(() => {
    if (timeoutMs === null) return;
    let isActive = true;
    let timer = setTimeout(async () => {
      const isScreenReaderEnabled = await AccessibilityInfo.isScreenReaderEnabled();
      if (!isActive) return;
      if (!isScreenReaderEnabled) return handleTimeout();
      timer = setTimeout(() => handleTimeout(), TOAST_TIMEOUT_MS.screenReaderExtension);
    }, timeoutMs);
    return () => {
      isActive = false;
      clearTimeout(timer);
    };
  }, [timeoutMs]);
}

interface ToastCardProps {
  toast: ToastData;
  isAtTop: boolean;
  onDismiss: () => void;
}

function ToastCard({ toast, isAtTop, onDismiss }: ToastCardProps): ReactNode {
  const { message, tone, actions } = toast;
  const styles = useStyles();
  const motion = useMotion();
  const { width } = useWindowDimensions();
  const [isDragging, setIsDragging] = useState(false);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);

  const isBrief = actions.length === 0 && tone !== 'error';
  const timeoutMs = isBrief ? TOAST_TIMEOUT_MS.brief : TOAST_TIMEOUT_MS.extended;
  useToastTimeout(isDragging ? null : timeoutMs, onDismiss);
  useAnnouncement(message);

  // At the top it can cover a tall sheet's header, so a toast from before the sheet ends at once.
  const [hasStartedAtTop] = useState(isAtTop);
  const isOutdated = isAtTop && !hasStartedAtTop && tone !== 'error';
  const dismissOutdated = useEffectEvent(onDismiss);
  useEffect(() => {
    if (isOutdated) dismissOutdated();
  }, [isOutdated]);

  const swipe = usePanGesture({
    testID: 'toast-swipe',
    onActivate: () => {
      'worklet';
      scheduleOnRN(setIsDragging, true);
    },
    onUpdate: (event) => {
      'worklet';
      offsetX.set(event.translationX);
      offsetY.set(Math.max(0, event.translationY));
    },
    onDeactivate: (event) => {
      'worklet';
      const projectedX = event.translationX + event.velocityX * PROJECTION_SECONDS;
      const projectedY = event.translationY + event.velocityY * PROJECTION_SECONDS;
      const isSideways = Math.abs(projectedX) > DISMISS_DISTANCE.x;
      if (!event.canceled && (isSideways || projectedY > DISMISS_DISTANCE.y)) {
        if (isSideways) offsetX.set(withTiming(Math.sign(projectedX) * width, SLIDE));
        scheduleOnRN(onDismiss);
        return;
      }
      offsetX.set(withSpring(0, SPRING));
      offsetY.set(withSpring(0, SPRING));
      scheduleOnRN(setIsDragging, false);
    },
  });

  const dragStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: offsetX.get() }, { translateY: offsetY.get() }],
  }));

  return (
    <Animated.View entering={motion.slideIn} exiting={motion.fadeOut} style={styles.frame}>
      <GestureDetector gesture={swipe}>
        <Animated.View
          testID="toast"
          onAccessibilityEscape={onDismiss}
          style={[styles.card, dragStyle]}
        >
          <View style={styles.messageLine}>
            <Icon {...TONE_ICONS[tone]} />
            <Text role="alert" variant="cardTitle" numberOfLines={5} style={styles.message}>
              {message}
            </Text>
          </View>
          <View style={styles.actions}>
            {actions.map(({ label, onPress }) => (
              <Button
                key={label}
                label={label}
                variant="plain"
                size="small"
                onPress={() => {
                  onPress();
                  onDismiss();
                }}
              />
            ))}
          </View>
        </Animated.View>
      </GestureDetector>
    </Animated.View>
  );
}

const useStyles = createStyleHook(({ colors, radius, shadows, spacing }) => ({
  host: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  frame: { width: '100%', maxWidth: 480 },
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    paddingLeft: spacing.lg,
    paddingRight: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radius.panel,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.cardElevated,
    boxShadow: shadows.floating,
  },
  messageLine: {
    flexGrow: 1,
    flexBasis: 150,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingVertical: spacing.md,
    paddingRight: spacing.sm,
  },
  message: { flex: 1 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', flexShrink: 1, marginLeft: 'auto' },
}));

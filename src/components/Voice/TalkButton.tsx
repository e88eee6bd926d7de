import { type ReactNode, useRef, useState } from 'react';
import { type GestureResponderEvent, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { Button, Icon, playSelectionHaptic, Text } from '@/components/ui';
import { applyOpacity, createStyleHook, SLIDE, useTheme } from '@/theme';

const BUTTON_SIZE = 84;
const MAX_HALO_SCALE = 1.45;
const CANCEL_DISTANCE = 80;

/** Where the finger is during a hold. Null when there is no hold. */
type HoldZone = 'send' | 'cancel' | null;

interface TalkButtonProps {
  isRecording: boolean;
  isDisabled: boolean;
  /** The current microphone level, from 0 to 1. */
  level: number;
  /** The hint while the microphone is off. */
  idleHint: string;
  onStart: () => void;
  onFinish: () => void;
  onCancel: () => void;
}

/** Hold to record, release to send, slide away to cancel. Screen readers tap to start and stop. */
export function TalkButton({
  isRecording,
  isDisabled,
  level,
  idleHint,
  onStart,
  onFinish,
  onCancel,
}: TalkButtonProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const [holdZone, setHoldZone] = useState<HoldZone>(null);
  const originRef = useRef({ pageX: 0, pageY: 0 });
  const isCancelling = isRecording && holdZone === 'cancel';
  const color = isCancelling ? colors.danger : colors.primary;

  const haloScale = isRecording ? 1.18 + level * (MAX_HALO_SCALE - 1.18) : 1;
  const haloStyle = useAnimatedStyle(() => ({
    transform: [{ scale: withTiming(haloScale, SLIDE) }],
  }));

  function getHoldZone({ nativeEvent: { pageX, pageY } }: GestureResponderEvent): HoldZone {
    const distance = Math.hypot(pageX - originRef.current.pageX, pageY - originRef.current.pageY);
    return distance > CANCEL_DISTANCE ? 'cancel' : 'send';
  }

  function handleGrant({ nativeEvent: { pageX, pageY } }: GestureResponderEvent): void {
    originRef.current = { pageX, pageY };
    setHoldZone('send');
    onStart();
  }

  function handleMove(event: GestureResponderEvent): void {
    const zone = getHoldZone(event);
    if (zone !== holdZone) playSelectionHaptic();
    setHoldZone(zone);
  }

  function endHold(zone: HoldZone): void {
    setHoldZone(null);
    if (zone === 'send') onFinish();
    else onCancel();
  }

  function handleActivate(): void {
    if (isRecording) onFinish();
    else if (!isDisabled) onStart();
  }

  const recordingHint = isCancelling
    ? 'Release to cancel'
    : 'Release to send · slide away to cancel';

  return (
    <View style={styles.container}>
      <View
        accessible
        role="button"
        aria-label={isRecording ? 'Stop and send' : 'Talk'}
        aria-disabled={isDisabled && !isRecording}
        accessibilityActions={[{ name: 'activate' }]}
        onAccessibilityAction={handleActivate}
        // iOS ignores `activate` on a double tap, and would send an instant press and release.
        onAccessibilityTap={handleActivate}
        onStartShouldSetResponder={() => !isDisabled || isRecording}
        onResponderGrant={handleGrant}
        onResponderMove={handleMove}
        onResponderRelease={(event) => endHold(getHoldZone(event))}
        onResponderTerminationRequest={() => false}
        onResponderTerminate={() => endHold('cancel')}
        style={[styles.target, isDisabled && !isRecording && styles.disabled]}
      >
        <Animated.View
          style={[styles.halo, { backgroundColor: applyOpacity(color, 0.2) }, haloStyle]}
        />
        <View style={[styles.circle, { backgroundColor: color }]}>
          <Icon name={isCancelling ? 'close' : 'mic'} size={36} color="onPrimary" />
        </View>
      </View>
      {isRecording && holdZone === null ? (
        <Button label="Cancel recording" variant="plain" size="small" onPress={onCancel} />
      ) : (
        <Text variant="label" color={isCancelling ? 'danger' : 'textSecondary'} align="center">
          {isRecording ? recordingHint : idleHint}
        </Text>
      )}
    </View>
  );
}

const useStyles = createStyleHook(({ radius, spacing }) => {
  const circle = { width: BUTTON_SIZE, height: BUTTON_SIZE, borderRadius: radius.pill };
  const centered = { alignItems: 'center', justifyContent: 'center' } as const;
  return {
    container: { alignItems: 'center', gap: spacing.xs },
    target: { ...centered, width: BUTTON_SIZE * MAX_HALO_SCALE, aspectRatio: 1 },
    disabled: { opacity: 0.4 },
    halo: { ...circle, position: 'absolute' },
    circle: { ...circle, ...centered },
  };
});

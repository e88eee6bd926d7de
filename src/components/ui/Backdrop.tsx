import { BlurTargetView, BlurView } from 'expo-blur';
import { createContext, createRef, use, type ReactNode } from 'react';
import { Pressable, StyleSheet, View, type ViewInstance } from 'react-native';

import { useTheme } from '@/theme';

import { useTopOverlayId } from './overlayStack';

const BLUR_INTENSITY = 24;

const blurTargetRef = createRef<ViewInstance>();
const IsInsideTargetContext = createContext(false);

/**
 * Wraps the navigator once, inside `BottomSheetModalProvider`. Android blurs this view behind sheets
 * and dialogs, and screen readers skip it while one is open.
 */
export function BackdropTarget({ children }: { children: ReactNode }): ReactNode {
  const isCovered = useTopOverlayId() !== undefined;
  return (
    <IsInsideTargetContext value>
      {/* Without `collapsable`, each change of `aria-hidden` would re-parent the native navigator. */}
      <View collapsable={false} aria-hidden={isCovered} style={styles.fill}>
        <BlurTargetView ref={blurTargetRef} style={styles.fill}>
          {children}
        </BlurTargetView>
      </View>
    </IsInsideTargetContext>
  );
}

/** Dims and blurs its parent's area. Screen readers skip it, so offer a close button as well. */
export function Backdrop({ onPress }: { onPress: () => void }): ReactNode {
  const { colors, scheme } = useTheme();
  // Android cannot blur a target from inside it; there the scrim alone remains.
  const isInsideTarget = use(IsInsideTargetContext);

  return (
    <>
      <BlurView
        intensity={BLUR_INTENSITY}
        tint={scheme}
        blurTarget={isInsideTarget ? undefined : blurTargetRef}
        blurMethod={isInsideTarget ? 'none' : 'dimezisBlurViewSdk31Plus'}
        style={StyleSheet.absoluteFill}
      />
      <Pressable
        testID="backdrop"
        accessible={false}
        importantForAccessibility="no"
        tabIndex={-1}
        onPress={() => onPress()}
        style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim }]}
      />
    </>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });

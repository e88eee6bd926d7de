import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use, useState, type ReactNode, type Ref } from 'react';
import { View, type ScrollViewProps, type StyleProp, type ViewStyle } from 'react-native';
import {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  KeyboardStickyView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '@/constants/theme';
import { createStyleHook } from '@/theme';

/** The type of `scrollRef`'s value: `useRef<ScreenScrollView>(null)`. */
export type ScreenScrollView = KeyboardAwareScrollViewRef;

interface ScreenProps {
  /** A `LargeHeader` or `StackHeader`. It stays fixed above the content. */
  header?: ReactNode;
  /** Main actions, fixed at the bottom and lifted above the keyboard. */
  footer?: ReactNode;
  /** Pads and scrolls the content, and keeps the focused input visible. Leave off around a list. */
  isScrollable?: boolean;
  /** Removes the maximum width that centres content on a tablet. */
  isFullWidth?: boolean;
  /** Pass false when a screen that does not scroll has no input of its own. */
  isKeyboardAvoiding?: boolean;
  /** Drawn behind everything, under the status bar too. */
  background?: ReactNode;
  /** For `useScrollToTop`. */
  scrollRef?: Ref<ScreenScrollView>;
  scrollProps?: ScrollViewProps;
  contentStyle?: StyleProp<ViewStyle>;
  testID?: string;
  children?: ReactNode;
}

/** The root of every screen: background, safe areas, keyboard and tablet width. */
export function Screen({
  header,
  footer,
  isScrollable = false,
  isFullWidth = false,
  isKeyboardAvoiding = true,
  background,
  scrollRef,
  scrollProps,
  contentStyle,
  testID,
  children,
}: ScreenProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const tabBarHeight = use(BottomTabBarHeightContext);
  const [footerHeight, setFooterHeight] = useState(0);

  // A tab bar already covers the bottom safe area.
  const bottomInset = tabBarHeight === undefined ? insets.bottom : 0;
  const widthStyle = !isFullWidth && styles.limitedWidth;
  const bodyStyle = [styles.body, widthStyle, isScrollable && styles.padded, contentStyle];
  const bodyInsetStyle = { paddingBottom: footer ? 0 : bottomInset };

  const footerView = !!footer && (
    <View style={[styles.footer, { paddingBottom: bottomInset }]}>
      <View
        onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
        style={[styles.footerContent, widthStyle]}
      >
        {footer}
      </View>
    </View>
  );

  return (
    <View testID={testID} style={styles.screen}>
      {background}
      <View
        style={[
          styles.fill,
          { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right },
        ]}
      >
        <View style={widthStyle}>{header}</View>
        {isScrollable ? (
          <>
            <KeyboardAwareScrollView
              ref={scrollRef}
              bottomOffset={(footer ? footerHeight : 0) + SPACING.xxl}
              keyboardShouldPersistTaps="handled"
              {...scrollProps}
              contentContainerStyle={[styles.body, bodyInsetStyle]}
            >
              <View style={bodyStyle}>{children}</View>
            </KeyboardAwareScrollView>
            <KeyboardStickyView offset={{ opened: tabBarHeight ?? bottomInset }}>
              {footerView}
            </KeyboardStickyView>
          </>
        ) : (
          <KeyboardAvoidingView
            behavior="padding"
            enabled={isKeyboardAvoiding}
            keyboardVerticalOffset={-bottomInset}
            style={styles.fill}
          >
            <View style={[styles.fill, bodyInsetStyle]}>
              <View style={[styles.fill, bodyStyle]}>{children}</View>
            </View>
            {footerView}
          </KeyboardAvoidingView>
        )}
      </View>
    </View>
  );
}

const useStyles = createStyleHook(({ colors, sizes, spacing }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  fill: { flex: 1 },
  body: { flexGrow: 1 },
  limitedWidth: { width: '100%', maxWidth: sizes.maxContentWidth, alignSelf: 'center' },
  padded: {
    gap: spacing.lg,
    paddingTop: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.xl,
  },
  footer: { borderTopWidth: 1, borderTopColor: colors.border, backgroundColor: colors.background },
  footerContent: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
}));

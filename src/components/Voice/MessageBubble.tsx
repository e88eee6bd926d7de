import { type ReactNode, useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';

import { Text } from '@/components/ui';
import type { MessageEntry } from '@/domain/voiceConversation';
import { createStyleHook } from '@/theme';

export function MessageBubble({
  speaker,
  text,
}: Pick<MessageEntry, 'speaker' | 'text'>): ReactNode {
  const styles = useStyles();
  const isUser = speaker === 'user';
  useEffect(() => {
    if (!isUser) AccessibilityInfo.announceForAccessibility(text);
  }, [isUser, text]);

  return (
    <View style={[styles.bubble, styles[speaker]]}>
      <Text
        aria-label={`${isUser ? 'You' : 'Assistant'}: ${text}`}
        color={isUser ? 'onPrimary' : 'text'}
      >
        {text}
      </Text>
    </View>
  );
}

const useStyles = createStyleHook(({ colors, radius, spacing }) => ({
  bubble: {
    maxWidth: '85%',
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: radius.panel,
  },
  user: {
    alignSelf: 'flex-end',
    marginTop: spacing.sm,
    borderBottomEndRadius: spacing.xs,
    backgroundColor: colors.primary,
  },
  assistant: {
    alignSelf: 'flex-start',
    borderWidth: 1,
    borderColor: colors.border,
    borderBottomStartRadius: spacing.xs,
    backgroundColor: colors.card,
  },
}));

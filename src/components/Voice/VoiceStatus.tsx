import type { ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { Banner, Button, Text, useAnnouncement } from '@/components/ui';
import type { RecorderNotice } from '@/domain/voiceConversation';
import { createStyleHook, useTheme } from '@/theme';

const NOTICE_MESSAGES: Record<RecorderNotice, string> = {
  tooShort: 'Keep holding the button while you speak.',
  empty: 'Nothing was recorded. Hold the button and try again.',
  limitReached: 'Recording stopped at the one-minute limit.',
  interrupted: 'The recording was interrupted, so nothing was sent.',
  unavailable: 'The microphone isn’t available. Another app may be using it.',
};

export function RecorderNoticeBanner({ notice }: { notice: RecorderNotice }): ReactNode {
  const message = NOTICE_MESSAGES[notice];
  const isHint = notice === 'tooShort' || notice === 'limitReached';
  useAnnouncement(message);
  return <Banner tone={isHint ? 'neutral' : 'warning'} message={message} />;
}

export function PendingReply({ onCancel }: { onCancel: () => void }): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View style={styles.row}>
      <ActivityIndicator aria-hidden color={colors.primary} />
      <Text color="textSecondary" style={styles.label}>
        Working on it…
      </Text>
      <Button label="Cancel" variant="plain" size="small" onPress={onCancel} />
    </View>
  );
}

const useStyles = createStyleHook(({ spacing }) => ({
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: spacing.sm },
  label: { flexShrink: 1 },
}));

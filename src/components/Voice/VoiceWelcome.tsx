import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui';
import { createStyleHook } from '@/theme';

const EXAMPLES = ['Pay the rent on Friday', 'Mark the invoice done', 'How is my workload?'];

export function VoiceWelcome(): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.welcome}>
      <View style={styles.heading}>
        <Text role="heading" variant="title" align="center">
          What’s on your mind?
        </Text>
        <Text color="textSecondary" align="center">
          Nothing changes until you confirm it.
        </Text>
      </View>
      <View accessible style={styles.examples}>
        <Text variant="label" color="textSecondary" align="center">
          Try saying
        </Text>
        {EXAMPLES.map((example) => (
          <Text key={example} variant="prompt" align="center">
            “{example}”
          </Text>
        ))}
      </View>
      <Text variant="caption" color="textSecondary" align="center" style={styles.disclosure}>
        Your recording is sent to be transcribed, then deleted. Asking about your workload also
        sends a summary of your open tasks.
      </Text>
    </View>
  );
}

const useStyles = createStyleHook(({ spacing }) => ({
  welcome: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.xl },
  heading: { gap: spacing.xs },
  examples: { gap: spacing.sm },
  disclosure: { maxWidth: 300 },
}));

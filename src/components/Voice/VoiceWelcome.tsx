import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ListGroup, ListRow, Text } from '@/components/ui';
import { createStyleHook } from '@/theme';

export function VoiceWelcome(): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.welcome}>
      <View style={styles.texts}>
        <Text role="heading" variant="title" align="center">
          What’s on your mind?
        </Text>
        <Text color="textSecondary" align="center">
          Nothing changes until you confirm it.
        </Text>
      </View>
      <ListGroup>
        <ListRow icon="add-circle-outline" iconColor="primary" title="“Pay the rent on Friday”" />
        <ListRow
          icon="checkmark-circle-outline"
          iconColor="primary"
          title="“Mark the invoice done”"
        />
        <ListRow icon="pulse" iconColor="primary" title="“How is my workload?”" />
      </ListGroup>
      <Text variant="caption" color="textSecondary" align="center">
        Your recording is sent to be transcribed, then deleted. Asking about your workload also
        sends a summary of your open tasks.
      </Text>
    </View>
  );
}

const useStyles = createStyleHook(({ spacing }) => ({
  welcome: { flexGrow: 1, justifyContent: 'center', gap: spacing.lg },
  texts: { gap: spacing.xs },
}));

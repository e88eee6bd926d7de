import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, IconButton, Text, useAnnouncement } from '@/components/ui';
import { createStyleHook } from '@/theme';

interface QuickAddHeadingProps {
  /** Confirms the last added task, in the position of the syntax hint. */
  confirmation: string | undefined;
  onClose: () => void;
}

export function QuickAddHeading({ confirmation, onClose }: QuickAddHeadingProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      {confirmation === undefined ? (
        <Text variant="label" color="textSecondary" style={styles.text}>
          Try “fri 3pm #work !high”
        </Text>
      ) : (
        <Confirmation message={confirmation} />
      )}
      <IconButton
        icon="close"
        label="Close"
        variant="plain"
        color="textSecondary"
        onPress={() => onClose()}
      />
    </View>
  );
}

function Confirmation({ message }: { message: string }): ReactNode {
  const styles = useStyles();
  useAnnouncement(message);
  return (
    <>
      <Icon name="checkmark-circle" size={16} color="success" />
      <Text variant="label" weight="semibold" color="success" numberOfLines={1} style={styles.text}>
        {message}
      </Text>
    </>
  );
}

const useStyles = createStyleHook(({ spacing }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: 6, marginRight: -spacing.sm },
  text: { flex: 1 },
}));

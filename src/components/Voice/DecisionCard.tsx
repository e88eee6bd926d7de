import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Badge, Button, Card, PressableScale, Text } from '@/components/ui';
import type { Resolution } from '@/domain/voiceConversation';
import { createStyleHook } from '@/theme';

interface DecisionCardProps {
  title: string;
  resolution: Resolution;
  confirmLabel: string;
  confirmedLabel: string;
  /** What confirming does. */
  children: ReactNode;
  onConfirm: () => void;
  onDismiss: () => void;
  /** Opens the task from a confirmed card. */
  onOpen: () => void;
}

/** A proposal that the user confirms or dismisses. */
export function DecisionCard({
  title,
  resolution,
  confirmLabel,
  confirmedLabel,
  children,
  onConfirm,
  onDismiss,
  onOpen,
}: DecisionCardProps): ReactNode {
  const styles = useStyles();
  const isDismissed = resolution === 'dismissed';

  const card = (
    <Card style={styles.card}>
      <View style={styles.titleLine}>
        <Text
          variant="cardTitle"
          color={isDismissed ? 'textSecondary' : 'text'}
          style={styles.title}
        >
          {title}
        </Text>
        {resolution === 'confirmed' && (
          <Badge tone="success" icon="checkmark" label={confirmedLabel} />
        )}
        {isDismissed && <Badge label="Dismissed" />}
      </View>
      {!isDismissed && children}
      {resolution === 'open' && (
        <View style={styles.actions}>
          <Button
            label="Dismiss"
            aria-label={`Dismiss: ${title}`}
            variant="secondary"
            size="medium"
            onPress={onDismiss}
            style={styles.action}
          />
          <Button
            label={confirmLabel}
            aria-label={`${confirmLabel}: ${title}`}
            size="medium"
            onPress={onConfirm}
            style={styles.action}
          />
        </View>
      )}
    </Card>
  );

  if (resolution !== 'confirmed') return card;
  return (
    <PressableScale aria-label={`${confirmedLabel}: ${title}`} onPress={onOpen}>
      {card}
    </PressableScale>
  );
}

const useStyles = createStyleHook(({ spacing }) => ({
  card: { gap: spacing.sm, padding: spacing.md },
  titleLine: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.sm },
  title: { flex: 1 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, paddingTop: spacing.xs },
  action: { flexGrow: 1, minWidth: '40%' },
}));

import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, IconButton, Text } from '@/components/ui';
import { describeLink } from '@/domain/links';
import { formatCount } from '@/domain/text';
import { createStyleHook } from '@/theme';

interface LinkCardProps {
  url: string;
  otherLinkCount: number;
  /** Adds a button that reveals the notes. */
  onEditNotes?: () => void;
}

/** Shows where a shared link leads, from its address alone: nothing is fetched. */
export function LinkCard({ url, otherLinkCount, onEditNotes }: LinkCardProps): ReactNode {
  const styles = useStyles();
  const { host, path } = describeLink(url);
  const summary =
    otherLinkCount > 0 ? `and ${formatCount(otherLinkCount, 'more link')}` : 'saved in notes';

  return (
    <View style={styles.card}>
      <View style={styles.icon}>
        <Icon name="link" size={18} color="primary" />
      </View>
      <View accessible aria-label={`Link to ${host}${path}, ${summary}`} style={styles.texts}>
        <Text variant="label" weight="semibold" numberOfLines={1} ellipsizeMode="head">
          {host}
        </Text>
        <View style={styles.details}>
          <Text variant="caption" color="textSecondary" numberOfLines={1} style={styles.path}>
            {path}
          </Text>
          <Text variant="caption" color="textSecondary" numberOfLines={1} style={styles.summary}>
            {path === '' ? summary : `\u00a0· ${summary}`}
          </Text>
        </View>
      </View>
      {onEditNotes && (
        <IconButton
          icon="create-outline"
          label="Edit notes"
          variant="plain"
          color="textSecondary"
          onPress={() => onEditNotes()}
          style={styles.editButton}
        />
      )}
    </View>
  );
}

const useStyles = createStyleHook(({ colors, radius, spacing }) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    padding: spacing.sm,
    borderRadius: radius.card,
    backgroundColor: colors.control,
  },
  icon: { padding: 9, borderRadius: spacing.sm, backgroundColor: colors.primaryTint },
  texts: { flex: 1, gap: 1 },
  details: { flexDirection: 'row' },
  path: { flexShrink: 1 },
  summary: { flexShrink: 0, maxWidth: '100%' },
  editButton: { margin: -spacing.xs, marginLeft: -10 },
}));

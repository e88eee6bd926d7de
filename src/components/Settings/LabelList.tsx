import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated from 'react-native-reanimated';

import { ColorDot, Divider, ListRow, SwipeToDelete, Text } from '@/components/ui';
import type { Label } from '@/domain/labelEditing';
import { createStyleHook, useMotion } from '@/theme';

interface LabelListProps {
  labels: readonly Label[];
  footnote: string;
  getUsageText: (label: Label) => string | undefined;
  onEdit: (label: Label) => void;
  onDelete: (label: Label) => void;
}

/** A virtualized list of tags or categories, drawn as one card. */
export function LabelList({
  labels,
  footnote,
  getUsageText,
  onEdit,
  onDelete,
}: LabelListProps): ReactNode {
  const styles = useStyles();
  const motion = useMotion();

  return (
    <Animated.FlatList
      data={labels}
      keyExtractor={(label) => label.id}
      initialNumToRender={20}
      itemLayoutAnimation={motion.reflow}
      contentContainerStyle={styles.content}
      ListFooterComponent={
        <Text variant="caption" color="textSecondary" style={styles.footnote}>
          {footnote}
        </Text>
      }
      renderItem={({ item: label, index }) => (
        <View
          style={[
            styles.row,
            index === 0 && styles.firstRow,
            index === labels.length - 1 && styles.lastRow,
          ]}
        >
          {index > 0 && <Divider />}
          <SwipeToDelete label={`Delete ${label.name}`} onDelete={() => onDelete(label)}>
            <ListRow
              title={label.name}
              value={getUsageText(label)}
              icon={label.color ? undefined : 'folder-outline'}
              leading={label.color ? <ColorDot color={label.color} size={12} /> : undefined}
              onPress={() => onEdit(label)}
            />
          </SwipeToDelete>
        </View>
      )}
    />
  );
}

const useStyles = createStyleHook(({ colors, radius, spacing }) => ({
  content: { paddingTop: spacing.xs, paddingHorizontal: spacing.lg, paddingBottom: spacing.xl },
  row: {
    overflow: 'hidden',
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  firstRow: {
    borderTopWidth: 1,
    borderTopLeftRadius: radius.panel,
    borderTopRightRadius: radius.panel,
  },
  lastRow: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: radius.panel,
    borderBottomRightRadius: radius.panel,
  },
  footnote: { paddingTop: spacing.md, paddingHorizontal: spacing.lg },
}));

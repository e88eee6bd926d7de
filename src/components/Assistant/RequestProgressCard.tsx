import type { ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { Button, Card, Icon, Text, useAnnouncement } from '@/components/ui';
import { PROGRESS_STAGES, type PromptMode, type RequestProgress } from '@/domain/aiRequest';
import { formatCount } from '@/domain/text';
import { createStyleHook, useTheme } from '@/theme';

const STAGE_LABELS: Record<PromptMode, Record<RequestProgress['stage'], string>> = {
  create: {
    thinking: 'Reading your request',
    writing: 'Writing tasks',
    checking: 'Checking dates',
  },
  plan: {
    thinking: 'Thinking it through',
    writing: 'Writing the plan',
    checking: 'Checking dates and order',
  },
  analyze: {
    thinking: 'Weighing your open tasks',
    writing: 'Writing the report',
    checking: 'Checking the report',
  },
};

interface RequestProgressCardProps {
  mode: PromptMode;
  /** Null until the server reports progress, which it may never do. */
  progress: RequestProgress | null;
  onCancel: () => void;
}

/** The stages of a pending request, with the running task count and Cancel. */
export function RequestProgressCard({
  mode,
  progress,
  onCancel,
}: RequestProgressCardProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const { stage: currentStage, taskCount } = progress ?? { stage: 'thinking', taskCount: 0 };
  const currentIndex = PROGRESS_STAGES.indexOf(currentStage);
  const currentLabel = STAGE_LABELS[mode][currentStage];
  const countLabel = taskCount > 0 ? formatCount(taskCount, 'task') : undefined;
  useAnnouncement(currentLabel);

  return (
    <Card>
      <View
        accessible
        role="progressbar"
        aria-label={currentLabel}
        aria-valuetext={countLabel}
        style={styles.stages}
      >
        {PROGRESS_STAGES.map((stage, index) => (
          <View key={stage} style={styles.stage}>
            <View style={styles.marker}>
              {index < currentIndex && <Icon name="checkmark-circle" size={22} color="success" />}
              {index === currentIndex && <ActivityIndicator color={colors.primary} />}
              {index > currentIndex && <Icon name="ellipse-outline" size={22} color="track" />}
            </View>
            <Text
              variant={index === currentIndex ? 'cardTitle' : 'body'}
              color={index === currentIndex ? 'text' : 'textSecondary'}
              style={styles.label}
            >
              {STAGE_LABELS[mode][stage]}
            </Text>
            {stage === 'writing' && countLabel && (
              <Text variant="label" weight="semibold" color="primary" isTabular>
                {countLabel}
              </Text>
            )}
          </View>
        ))}
      </View>
      <Button label="Cancel" variant="secondary" size="medium" onPress={onCancel} />
    </Card>
  );
}

const useStyles = createStyleHook(({ spacing }) => ({
  stages: { gap: spacing.md, paddingBottom: spacing.xs },
  stage: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  marker: { width: 24, minHeight: 24, alignItems: 'center', justifyContent: 'center' },
  label: { flex: 1 },
}));

import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useDateFormatter } from '@/components/Clock/ClockContext';
import { Text } from '@/components/ui';
import type { DayRange } from '@/domain/planTimeline';
import { formatCount } from '@/domain/text';
import { createStyleHook } from '@/theme';

import { formatDayRange } from './formatDayRange';

interface PlanHeadingProps {
  title: string;
  taskCount: number;
  phaseCount: number;
  range: DayRange | null;
}

export function PlanHeading({ title, taskCount, phaseCount, range }: PlanHeadingProps): ReactNode {
  const styles = useStyles();
  const dateFormatter = useDateFormatter();
  const details =
    phaseCount > 0
      ? [formatCount(phaseCount, 'phase'), range && formatDayRange(range, dateFormatter)]
      : ['Not on your board yet'];

  return (
    <View style={styles.heading}>
      <Text role="heading" variant="title">
        {title}
      </Text>
      <Text variant="label" color="textSecondary">
        {[formatCount(taskCount, 'task'), ...details].filter(Boolean).join(' · ')}
      </Text>
    </View>
  );
}

const useStyles = createStyleHook(({ spacing }) => ({ heading: { gap: spacing.xxs } }));

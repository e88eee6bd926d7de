import type { ReactNode } from 'react';

import { ListGroup, ListRow, Section } from '@/components/ui';
import type { WorkloadReport } from '@/domain/workloadReport';

import type { TaskGroup } from './TaskGroupSheet';

interface InsightListProps {
  insights: WorkloadReport['insights'];
  paceText: string | null;
  onOpenGroup: (group: TaskGroup) => void;
}

export function InsightList({ insights, paceText, onOpenGroup }: InsightListProps): ReactNode {
  if (insights.length === 0 && paceText === null) return null;
  return (
    <Section title="Insights">
      <ListGroup>
        {insights.map(({ text, taskIndexes }, index) => (
          <ListRow
            key={index}
            icon="sparkles"
            iconColor="primary"
            title={text}
            onPress={
              taskIndexes.length > 0
                ? () => onOpenGroup({ title: 'Tasks in this insight', taskIndexes })
                : undefined
            }
          />
        ))}
        {paceText !== null && (
          <ListRow
            icon="speedometer"
            iconColor="primary"
            title={paceText}
            subtitle="Worked out on this phone"
          />
        )}
      </ListGroup>
    </Section>
  );
}

import type { ReactNode } from 'react';

import { useDateFormatter } from '@/components/Clock/ClockContext';
import { Icon, type IconName, ListGroup, Section } from '@/components/ui';
import type { WorkloadAnalysis } from '@/domain/workloadReview';
import { describeReason, type Reason } from '@/domain/workloadText';
import type { ColorName } from '@/theme';

import { ReportRow } from './ReportRow';
import type { TaskGroup } from './TaskGroupSheet';

const REASON_ICONS: Record<Reason['kind'], { name: IconName; color: ColorName }> = {
  overloadedDays: { name: 'bar-chart', color: 'warningGraphic' },
  deadlineCluster: { name: 'layers', color: 'warningGraphic' },
  heavyWeek: { name: 'calendar', color: 'warningGraphic' },
  noBreak: { name: 'battery-half', color: 'warningGraphic' },
  overdue: { name: 'alert-circle', color: 'danger' },
  highPriorityDueSoon: { name: 'flag', color: 'danger' },
  workInProgress: { name: 'contrast', color: 'primary' },
  blocked: { name: 'remove-circle', color: 'danger' },
};

interface ReasonListProps {
  analysis: WorkloadAnalysis;
  onOpenGroup: (group: TaskGroup) => void;
}

export function ReasonList({ analysis, onOpenGroup }: ReasonListProps): ReactNode {
  const { report, requestedAt } = analysis;
  const formatter = useDateFormatter();
  return (
    <Section title="Why">
      <ListGroup>
        {report.reasons.length === 0 && (
          <ReportRow
            leading={<Icon name="checkmark-circle" color="success" />}
            title="No warning signs"
            detail="Nothing is overdue, blocked or piling up"
          />
        )}
        {report.reasons.map((reason) => {
          const text = describeReason(reason, report.fullDayLoad, formatter, requestedAt);
          return (
            <ReportRow
              key={reason.kind}
              leading={<Icon {...REASON_ICONS[reason.kind]} />}
              {...text}
              onPress={() => onOpenGroup({ title: text.title, taskIndexes: reason.taskIndexes })}
            />
          );
        })}
      </ListGroup>
    </Section>
  );
}

import type { ReactNode } from 'react';

import { useDateFormatter } from '@/components/Clock/ClockContext';
import { Card, ListGroup, ListRow, PRIORITY_LABELS, Section, Sheet } from '@/components/ui';
import type { OpenTaskSummary } from '@/domain/aiRequest';
import { summarizeOpenTask } from '@/domain/openTaskSummary';
import { STATUS_LABELS } from '@/domain/task';
import { formatCount } from '@/domain/text';
import type { WorkloadAnalysis } from '@/domain/workloadReview';

import { PagedRows } from './PagedRows';

interface SentDataSheetProps {
  isOpen: boolean;
  analysis: WorkloadAnalysis;
  onClose: () => void;
}

/** Every field of the request, in readable form. */
export function SentDataSheet({ isOpen, analysis, onClose }: SentDataSheetProps): ReactNode {
  const { question, requestedAt, timeZone, sentTasks } = analysis;
  const formatter = useDateFormatter();

  const renderSummary = (summary: OpenTaskSummary): ReactNode => {
    const { title, status, priority, dueAt, subtaskCount, doneSubtaskCount } = summary;
    const fields = [
      STATUS_LABELS[status],
      PRIORITY_LABELS[priority],
      dueAt ? formatter.formatDateTime(dueAt, requestedAt) : 'No due date',
      subtaskCount > 0 ? `${doneSubtaskCount} of ${subtaskCount} subtasks done` : 'No subtasks',
    ];
    return <ListRow title={title} subtitle={fields.join(' · ')} />;
  };

  return (
    <Sheet
      isOpen={isOpen}
      title="What was sent"
      subtitle="No notes, descriptions, tags or finished tasks"
      onClose={onClose}
    >
      <ListGroup>
        <ListRow
          title="Your question"
          {...(question ? { subtitle: question } : { value: 'None' })}
        />
        <ListRow title="Time" value={formatter.formatDateTime(requestedAt, requestedAt)} />
        <ListRow title="Time zone" value={timeZone} />
      </ListGroup>
      <Section title={formatCount(sentTasks.length, 'open task')}>
        <Card isPadded={false}>
          <PagedRows
            items={sentTasks}
            renderItem={(task) => renderSummary(summarizeOpenTask(task))}
          />
        </Card>
      </Section>
    </Sheet>
  );
}

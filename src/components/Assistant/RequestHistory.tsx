import { type ReactNode, useState } from 'react';

import { useDateFormatter, useNow } from '@/components/Clock/ClockContext';
import { Badge, Button, ListGroup, ListRow, Section } from '@/components/ui';
import type { AiRequest } from '@/domain/aiRequest';
import { getFailureLabel, REQUEST_FAILURES } from '@/domain/requestFailure';

import { MODE_ICONS, MODE_LABELS } from './modes';

const COLLAPSED_ROW_COUNT = 5;

interface RequestHistoryProps {
  requests: AiRequest[];
  onReuse: (request: AiRequest) => void;
  onClear: () => void;
}

export function RequestHistory({ requests, onReuse, onClear }: RequestHistoryProps): ReactNode {
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleRequests = isExpanded ? requests : requests.slice(0, COLLAPSED_ROW_COUNT);

  return (
    <Section
      title="Recent"
      trailing={
        <Button
          label="Clear"
          aria-label="Clear recent requests"
          variant="plain"
          size="small"
          onPress={onClear}
          style={{ marginStart: 'auto' }}
        />
      }
    >
      <ListGroup>
        {visibleRequests.map((request) => (
          <RequestRow key={request.id} request={request} onPress={() => onReuse(request)} />
        ))}
        {visibleRequests.length < requests.length && (
          <ListRow
            tone="primary"
            icon="chevron-down"
            title={`Show all ${requests.length}`}
            onPress={() => setIsExpanded(true)}
          />
        )}
      </ListGroup>
    </Section>
  );
}

function RequestRow({ request, onPress }: { request: AiRequest; onPress: () => void }): ReactNode {
  const now = useNow();
  const { formatRelativeDateTime } = useDateFormatter();
  const { mode, prompt, status, errorMessage, createdAt } = request;
  const title = prompt || MODE_LABELS[mode];
  const failureLabel = status === 'failed' ? getFailureLabel(errorMessage) : null;
  const isCancelled = errorMessage === REQUEST_FAILURES.cancelled.message;

  return (
    <ListRow
      icon={MODE_ICONS[mode]}
      iconColor="primary"
      title={title}
      titleLineCount={1}
      subtitle={formatRelativeDateTime(createdAt, now)}
      aria-label={failureLabel ? `${title}, ${failureLabel}` : title}
      trailing={
        failureLabel && <Badge label={failureLabel} tone={isCancelled ? 'neutral' : 'danger'} />
      }
      onPress={onPress}
    />
  );
}

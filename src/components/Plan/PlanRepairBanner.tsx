import { type ReactNode, useState } from 'react';

import { Banner } from '@/components/ui';
import type { PlanRepairs } from '@/domain/plan';
import { formatCount } from '@/domain/text';

function describeDroppedLinks(links: PlanRepairs['droppedLinks']): string | null {
  const [link] = links;
  if (!link) return null;
  if (links.length > 1)
    return `Some tasks waited on each other, so ${links.length} links were removed.`;
  return `Tasks waited on each other, so “${link.taskTitle}” no longer waits on “${link.dependencyTitle}”.`;
}

function describePostponements(postponedCount: number): string | null {
  if (postponedCount === 0) return null;
  return `${formatCount(postponedCount, 'due date')} moved later, so that no task is due before one it waits on.`;
}

/** Warns about what the app changed in the assistant's proposal. Renders nothing if nothing. */
export function PlanRepairBanner({ repairs }: { repairs: PlanRepairs }): ReactNode {
  const [isDismissed, setIsDismissed] = useState(false);
  const message = [
    describeDroppedLinks(repairs.droppedLinks),
    describePostponements(repairs.postponedCount),
  ]
    .filter(Boolean)
    .join(' ');

  if (isDismissed || message === '') return null;
  return <Banner message={message} onDismiss={() => setIsDismissed(true)} />;
}

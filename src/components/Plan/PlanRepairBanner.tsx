import { type ReactNode, useState } from 'react';

import { Banner } from '@/components/ui';
import type { PlanRepairs } from '@/domain/plan';
import { formatCount } from '@/domain/text';

function describeDroppedLinks(links: PlanRepairs['droppedLinks']): string | null {
  const [link] = links;
  if (!link) return null;
  if (links.length > 1) return `${links.length} links between them were removed.`;
  return `“${link.taskTitle}” no longer waits on “${link.dependencyTitle}”.`;
}

function describePostponements(postponedCount: number): string | null {
  if (postponedCount === 0) return null;
  return `${formatCount(postponedCount, 'due date')} moved later to follow the task order.`;
}

/** Warns about what the app changed in the assistant's proposal, if anything. */
export function PlanRepairBanner({ repairs }: { repairs: PlanRepairs }): ReactNode {
  const [isDismissed, setIsDismissed] = useState(false);
  const message = [
    describeDroppedLinks(repairs.droppedLinks),
    describePostponements(repairs.postponedCount),
  ]
    .filter(Boolean)
    .join(' ');

  if (isDismissed || message === '') return null;
  const title = repairs.droppedLinks.length > 0 ? 'Some tasks waited on each other' : undefined;
  return <Banner title={title} message={message} onDismiss={() => setIsDismissed(true)} />;
}

import type { ReactNode } from 'react';

import { Banner, type IconName, ListGroup, ListRow, Text } from '@/components/ui';
import type { ImportSummary } from '@/domain/importPlan';
import { formatCount } from '@/domain/text';

const COUNT_ROWS = [
  { field: 'addedTaskCount', icon: 'add-circle-outline', title: 'New tasks' },
  { field: 'updatedTaskCount', icon: 'sync-outline', title: 'Tasks with newer edits' },
  { field: 'keptTaskCount', icon: 'checkmark-circle-outline', title: 'Already up to date' },
  { field: 'addedTagCount', icon: 'pricetags-outline', title: 'New tags' },
  { field: 'addedCategoryCount', icon: 'folder-outline', title: 'New categories' },
  { field: 'addedRequestCount', icon: 'sparkles-outline', title: 'Assistant requests' },
] as const satisfies { field: keyof ImportSummary; icon: IconName; title: string }[];

/** Lists what an import would change. Rows with a count of 0 are omitted. */
export function ImportCounts({ summary }: { summary: ImportSummary }): ReactNode {
  return (
    <>
      <ListGroup>
        {COUNT_ROWS.filter(({ field }) => summary[field] > 0).map(({ field, icon, title }) => (
          <ListRow
            key={field}
            icon={icon}
            title={title}
            value={summary[field].toLocaleString()}
            valueColor={field === 'keptTaskCount' ? 'textSecondary' : 'text'}
          />
        ))}
        {summary.restoresSettings && (
          <ListRow icon="settings-outline" title="Theme and reminder settings" />
        )}
      </ListGroup>
      {summary.droppedLinkCount > 0 && (
        <Banner
          title={`${formatCount(summary.droppedLinkCount, 'link')} will be left out`}
          message="A tag, category or task is missing from the file, or tasks would end up waiting on each other."
        />
      )}
      <Text variant="label" weight="regular" color="textSecondary">
        No task is removed from your board. Where a task is in both places, the newer edit wins.
      </Text>
    </>
  );
}

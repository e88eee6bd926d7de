import { Fragment, type ReactNode, useState } from 'react';

import { Divider, ListRow } from '@/components/ui';

const PAGE_SIZE = 25;

interface PagedRowsProps<Item> {
  items: readonly Item[];
  renderItem: (item: Item) => ReactNode;
}

/** Divided rows that mount a page at a time, since a report can refer to 2,000 tasks. */
export function PagedRows<Item>({ items, renderItem }: PagedRowsProps<Item>): ReactNode {
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  const hiddenCount = items.length - visibleCount;
  return (
    <>
      {items.slice(0, visibleCount).map((item, index) => (
        <Fragment key={index}>
          {index > 0 && <Divider />}
          {renderItem(item)}
        </Fragment>
      ))}
      {hiddenCount > 0 && (
        <>
          <Divider />
          <ListRow
            title="Show more"
            value={`${hiddenCount.toLocaleString()} left`}
            tone="primary"
            onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
          />
        </>
      )}
    </>
  );
}

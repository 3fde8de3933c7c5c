import { Fragment, type ReactElement, type ReactNode, useState } from 'react';

import { Button } from '@/components';
import { useReportLocale } from '@/report/reportLocale';

const PAGE_SIZE = 25;

interface TruncatedListProps<Item> {
  items: readonly Item[];
  initialCount?: number;
  renderItem: (item: Item) => ReactNode;
}

/** A list inside a card, where it cannot be virtualised. One sale may consume thousands of lots. */
export function TruncatedList<Item>({
  items,
  initialCount = 5,
  renderItem,
}: TruncatedListProps<Item>): ReactElement {
  const { t, format } = useReportLocale();
  const [visibleCount, setVisibleCount] = useState(initialCount);
  const hiddenCount = items.length - visibleCount;
  return (
    <>
      {items.slice(0, visibleCount).map((item, index) => (
        <Fragment key={index}>{renderItem(item)}</Fragment>
      ))}
      {hiddenCount > 0 && (
        <Button
          label={t('showMore', { total: format.formatNumber(hiddenCount) })}
          variant="text"
          size="small"
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </>
  );
}

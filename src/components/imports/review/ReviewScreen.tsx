import type { FlashListRef } from '@shopify/flash-list';
import { type ReactElement, useRef, useState } from 'react';

import type { ImportRowFilter, ImportRowResponse } from '@/api/generated';
import { useImportRows } from '@/api/imports';
import { Column, QueryState, ScreenFrame, ScreenList, SectionTitle, Text } from '@/components';
import { usePortfolioName } from '@/components/ledger/usePortfolioName';
import { useTranslation } from '@/i18n';

import { DiscardButton } from '../batch/DiscardButton';
import type { BatchProps } from '../BatchProps';
import { ImportAssetsPreview } from '../matching/ImportAssetsPreview';
import { CommitFooter } from './CommitFooter';
import { ImportRowCard } from './ImportRowCard';
import { ReviewNotices } from './ReviewNotices';
import { ReviewSummary } from './ReviewSummary';
import { RowFilters } from './RowFilters';
import { useRowSelection } from './useRowSelection';

export function ReviewScreen({ batch }: BatchProps): ReactElement {
  const { t } = useTranslation('imports');
  const [filter, setFilter] = useState<ImportRowFilter | null>(null);
  const rows = useImportRows(batch.id, filter);
  const selection = useRowSelection(batch.id);
  const portfolioName = usePortfolioName(batch.portfolioId);
  const listRef = useRef<FlashListRef<ImportRowResponse>>(null);
  const overviewHeight = useRef(0);

  const selectAllAction = {
    label: t(selection.areAllNewRowsSelected ? 'review.selectNone' : 'review.selectAll'),
    onPress: () => selection.selectAllNewRows(!selection.areAllNewRowsSelected),
  };

  function showRows(newFilter: ImportRowFilter): void {
    setFilter(newFilter);
    listRef.current?.scrollToOffset({ offset: overviewHeight.current, animated: true });
  }

  const header = (
    <>
      <Column onLayout={({ nativeEvent }) => (overviewHeight.current = nativeEvent.layout.height)}>
        <ReviewSummary batch={batch} />
        <ReviewNotices batch={batch} onShowRows={showRows} />
        <ImportAssetsPreview importId={batch.id} />
      </Column>
      <SectionTitle
        title={t('review.rows')}
        action={batch.newCount > 0 ? selectAllAction : undefined}
      />
      <RowFilters batch={batch} value={filter} onChange={setFilter} />
      <QueryState query={rows} />
    </>
  );

  return (
    <ScreenFrame
      title={t('review.title')}
      subtitle={portfolioName}
      actions={<DiscardButton importId={batch.id} />}
      footer={<CommitFooter batch={batch} selection={selection} />}
    >
      <ScreenList
        ref={listRef}
        data={rows.data}
        extraData={selection.selectedIndexes}
        keyExtractor={(row) => String(row.index)}
        renderItem={({ item }) => (
          <ImportRowCard importId={batch.id} row={item} selection={selection} />
        )}
        header={header}
        empty={
          <Text variant="description" align="center">
            {t('review.noRows')}
          </Text>
        }
        pagination={rows}
      />
    </ScreenFrame>
  );
}

import type { ReactElement } from 'react';

import type { ImportRowFilter } from '@/api/generated';
import { Card, ChipTrack, LabelValue } from '@/components';
import { useFormat } from '@/format';
import { useTranslation } from '@/i18n';

import type { BatchProps } from '../BatchProps';

interface RowFiltersProps extends BatchProps {
  /** Null shows every row that is not skipped. */
  value: ImportRowFilter | null;
  onChange: (filter: ImportRowFilter | null) => void;
}

export function RowFilters({ batch, value, onChange }: RowFiltersProps): ReactElement {
  const { t } = useTranslation('imports');
  const { formatNumber } = useFormat();
  const counts = [
    [null, batch.rowCount],
    ['error', batch.errorCount],
    ['attention', batch.attentionCount],
    ['new', batch.newCount],
    ['duplicate', batch.duplicateCount],
    ['skipped', batch.skippedCount],
  ] as const;
  const options = counts
    .filter(([filter, count]) => count > 0 || filter === value)
    .map(([filter, count]) => ({
      value: filter,
      label: `${t(`filters.${filter ?? 'all'}`)} · ${formatNumber(count)}`,
    }));

  return (
    <>
      <ChipTrack<ImportRowFilter | null>
        label={t('filters.label')}
        options={options}
        value={value}
        onChange={onChange}
      />
      {value === 'skipped' && (
        <Card>
          {batch.skipped.map(({ reason, rowCount }) => (
            <LabelValue key={reason} label={t(`skipReasons.${reason}`)}>
              {formatNumber(rowCount)}
            </LabelValue>
          ))}
        </Card>
      )}
    </>
  );
}

import { useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';

import { useImport, useImportRow } from '@/api/imports';
import { needsOriginalLots } from '@/components/imports/correction/lotValues';
import { MarketValueForm } from '@/components/imports/correction/MarketValueForm';
import { OriginalLotsForm } from '@/components/imports/correction/OriginalLotsForm';
import { RowFieldsForm } from '@/components/imports/correction/RowFieldsForm';
import { PendingFormScreen } from '@/components/ledger/PendingFormScreen';
import { useTranslation } from '@/i18n';

/** Asks only for what the row's error needs, where that is one question. */
export default function ImportRowScreen(): ReactElement {
  const { t } = useTranslation('imports');
  const { id, rowIndex } = useLocalSearchParams<{ id: string; rowIndex: string }>();
  const batchQuery = useImport(id);
  const rowQuery = useImportRow(id, Number(rowIndex));
  const [isEditingAllFields, setIsEditingAllFields] = useState(false);
  const batch = batchQuery.data;
  const row = rowQuery.data;

  if (batch === undefined || row === undefined) {
    return (
      <PendingFormScreen title={t('correction.title')} query={batch ? rowQuery : batchQuery} />
    );
  }
  const props = { batch, row, onEditAll: () => setIsEditingAllFields(true) };
  if (isEditingAllFields) return <RowFieldsForm {...props} />;
  if (needsOriginalLots(row)) return <OriginalLotsForm {...props} />;
  if (row.errorCode === 'market_value_required') return <MarketValueForm {...props} />;
  return <RowFieldsForm {...props} />;
}

import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { useImport, useImportRow } from '@/api/imports';
import { RowCorrection } from '@/components/imports/correction/RowCorrection';
import { PendingFormScreen } from '@/components/ledger/PendingFormScreen';
import { useTranslation } from '@/i18n';

export default function ImportRowScreen(): ReactElement {
  const { t } = useTranslation('imports');
  const { id, rowIndex } = useLocalSearchParams<{ id: string; rowIndex: string }>();
  const batch = useImport(id);
  const row = useImportRow(id, Number(rowIndex));
  const title = t('correction.title');

  if (!batch.data) return <PendingFormScreen title={title} query={batch} />;
  if (!row.data) return <PendingFormScreen title={title} query={row} />;
  // A correction that uncovers another error starts again with that error's screen.
  const key = `${row.data.index}:${row.data.errorCode}`;
  return <RowCorrection key={key} batch={batch.data} row={row.data} />;
}

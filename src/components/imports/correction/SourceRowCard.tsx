import type { ReactElement } from 'react';

import type { ImportRowResponse } from '@/api/generated';
import { Card, Text } from '@/components';
import { useTranslation } from '@/i18n';

import { ImportRowSummary } from '../review/ImportRowSummary';

/** The row being corrected, with its file and line. */
export function SourceRowCard({ row }: { row: ImportRowResponse }): ReactElement {
  const { t } = useTranslation('imports');
  return (
    <Card>
      <ImportRowSummary row={row} />
      <Text variant="caption">{`${row.fileName} · ${t('row.line', { line: row.lineNumber })}`}</Text>
    </Card>
  );
}

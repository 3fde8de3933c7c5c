import type { ReactElement } from 'react';

import { Notice } from '@/components';
import { useReportLocale } from '@/report/reportLocale';

import { type NamedAsset, useWindowLengthQuestion } from '../useWindowLengthQuestion';

interface WindowCaveatsProps {
  sale: NamedAsset & { isWindowLengthUnconfirmed: boolean; nextInstalmentDate?: string | null };
}

/** What could breach or lengthen the window of a real or planned loss sale. */
export function WindowCaveats({ sale }: WindowCaveatsProps): ReactElement {
  const { t, format } = useReportLocale();
  const askWindowLength = useWindowLengthQuestion();
  return (
    <>
      {sale.nextInstalmentDate != null && (
        <Notice
          kind="warning"
          icon="calendar-sync-outline"
          message={t('windows.instalment', { date: format.formatDate(sale.nextInstalmentDate) })}
        />
      )}
      {sale.isWindowLengthUnconfirmed && (
        <Notice
          kind="warning"
          icon="help-circle-outline"
          message={t('notices.unconfirmed_window_length', { asset: sale.assetName })}
          action={{
            label: t('noticeActions.stateListing'),
            onPress: () => void askWindowLength(sale),
          }}
        />
      )}
    </>
  );
}

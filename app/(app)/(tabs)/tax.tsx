import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { IconButton, PrivacyButton, ScreenFrame } from '@/components';
import { useReportParams } from '@/components/tax/navigation';
import { TaxReportView } from '@/components/tax/TaxReportView';
import { useTranslation } from '@/i18n';

export default function TaxScreen(): ReactElement {
  const { t } = useTranslation(['common', 'planning']);
  const params = useReportParams();
  return (
    <ScreenFrame
      kind="tab"
      title={t('tabs.tax')}
      actions={
        <>
          <IconButton
            icon="calculator-variant-outline"
            label={t('planning:simulator.shortcut')}
            onPress={() => router.push('/simulator')}
          />
          <PrivacyButton />
        </>
      }
    >
      <TaxReportView year={params.year} onYearChange={(year) => router.setParams({ year })} />
    </ScreenFrame>
  );
}

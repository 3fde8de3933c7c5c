import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { IconButton, PrivacyButton, ScreenFrame } from '@/components';
import { TaxReportView } from '@/components/tax/TaxReportView';
import { useTranslation } from '@/i18n';

export default function TaxScreen(): ReactElement {
  const { t } = useTranslation(['common', 'planning']);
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
      <TaxReportView />
    </ScreenFrame>
  );
}

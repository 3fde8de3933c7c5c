import type { ReactElement } from 'react';

import { PrivacyButton, ScreenFrame } from '@/components';
import { DividendsView } from '@/components/tracker/dividends/DividendsView';
import { useTranslation } from '@/i18n';

export default function DividendsScreen(): ReactElement {
  const { t } = useTranslation('common');
  return (
    <ScreenFrame kind="tab" title={t('tabs.dividends')} actions={<PrivacyButton />}>
      <DividendsView />
    </ScreenFrame>
  );
}

import type { ReactElement } from 'react';

import { Notice } from '@/components';
import { openPaywall } from '@/components/account/paywallChannel';
import { useTranslation } from '@/i18n';

export function ReadOnlyNotice(): ReactElement {
  const { t } = useTranslation('tracker');
  return (
    <Notice
      kind="warning"
      icon="lock-outline"
      title={t('portfolio.readOnlyTitle')}
      message={t('portfolio.readOnlyMessage')}
      action={{ label: t('portfolio.seePlans'), onPress: () => void openPaywall('portfolios') }}
    />
  );
}

import type { ReactElement, ReactNode } from 'react';

import { Notice } from '@/components';
import { useTranslation } from '@/i18n';

export function IncompleteNotice({ children }: { children?: ReactNode }): ReactElement {
  const { t } = useTranslation('tax');
  return (
    <Notice
      kind="error"
      title={t('status.incompleteTitle')}
      message={t('status.incompleteMessage')}
    >
      {children}
    </Notice>
  );
}

import type { ReactElement } from 'react';

import { Pill } from '@/components';
import { useFormat } from '@/format';
import { useTranslation } from '@/i18n';

/** Marks a joint account: its value covers all holders, and its lots only the user's fraction. */
export function OwnershipPill({ fraction }: { fraction: string }): ReactElement | null {
  const { t } = useTranslation('tracker');
  const { formatPercent } = useFormat();
  if (Number(fraction) === 1) return null;
  return <Pill label={t('portfolio.ownership', { fraction: formatPercent(fraction) })} />;
}

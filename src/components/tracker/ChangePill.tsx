import type { ReactElement } from 'react';

import { getPercentTone, Pill } from '@/components';
import { useFormat } from '@/format';

interface ChangePillProps {
  rate: string | null;
  /** The period or date that the change refers to. */
  caption?: string;
}

export function ChangePill({ rate, caption }: ChangePillProps): ReactElement | null {
  const { formatPercent } = useFormat();
  if (rate === null) return null;

  const percentage = formatPercent(rate, { showSign: true });
  return (
    <Pill label={caption ? `${percentage} · ${caption}` : percentage} tone={getPercentTone(rate)} />
  );
}

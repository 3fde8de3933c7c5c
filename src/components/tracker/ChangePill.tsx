import type { ReactElement } from 'react';

import { getChangeTone, Pill } from '@/components';
import { useFormat } from '@/format';

export function ChangePill({ rate }: { rate: string | null }): ReactElement | null {
  const { formatPercent } = useFormat();
  return rate === null ? null : (
    <Pill label={formatPercent(rate, { showSign: true })} tone={getChangeTone(rate)} />
  );
}

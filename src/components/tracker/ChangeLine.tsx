import type { ReactElement } from 'react';

import { getChangeTone, getPercentTone, Text } from '@/components';
import { useFormat } from '@/format';

interface ChangeLineProps {
  amountEur?: string;
  rate?: string | null;
  /** The period or date that the change refers to. */
  caption: string;
  align?: 'left' | 'center';
}

/** The line under a large figure: "+120 € (+1.2%) today". */
export function ChangeLine({ amountEur, rate, caption, align }: ChangeLineProps): ReactElement {
  const { formatMoney, formatPercent } = useFormat();
  const percentage = formatPercent(rate, { showSign: true });
  return (
    <Text variant="description" align={align}>
      {amountEur !== undefined && (
        <Text variant="bodyStrong" tone={getChangeTone(amountEur)}>
          {`${formatMoney(amountEur, { showSign: true })} `}
        </Text>
      )}
      {rate != null && (
        <Text variant="bodyStrong" tone={getPercentTone(rate)}>
          {amountEur === undefined ? `${percentage} ` : `(${percentage}) `}
        </Text>
      )}
      {caption}
    </Text>
  );
}

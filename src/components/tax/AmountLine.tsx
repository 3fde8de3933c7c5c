import type { ReactElement } from 'react';

import { Amount, type FigureKind, LabelValue } from '@/components';
import { isNonZero } from '@/report/amounts';

interface AmountLineProps {
  label: string;
  hint?: string;
  value: string | null;
  currency?: string;
  kind?: FigureKind;
  isTotal?: boolean;
  /** Renders nothing when `value` is zero or null. */
  isOptional?: boolean;
  onPress?: () => void;
}

export function AmountLine({
  value,
  currency,
  kind,
  isOptional,
  ...lineProps
}: AmountLineProps): ReactElement | null {
  if (isOptional && !isNonZero(value)) return null;
  return (
    <LabelValue {...lineProps}>
      <Amount
        value={value}
        currency={currency}
        kind={kind}
        variant={lineProps.isTotal ? 'bodyStrong' : 'bodyMedium'}
      />
    </LabelValue>
  );
}

import type { ReactElement } from 'react';

import { useFormat, type DecimalValue } from '@/format';
import type { TextTone } from '@/theme';

import { getChangeTone, getPercentTone } from './changeTone';
import { Text, type TextProps } from './Text';

/**
 * Selects the colour and prefix of a figure: `balance` is plain, `change` is signed and green or
 * red, `estimate` is grey with `~`, and `tax` is violet.
 */
export type FigureKind = 'balance' | 'change' | 'estimate' | 'tax';

interface ValueProps extends Omit<TextProps, 'children'> {
  /** Null and undefined show a dash. */
  value: DecimalValue | null | undefined;
}

interface FigureProps extends ValueProps {
  text: string;
  kind?: FigureKind;
  changeTone?: TextTone;
}

function Figure({
  value,
  text,
  kind = 'balance',
  changeTone,
  variant = 'bodyStrong',
  tone,
  ...props
}: FigureProps): ReactElement {
  const tonesByKind: Partial<Record<FigureKind, TextTone>> = {
    change: changeTone,
    estimate: 'secondary',
    tax: 'tax',
  };
  return (
    <Text
      variant={variant}
      tone={tone ?? tonesByKind[kind]}
      numberOfLines={1}
      adjustsFontSizeToFit
      {...props}
    >
      {kind === 'estimate' && value != null ? `~${text}` : text}
    </Text>
  );
}

interface AmountProps extends ValueProps {
  kind?: FigureKind;
  /** An ISO 4217 code. Defaults to EUR. */
  currency?: string;
  hideCents?: boolean;
}

export function Amount({ currency, hideCents, ...props }: AmountProps): ReactElement {
  const { formatMoney } = useFormat();
  const text = formatMoney(props.value, { currency, hideCents, showSign: props.kind === 'change' });
  return (
    <Figure {...props} text={text} changeTone={getChangeTone(props.value, hideCents ? 0 : 2)} />
  );
}

/** `value` is a fraction: 0.0725 shows as 7.25%. Stays visible in privacy mode. */
export function Percent(props: ValueProps & { kind?: FigureKind }): ReactElement {
  const { formatPercent } = useFormat();
  const text = formatPercent(props.value, { showSign: props.kind === 'change' });
  return <Figure {...props} text={text} changeTone={getPercentTone(props.value)} />;
}

/** The price of one unit, with as many decimals as it needs. */
export function Price({ currency, ...props }: ValueProps & { currency?: string }): ReactElement {
  const { formatPrice } = useFormat();
  return <Figure {...props} text={formatPrice(props.value, { currency })} />;
}

export function Quantity(props: ValueProps): ReactElement {
  const { formatQuantity } = useFormat();
  return <Figure {...props} text={formatQuantity(props.value)} />;
}

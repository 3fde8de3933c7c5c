import type { ReactElement } from 'react';

import { getSign, useFormat, type DecimalValue } from '@/format';
import type { TextTone } from '@/theme';

import { Text, type TextProps } from './Text';

/**
 * Selects the colour and prefix of a figure: `balance` is plain, `change` is signed and green or
 * red, `estimate` is grey with `~`, and `tax` is violet.
 */
export type FigureKind = 'balance' | 'change' | 'estimate' | 'tax';

interface FigureProps extends Omit<TextProps, 'children'> {
  /** Null and undefined show a dash. */
  value: DecimalValue | null | undefined;
  kind?: FigureKind;
}

export function getChangeTone(
  value: DecimalValue | null | undefined,
): 'positive' | 'negative' | 'neutral' {
  const sign = value == null ? 0 : getSign(value);
  if (sign === 0) return 'neutral';
  return sign > 0 ? 'positive' : 'negative';
}

const tonesByKind = { balance: undefined, estimate: 'secondary', tax: 'tax' } as const;

function Figure({
  value,
  kind = 'balance',
  text,
  variant = 'bodyStrong',
  tone,
  ...props
}: FigureProps & { text: string }): ReactElement {
  const kindTone: TextTone | undefined =
    kind === 'change' ? getChangeTone(value) : tonesByKind[kind];
  return (
    <Text
      variant={variant}
      tone={tone ?? kindTone}
      numberOfLines={1}
      adjustsFontSizeToFit
      minimumFontScale={0.5}
      {...props}
    >
      {kind === 'estimate' && value != null ? `~${text}` : text}
    </Text>
  );
}

interface AmountProps extends FigureProps {
  /** An ISO 4217 code. Defaults to EUR. */
  currency?: string;
  hideCents?: boolean;
}

export function Amount({ currency, hideCents, ...props }: AmountProps): ReactElement {
  const { formatMoney } = useFormat();
  const showSign = props.kind === 'change';
  return <Figure {...props} text={formatMoney(props.value, { currency, hideCents, showSign })} />;
}

/** The price of one unit, with as many decimals as it needs. */
export function Price({ currency, ...props }: Omit<AmountProps, 'hideCents'>): ReactElement {
  const { formatPrice } = useFormat();
  return (
    <Figure
      {...props}
      text={formatPrice(props.value, { currency, showSign: props.kind === 'change' })}
    />
  );
}

export function Quantity(props: FigureProps): ReactElement {
  const { formatQuantity } = useFormat();
  return (
    <Figure {...props} text={formatQuantity(props.value, { showSign: props.kind === 'change' })} />
  );
}

/** `value` is a fraction: 0.0725 shows as 7.25%. Stays visible in privacy mode. */
export function Percent(props: FigureProps): ReactElement {
  const { formatPercent } = useFormat();
  return (
    <Figure {...props} text={formatPercent(props.value, { showSign: props.kind === 'change' })} />
  );
}

import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { ValuationResponse } from '@/api/generated';
import { Amount, Column, Text } from '@/components';
import { spacing, useIsCompact } from '@/theme';

import { ChangeLine } from './ChangeLine';
import { useDayCaption } from './useDayCaption';

interface ValuationHeroProps {
  label: string;
  valuation: ValuationResponse;
  hasLargePadding?: boolean;
}

/** From this value on, cents would not fit a narrow phone. */
const MIN_VALUE_WITHOUT_CENTS = { regular: 1e7, compact: 1e5 };

export function ValuationHero({
  label,
  valuation,
  hasLargePadding,
}: ValuationHeroProps): ReactElement {
  const { valueEur, dayChangeEur, dayChangeRate, priceDate } = valuation;
  const dayCaption = useDayCaption(priceDate);
  const hideCents =
    Number(valueEur) >= MIN_VALUE_WITHOUT_CENTS[useIsCompact() ? 'compact' : 'regular'];
  return (
    <Column
      accessible
      gap="xs"
      style={hasLargePadding ? styles.largePadding : styles.regularPadding}
    >
      <Text variant="description" align="center">
        {label}
      </Text>
      <Amount value={valueEur} variant="figureHero" align="center" hideCents={hideCents} />
      {dayChangeRate !== null && (
        <ChangeLine
          amountEur={dayChangeEur}
          rate={dayChangeRate}
          caption={dayCaption}
          align="center"
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  regularPadding: { paddingVertical: spacing.md },
  largePadding: { paddingTop: spacing.xxxl, paddingBottom: spacing.xxxl + spacing.sm },
});

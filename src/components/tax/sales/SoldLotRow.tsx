import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { SoldLotResponse } from '@/api/generated';
import { Amount, Chevron, Column, Row, Text, Touchable } from '@/components';
import { isNonZero } from '@/report/amounts';
import { useReportLocale } from '@/report/reportLocale';
import { describeQuantity, describeRate, joinCaption } from '@/report/reportText';
import { spacing } from '@/theme';

import { openTransaction } from '../navigation';

export function SoldLotRow({ lot }: { lot: SoldLotResponse }): ReactElement {
  const locale = useReportLocale();
  const { t, format } = locale;
  const isForeign = lot.rate.source !== 'euro';
  const costEur = format.formatMoney(lot.costEur);
  const cost = isForeign
    ? `${format.formatMoney(lot.cost, { currency: lot.rate.currency })} = ${costEur}`
    : costEur;
  return (
    <Touchable onPress={() => openTransaction(lot)} style={styles.row}>
      <Row gap="xs">
        <Column fill>
          <Text variant="labelStrong" tone="primary">
            {t('sales.lot', { date: format.formatDate(lot.purchaseDate) })}
          </Text>
        </Column>
        <Amount value={lot.gainEur} kind="change" variant="labelStrong" />
        <Chevron />
      </Row>
      <Text variant="caption">
        {joinCaption(describeQuantity(lot.quantity, locale), lot.portfolioName)}
      </Text>
      <Text variant="caption">{t('sales.lotCost', { cost })}</Text>
      {isForeign && <Text variant="caption">{describeRate(lot.rate, locale)}</Text>}
      {isNonZero(lot.fxDiffEur) && (
        <Text variant="caption">
          {t('figures.fxDiff')}: {format.formatMoney(lot.fxDiffEur, { showSign: true })}
        </Text>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.xs },
});

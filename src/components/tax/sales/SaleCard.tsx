import type { ReactElement } from 'react';

import type { SaleResponse } from '@/api/generated';
import { Button, ExpandableCard, Pill, PillRow } from '@/components';
import { isNonZero } from '@/report/amounts';
import { useReportLocale } from '@/report/reportLocale';
import { describeQuantity, describeValue, joinCaption } from '@/report/reportText';

import { AmountLine } from '../AmountLine';
import { openTransaction } from '../navigation';
import { SaleCalculation } from './SaleCalculation';
import { SaleHeader } from './SaleHeader';

interface SaleCardProps {
  sale: SaleResponse;
  isExpanded?: boolean;
  onToggle?: () => void;
}

export function SaleCard({ sale, ...expansionProps }: SaleCardProps): ReactElement {
  const locale = useReportLocale();
  const { t, format } = locale;
  const caption = joinCaption(
    format.formatDate(sale.saleDate, 'dayMonth'),
    sale.kind === 'rights' ? t('sales.rights') : describeQuantity(sale.quantity, locale),
    sale.portfolioName,
  );
  return (
    <ExpandableCard
      {...expansionProps}
      testID="sale"
      summary={<SaleHeader sale={sale} caption={caption} />}
      summaryFooter={<SaleResult sale={sale} />}
    >
      <SaleCalculation key={sale.transactionId} sale={sale} />
      <Button
        label={t('sales.open')}
        variant="text"
        size="small"
        onPress={() => openTransaction(sale)}
      />
    </ExpandableCard>
  );
}

function SaleResult({ sale }: { sale: SaleResponse }): ReactElement {
  const locale = useReportLocale();
  const { t, format } = locale;
  if (sale.gainEur === null) {
    return (
      <PillRow>
        <Pill tone="negative" label={t('sales.missingData')} />
      </PillRow>
    );
  }
  const adjustments = [
    { tone: 'warning' as const, label: t('figures.deferredLoss'), amountEur: sale.deferredLossEur },
    { tone: 'info' as const, label: t('figures.releasedLoss'), amountEur: sale.releasedLossEur },
  ].filter(({ amountEur }) => isNonZero(amountEur));
  return (
    <>
      <AmountLine label={t('figures.gain')} value={sale.gainEur} kind="change" />
      <AmountLine label={t('figures.fxDiff')} value={sale.fxDiffEur} kind="change" isOptional />
      {adjustments.length > 0 && (
        <PillRow>
          {adjustments.map(({ tone, label, amountEur }) => (
            <Pill
              key={label}
              tone={tone}
              label={describeValue(label, format.formatMoney(amountEur), locale)}
            />
          ))}
        </PillRow>
      )}
    </>
  );
}

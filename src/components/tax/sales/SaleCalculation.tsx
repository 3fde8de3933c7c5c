import type { ReactElement } from 'react';

import type { SaleResponse } from '@/api/generated';
import { Divider } from '@/components';
import { isNonZero, negateAmount } from '@/report/amounts';
import { useReportLocale } from '@/report/reportLocale';
import { describeRate } from '@/report/reportText';

import { AmountLine } from '../AmountLine';
import { DetailGroup } from '../DetailGroup';
import { TruncatedList } from '../TruncatedList';
import { SoldLotRow } from './SoldLotRow';

interface SaleProps {
  sale: SaleResponse;
}

/** The steps from a real or simulated sale's proceeds to its taxable gain, and its lots. */
export function SaleCalculation({ sale }: SaleProps): ReactElement {
  const { t } = useReportLocale();
  const hasFxDiff = isNonZero(sale.fxDiffEur);
  const hasAdjustments = [sale.fxDiffEur, sale.deferredLossEur, sale.releasedLossEur].some(
    isNonZero,
  );
  return (
    <>
      <ProceedsLines sale={sale} />
      <AmountLine
        label={t(hasFxDiff ? 'figures.costAtSaleRate' : 'figures.cost')}
        value={negateAmount(sale.costAtSaleRateEur)}
      />
      <AmountLine label={t('figures.gain')} value={sale.gainEur} kind="change" isTotal />
      {hasFxDiff && <FxDiffLines sale={sale} />}
      {hasAdjustments && <TaxableGainLines sale={sale} />}
      <AmountLine
        label={t('figures.spanishWithholding')}
        value={sale.spanishWithholdingEur}
        isOptional
      />
      {sale.lots.length > 0 && (
        <DetailGroup title={t('sales.lots')}>
          <TruncatedList items={sale.lots} renderItem={(lot) => <SoldLotRow lot={lot} />} />
        </DetailGroup>
      )}
    </>
  );
}

function ProceedsLines({ sale }: SaleProps): ReactElement {
  const locale = useReportLocale();
  const { t, format } = locale;
  const { currency, source } = sale.rate;
  const feesHint = isNonZero(sale.fees)
    ? t('sales.feesDeducted', { fees: format.formatMoney(sale.fees, { currency }) })
    : undefined;
  if (source === 'euro') {
    return <AmountLine label={t('figures.proceeds')} hint={feesHint} value={sale.proceedsEur} />;
  }
  return (
    <>
      <AmountLine
        label={t('figures.netProceeds')}
        hint={feesHint}
        value={sale.proceeds}
        currency={currency}
      />
      <AmountLine
        label={t('figures.proceeds')}
        hint={describeRate(sale.rate, locale)}
        value={sale.proceedsEur}
      />
    </>
  );
}

function FxDiffLines({ sale }: SaleProps): ReactElement {
  const { t } = useReportLocale();
  return (
    <>
      <Divider />
      <AmountLine label={t('figures.costAtSaleRate')} value={sale.costAtSaleRateEur} />
      <AmountLine label={t('figures.costAtPurchaseRate')} value={negateAmount(sale.costEur)} />
      <AmountLine label={t('figures.fxDiff')} value={sale.fxDiffEur} kind="change" isTotal />
    </>
  );
}

function TaxableGainLines({ sale }: SaleProps): ReactElement {
  const { t } = useReportLocale();
  return (
    <>
      <Divider />
      <AmountLine label={t('figures.deferredLoss')} value={sale.deferredLossEur} isOptional />
      <AmountLine
        label={t('figures.releasedLoss')}
        value={negateAmount(sale.releasedLossEur)}
        isOptional
      />
      <AmountLine label={t('sales.taxable')} value={sale.taxableGainEur} kind="change" isTotal />
    </>
  );
}

import type { ReactElement } from 'react';
import { type Control, useWatch } from 'react-hook-form';

import type { PurchaseCheckInput } from '@/api/generated';
import { usePurchaseCheck } from '@/api/planning';
import { Column, LabelValue, Notice } from '@/components';
import { getDecimalError } from '@/components/form';
import type { TransactionValues } from '@/components/ledger/transactionSchema';
import { AmountLine } from '@/components/tax/AmountLine';
import { Footnote } from '@/components/tax/Footnote';
import { useFormat } from '@/format';
import { useTranslation } from '@/i18n';
import { useIsOffline } from '@/state/connectivity';
import { useIsDemo } from '@/state/session';

import { CarryForwardChangeLine } from './CarryForwardChangeLine';
import { PendingResult } from './PendingResult';
import { useDebouncedRequest } from './useDebouncedRequest';

function readPositiveDecimal(value = ''): string | undefined {
  return getDecimalError(value) === null ? value : undefined;
}

/** Returns null unless `values` hold a purchase, or a swap into another coin, with its asset and quantity. */
function buildPurchaseCheck(
  values: Partial<TransactionValues>,
  transactionId: string | undefined,
): PurchaseCheckInput | null {
  const { type, portfolioId, tradeDate } = values;
  const isSwap = type === 'crypto_swap';
  if (type !== 'buy' && !isSwap) return null;
  const assetId = isSwap ? values.targetAssetId : values.assetId;
  const quantity = readPositiveDecimal(isSwap ? values.targetQuantity : values.quantity);
  if (!portfolioId || !tradeDate || !assetId || !quantity) return null;

  const purchase = { portfolioId, assetId, tradeDate, quantity, transactionId };
  if (isSwap) return purchase;
  return {
    ...purchase,
    currency: values.currency,
    unitPrice: readPositiveDecimal(values.unitPrice),
    eurRate: readPositiveDecimal(values.eurRate),
  };
}

interface RepurchaseWarningProps {
  control: Control<TransactionValues>;
  /** The stored transaction that the form edits. */
  transactionId: string | undefined;
}

/** States what the purchase in the transaction form would defer. It never blocks saving. */
export function RepurchaseWarning({
  control,
  transactionId,
}: RepurchaseWarningProps): ReactElement | null {
  const { t } = useTranslation(['planning', 'tax']);
  const { formatDate, formatMoney } = useFormat();
  const isOffline = useIsOffline();
  const isDemo = useIsDemo();
  const purchase = buildPurchaseCheck(useWatch({ control }), transactionId);
  const { body, isDebouncing } = useDebouncedRequest(isOffline || isDemo ? null : purchase);
  const { data: check, isError, isPlaceholderData } = usePurchaseCheck(body);

  if (isError) return <Footnote text={t('repurchase.unchecked')} />;
  if (check?.firstSafeDate == null) return null;
  return (
    <PendingResult isPending={isDebouncing || isPlaceholderData}>
      <Notice
        kind="warning"
        title={t('repurchase.title')}
        message={t('repurchase.message', { date: formatDate(check.firstSafeDate, 'long') })}
      >
        <AmountLine
          label={t('tax:figures.deferredLoss')}
          value={check.deferredLossEur}
          isOptional
        />
        <AmountLine
          label={t('repurchase.cancelledRelease')}
          value={check.cancelledReleaseEur}
          isOptional
        />
        {check.years.map(({ year, taxChangeEur, carryForwardChangeEur }) => (
          <Column key={year} gap="sm">
            <LabelValue label={t('effect.taxChange', { year })}>
              {formatMoney(taxChangeEur, { showSign: true })}
            </LabelValue>
            <CarryForwardChangeLine amountEur={carryForwardChangeEur} />
          </Column>
        ))}
      </Notice>
    </PendingResult>
  );
}

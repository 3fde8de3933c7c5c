import type { ReactElement } from 'react';

import type { DividendAssetResponse, DividendPaymentResponse } from '@/api/generated';
import { Amount, AssetMonogram, Card, Text } from '@/components';
import { useFormat } from '@/format';
import { useTranslation } from '@/i18n';

import { EntityRow } from '../EntityRow';
import { openAsset } from '../openAsset';

interface DividendCardProps {
  /** One payment, or an asset's total for a year. */
  dividend: DividendAssetResponse | DividendPaymentResponse;
  portfolioId: string | undefined;
  isForecast?: boolean;
}

export function DividendCard({
  dividend,
  portfolioId,
  isForecast,
}: DividendCardProps): ReactElement {
  const { t } = useTranslation('tracker');
  const { formatDate, formatMoney } = useFormat();
  const { assetId } = dividend;
  const name = dividend.assetName ?? t('dividends.noAsset');
  return (
    <Card onPress={assetId === null ? undefined : () => openAsset(assetId, portfolioId)}>
      <EntityRow
        leading={<AssetMonogram name={name} />}
        title={name}
        subtitle={
          'date' in dividend
            ? formatDate(dividend.date)
            : t('dividends.withholding', { amount: formatMoney(dividend.withholdingEur) })
        }
      >
        <Amount
          value={dividend.netEur}
          kind={isForecast ? 'estimate' : 'change'}
          variant="figureSmall"
        />
        <Text variant="caption">
          {t('dividends.gross', { amount: formatMoney(dividend.grossEur) })}
        </Text>
      </EntityRow>
    </Card>
  );
}

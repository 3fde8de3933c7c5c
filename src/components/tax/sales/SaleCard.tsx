import type { ReactElement } from 'react';

import type { SaleResponse } from '@/api/generated';
import {
  Amount,
  AssetMonogram,
  Button,
  Column,
  ExpandableCard,
  Pill,
  PillRow,
  Row,
  Text,
} from '@/components';
import { isNonZero } from '@/report/amounts';
import { describeQuantity, joinCaption, useReportLocale } from '@/report/reportText';
import { useIsCompact } from '@/theme';

import { AmountLine } from '../AmountLine';
import { openTransaction } from '../navigation';
import { SaleCalculation } from './SaleCalculation';

interface SaleCardProps {
  sale: SaleResponse;
  isExpanded?: boolean;
  onToggle?: () => void;
}

export function SaleCard({ sale, ...expansionProps }: SaleCardProps): ReactElement {
  const { t } = useReportLocale();
  return (
    <ExpandableCard {...expansionProps} testID="sale" summary={<SaleSummary sale={sale} />}>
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

function SaleSummary({ sale }: { sale: SaleResponse }): ReactElement {
  const locale = useReportLocale();
  const { t, format } = locale;
  const isCompact = useIsCompact();
  const size = sale.kind === 'rights' ? t('sales.rights') : describeQuantity(sale.quantity, locale);
  const isMissingData = sale.gainEur === null;
  const isDeferred = isNonZero(sale.deferredLossEur);
  const isReleasing = isNonZero(sale.releasedLossEur);
  return (
    <>
      <Row align="flex-start">
        {!isCompact && <AssetMonogram name={sale.assetName} type={sale.assetType} />}
        <Column fill gap="xxs">
          <Text variant="bodyMedium" numberOfLines={2}>
            {sale.assetName}
          </Text>
          <Text variant="caption">
            {joinCaption(format.formatDate(sale.saleDate, 'dayMonth'), size)}
          </Text>
        </Column>
        <Amount value={sale.gainEur} kind="change" />
      </Row>
      <AmountLine label={t('figures.fxDiff')} value={sale.fxDiffEur} kind="change" isOptional />
      {(isMissingData || isDeferred || isReleasing) && (
        <PillRow>
          {isMissingData && <Pill tone="negative" label={t('sales.missingData')} />}
          {isDeferred && (
            <Pill
              tone="warning"
              label={`${t('figures.deferredLoss')}: ${format.formatMoney(sale.deferredLossEur)}`}
            />
          )}
          {isReleasing && (
            <Pill
              tone="info"
              label={`${t('figures.releasedLoss')}: ${format.formatMoney(sale.releasedLossEur)}`}
            />
          )}
        </PillRow>
      )}
    </>
  );
}

import type { ReactElement } from 'react';

import type { QuotedAssetResponse } from '@/api/generated';
import { AssetMonogram, Card, Percent, Price, Text } from '@/components';
import { useFormat } from '@/format';
import { useTranslation } from '@/i18n';

import { EntityRow } from './EntityRow';
import { openAsset } from './openAsset';

/** An asset's latest price, over its day change or else its date. */
export function QuoteCard({ asset, price, dayChangeRate }: QuotedAssetResponse): ReactElement {
  const { t } = useTranslation(['tracker', 'ui']);
  const { formatDate } = useFormat();
  return (
    <Card onPress={() => openAsset(asset.id)}>
      <EntityRow
        leading={<AssetMonogram name={asset.name} type={asset.type} />}
        title={asset.name}
        subtitle={[t(`ui:assetTypes.${asset.type}`), asset.ticker].filter(Boolean).join(' · ')}
      >
        <Price value={price?.value} currency={price?.currency} variant="figureSmall" />
        {dayChangeRate === null ? (
          <Text variant="caption">{price ? formatDate(price.date) : t('price.missing')}</Text>
        ) : (
          <Percent value={dayChangeRate} kind="change" variant="captionMedium" />
        )}
      </EntityRow>
    </Card>
  );
}

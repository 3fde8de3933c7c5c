import type { ReactElement } from 'react';

import type { QuotedAssetResponse } from '@/api/generated';
import { Button, Notice, Row } from '@/components';
import { useFormat } from '@/format';
import { useTranslation } from '@/i18n';

import { isRecentClose } from '../isRecentClose';
import { useAssetActions } from './useAssetActions';

/** Offers a manual price or a price source when the price is not a recent market close. */
export function PriceNotice({
  asset,
  price,
}: Pick<QuotedAssetResponse, 'asset' | 'price'>): ReactElement | null {
  const { t } = useTranslation('tracker');
  const { formatDate } = useFormat();
  const { enterPrice, linkPriceSource } = useAssetActions(asset.id);
  if (isRecentClose(price)) return null;

  return (
    <Notice
      kind={price === null || price.isStale ? 'warning' : 'info'}
      icon="clock-outline"
      title={
        price ? t(`price.origins.${price.origin}`, { date: formatDate(price.date) }) : undefined
      }
      message={t(asset.quoteSourceId === null ? 'price.noSourceMessage' : 'price.staleMessage')}
    >
      <Row wrap gap="sm">
        {[enterPrice, linkPriceSource].map(({ label, onPress }) => (
          <Button key={label} label={label} variant="secondary" size="small" onPress={onPress} />
        ))}
      </Row>
    </Notice>
  );
}

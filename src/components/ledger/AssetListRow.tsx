import type { ReactElement } from 'react';

import type { AssetResponse } from '@/api/generated';
import { AssetMonogram, ListRow } from '@/components';
import { useTranslation } from '@/i18n';

interface AssetListRowProps {
  asset: Pick<AssetResponse, 'type' | 'name' | 'ticker' | 'isin' | 'currency'>;
  disabled?: boolean;
  onPress: () => void;
}

export function AssetListRow({ asset, ...rowProps }: AssetListRowProps): ReactElement {
  const { t } = useTranslation('ui');
  const details = [t(`assetTypes.${asset.type}`), asset.ticker ?? asset.isin, asset.currency];
  return (
    <ListRow
      {...rowProps}
      leading={<AssetMonogram name={asset.name} type={asset.type} />}
      label={asset.name}
      description={details.filter(Boolean).join(' · ')}
    />
  );
}

import type { ReactElement } from 'react';

import type { SaleResponse } from '@/api/generated';
import { AssetMonogram, Column, Row, Text } from '@/components';
import { useIsCompact } from '@/theme';

interface SaleHeaderProps {
  sale: Pick<SaleResponse, 'assetName' | 'assetType'>;
  caption: string;
}

/** The name is never truncated, as two share classes of a fund differ only at its end. */
export function SaleHeader({ sale, caption }: SaleHeaderProps): ReactElement {
  const isCompact = useIsCompact();
  return (
    <Row>
      {!isCompact && <AssetMonogram name={sale.assetName} type={sale.assetType} />}
      <Column fill gap="xxs">
        <Text variant="bodyMedium">{sale.assetName}</Text>
        <Text variant="caption">{caption}</Text>
      </Column>
    </Row>
  );
}

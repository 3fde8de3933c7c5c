import type { ReactElement } from 'react';

import type { WashWindowResponse } from '@/api/generated';
import { useActiveWashWindows } from '@/api/washWindows';
import { Card, Chevron, Column, Icon, Notice, Row, Text } from '@/components';
import { openLossSales } from '@/components/tax/navigation';
import { useFormat } from '@/format';
import { useTranslation } from '@/i18n';

import { OWN_RETURN_SCOPE, type TaxScope } from './taxScope';

interface BlockedAsset {
  name: string;
  /** The last day of the asset's latest window. */
  blockUntil: string;
}

/** Returns one entry per asset, earliest `blockUntil` first. */
function listBlockedAssets(windows: readonly WashWindowResponse[]): BlockedAsset[] {
  const assetsById = new Map(
    windows.map(({ assetId, assetName, assetBlockUntil, blockUntil }) => [
      assetId,
      { name: assetName, blockUntil: assetBlockUntil ?? blockUntil },
    ]),
  );
  return [...assetsById.values()].sort((first, second) =>
    first.blockUntil.localeCompare(second.blockUntil),
  );
}

interface WashWindowCardProps {
  assetId?: string;
  scope?: TaxScope;
}

/** The nearest "do not buy until" date, of one asset or of all. Renders nothing without one. */
export function WashWindowCard({
  assetId,
  scope = OWN_RETURN_SCOPE,
}: WashWindowCardProps): ReactElement | null {
  const { t } = useTranslation(['tracker', 'ui']);
  const { formatDate } = useFormat();
  const { portfolioId } = scope;
  const windows = useActiveWashWindows({ assetId, portfolioId });

  // Rendering nothing would suggest that buying is safe.
  if (windows.isLoadingError) {
    return (
      <Notice
        kind="warning"
        message={t('washWindow.loadFailed')}
        action={{ label: t('ui:actions.retry'), onPress: () => void windows.refetch() }}
      />
    );
  }
  const [nearestAsset, ...otherAssets] = listBlockedAssets(windows.data ?? []);
  if (!nearestAsset) return null;

  const heading = assetId === undefined ? nearestAsset.name : scope.portfolioName;
  return (
    <Card tone="warning" onPress={() => openLossSales(portfolioId)}>
      <Row>
        <Icon name="calendar-clock-outline" size={28} tone="warning" />
        <Column fill gap="xxs">
          {heading !== undefined && (
            <Text variant="labelStrong" tone="warning" numberOfLines={2}>
              {heading}
            </Text>
          )}
          <Text variant="bodyStrong">
            {t('washWindow.title', { date: formatDate(nearestAsset.blockUntil) })}
          </Text>
          <Text variant="caption">{t('washWindow.message')}</Text>
          {otherAssets.length > 0 && (
            <Text variant="captionMedium" tone="warning" numberOfLines={2}>
              {t('washWindow.otherAssets', {
                names: otherAssets.map(({ name }) => name).join(', '),
              })}
            </Text>
          )}
        </Column>
        <Chevron />
      </Row>
    </Card>
  );
}

import type { ReactElement } from 'react';

import { usePortfolios } from '@/api/portfolios';
import { useNextWashWindow } from '@/api/taxOverview';
import { Card, Chevron, Column, Icon, Row, Text } from '@/components';
import { openLossSales } from '@/components/tax/navigation';
import { useFormat } from '@/format';
import { useTranslation } from '@/i18n';

import { getTaxScopeId } from './taxScope';

interface WashWindowCardProps {
  assetId?: string;
  /** Selects the tax scope. */
  portfolioId?: string;
}

/** The nearest "do not buy until" date, of one asset or of all. Renders nothing without one. */
export function WashWindowCard({ assetId, portfolioId }: WashWindowCardProps): ReactElement | null {
  const { t } = useTranslation('tracker');
  const { formatDate } = useFormat();
  const scopeId = getTaxScopeId(usePortfolios().data?.items, portfolioId) ?? undefined;
  const washWindow = useNextWashWindow(assetId, scopeId);
  if (!washWindow) return null;

  // A later sale of the same asset can block for longer than the nearest window.
  const blockUntil = washWindow.assetBlockUntil ?? washWindow.blockUntil;
  return (
    <Card tone="warning" onPress={() => openLossSales(scopeId)}>
      <Row>
        <Icon name="calendar-clock-outline" size={28} tone="warning" />
        <Column fill gap="xxs">
          {assetId === undefined && (
            <Text variant="labelStrong" tone="warning" numberOfLines={1}>
              {washWindow.assetName}
            </Text>
          )}
          <Text variant="bodyStrong">
            {t('washWindow.title', { date: formatDate(blockUntil).replaceAll(' ', '\u00a0') })}
          </Text>
          <Text variant="caption">{t('washWindow.message')}</Text>
        </Column>
        <Chevron />
      </Row>
    </Card>
  );
}

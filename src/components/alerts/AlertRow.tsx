import type { ReactElement } from 'react';

import type { AlertResponse } from '@/api/generated';
import { Card, Column, IconBadge, Pill, Text } from '@/components';
import { EntityRow } from '@/components/tracker/EntityRow';
import { useFormat } from '@/format';
import { useTranslation } from '@/i18n';

import { appearancesByKind } from './alertAppearance';

interface AlertRowProps {
  alert: AlertResponse;
  onPress: () => void;
}

export function AlertRow({ alert, onPress }: AlertRowProps): ReactElement {
  const { t } = useTranslation('alerts');
  const { formatDate, formatMoney, formatPercent, formatPrice } = useFormat();
  const { icon, tone } = appearancesByKind[alert.kind];
  const priceOptions = { currency: alert.currency ?? undefined };
  const figures = {
    date: formatDate(alert.eventDate),
    price: formatPrice(alert.price, priceOptions),
    threshold: formatPrice(alert.threshold, priceOptions),
    change: formatPercent(alert.changeRate, { showSign: true }),
    loss: formatMoney(alert.lossEur),
    blockUntil: formatDate(alert.blockUntil),
  };

  return (
    <Card onPress={onPress}>
      <Column gap="sm">
        <EntityRow
          leading={<IconBadge name={icon} tone={tone} />}
          title={alert.subjectName ?? t('allPortfolios')}
          subtitle={t(`kinds.${alert.kind}.title`)}
        >
          {!alert.isRead && <Pill label={t('feed.unread')} tone="accent" />}
          <Text variant="caption">{formatDate(alert.createdAt)}</Text>
        </EntityRow>
        <Text variant="description" tone={alert.isRead ? 'secondary' : 'primary'}>
          {t(`kinds.${alert.kind}.message`, figures)}
        </Text>
      </Column>
    </Card>
  );
}

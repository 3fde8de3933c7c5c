import type { ReactElement } from 'react';

import type { AlertResponse } from '@/api/generated';
import { Card, Column, IconBadge, Pill, Row, Text } from '@/components';
import { useFormat } from '@/format';
import { useTranslation } from '@/i18n';

import { ALERT_APPEARANCE } from './alertAppearance';

interface AlertRowProps {
  alert: AlertResponse;
  onPress: () => void;
}

export function AlertRow({ alert, onPress }: AlertRowProps): ReactElement {
  const { t } = useTranslation('alerts');
  const { formatDate, formatMoney, formatPercent, formatPrice } = useFormat();
  const { icon, tone } = ALERT_APPEARANCE[alert.kind];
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
        <Row>
          <IconBadge name={icon} tone={tone} />
          <Column fill gap="xxs">
            <Text variant={alert.isRead ? 'bodyMedium' : 'bodyStrong'} numberOfLines={2}>
              {alert.subjectName ?? t('allPortfolios')}
            </Text>
            <Text variant="caption">
              {t(`kinds.${alert.kind}.title`)} · {formatDate(alert.createdAt)}
            </Text>
          </Column>
          {!alert.isRead && <Pill label={t('feed.unread')} tone="accent" />}
        </Row>
        <Text variant="description" tone={alert.isRead ? 'secondary' : 'primary'}>
          {t(`kinds.${alert.kind}.message`, figures)}
        </Text>
      </Column>
    </Card>
  );
}

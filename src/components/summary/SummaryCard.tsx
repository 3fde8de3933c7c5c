import type { ReactElement } from 'react';

import type { SummaryResponse, SummarySegment } from '@/api/generated';
import { Card, getChangeTone, getPercentTone, Pill, Row, Text } from '@/components';
import { type Formatter, useFormat } from '@/format';
import { useTranslation } from '@/i18n';
import type { TextTone } from '@/theme';

export function SummaryCard({ summary }: { summary: SummaryResponse }): ReactElement {
  const { t } = useTranslation('alerts');
  const { formatDate } = useFormat();
  return (
    <Card>
      <Row justify="space-between" gap="sm" wrap>
        <Pill icon="creation-outline" tone="accent" label={t('summary.aiLabel')} />
        <Text variant="caption">{formatDate(summary.createdAt, 'dateTime')}</Text>
      </Row>
      {summary.paragraphs.map((segments, paragraphIndex) => (
        <Text key={paragraphIndex} accessibilityLanguage={summary.language}>
          {segments.map((segment, index) =>
            segment.type === 'text' ? segment.value : <Figure key={index} segment={segment} />,
          )}
        </Text>
      ))}
    </Card>
  );
}

function Figure({ segment }: { segment: SummarySegment }): ReactElement {
  const formatter = useFormat();
  return (
    <Text variant="bodyStrong" tone={getSegmentTone(segment)}>
      {formatSegment(segment, formatter)}
    </Text>
  );
}

function getSegmentTone({ type, value }: SummarySegment): TextTone {
  if (type === 'amount_change') return getChangeTone(value);
  return type === 'percent_change' ? getPercentTone(value) : 'primary';
}

function formatSegment({ type, value }: SummarySegment, formatter: Formatter): string {
  switch (type) {
    case 'amount':
    case 'amount_change':
      return formatter.formatMoney(value, { showSign: type === 'amount_change' });
    case 'percent':
    case 'percent_change':
      return formatter.formatPercent(value, { showSign: type === 'percent_change' });
    case 'count':
      return formatter.formatNumber(value);
    case 'date':
      return formatter.formatDate(value, 'long');
    default:
      return value;
  }
}

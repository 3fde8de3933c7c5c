import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { YearPeriodResponse } from '@/api/generated';
import { Amount, Divider, ExpandableCard, LabelValue, Percent, Row, Text } from '@/components';
import { useFormat } from '@/format';
import { useTranslation } from '@/i18n';

import { EntityRow } from '../EntityRow';

interface YearPeriodCardProps {
  period: YearPeriodResponse;
  isExpanded: boolean;
  onToggle: () => void;
}

/** One year's money added and gain, expanding to its calculation and its months. */
export function YearPeriodCard({ period, ...expansionProps }: YearPeriodCardProps): ReactElement {
  const { t } = useTranslation('tracker');
  const { formatMoney } = useFormat();
  const contributions = formatMoney(period.netContributionsEur, { hideCents: true });
  return (
    <ExpandableCard
      {...expansionProps}
      summary={
        <EntityRow
          title={String(period.year)}
          subtitle={`${t('figures.netContributions')} ${contributions}`}
        >
          <Amount value={period.gainEur} kind="change" variant="figureSmall" hideCents />
          <Percent value={period.returnRate} kind="change" variant="captionMedium" />
        </EntityRow>
      }
    >
      <LabelValue label={t('periods.startValue')}>
        <Amount value={period.startValueEur} variant="bodyMedium" />
      </LabelValue>
      <LabelValue label={t('figures.netContributions')}>
        <Amount
          value={period.netContributionsEur}
          kind="change"
          tone="primary"
          variant="bodyMedium"
        />
      </LabelValue>
      <LabelValue label={t('periods.gain')}>
        <Amount value={period.gainEur} kind="change" variant="bodyMedium" />
      </LabelValue>
      <LabelValue label={t('periods.endValue')} isTotal>
        <Amount value={period.endValueEur} />
      </LabelValue>
      <Divider />
      <MonthTable period={period} />
    </ExpandableCard>
  );
}

function MonthTable({ period }: { period: YearPeriodResponse }): ReactElement {
  const { t } = useTranslation('tracker');
  const { formatDate } = useFormat();
  const amountCellProps = { variant: 'label', align: 'right', style: styles.amountCell } as const;
  const returnCellProps = { ...amountCellProps, style: styles.returnCell };
  return (
    <>
      <Row gap="xs">
        <Text variant="caption" style={styles.monthCell}>
          {t('periods.month')}
        </Text>
        <Text {...amountCellProps} variant="caption">
          {t('periods.added')}
        </Text>
        <Text {...amountCellProps} variant="caption">
          {t('periods.gain')}
        </Text>
        <Text {...returnCellProps} variant="caption">
          %
        </Text>
      </Row>
      {period.months.map(({ month, netContributionsEur, gainEur, returnRate }) => (
        <Row key={month} accessible gap="xs">
          <Text variant="label" tone="primary" style={styles.monthCell}>
            {formatDate(new Date(period.year, month - 1), 'shortMonth')}
          </Text>
          <Amount {...amountCellProps} value={netContributionsEur} hideCents />
          <Amount {...amountCellProps} value={gainEur} kind="change" hideCents />
          <Percent {...returnCellProps} value={returnRate} kind="change" />
        </Row>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  monthCell: { flex: 3 },
  amountCell: { flex: 6 },
  returnCell: { flex: 5 },
});

import type { ReactElement } from 'react';

import type { FiledLossResponse } from '@/api/generated';
import { Card, Chevron } from '@/components';
import { EntityRow } from '@/components/tracker/EntityRow';
import { useTranslation } from '@/i18n';
import { isNonZero } from '@/report/amounts';

import { AmountLine } from '../AmountLine';

export function FiledLossCard({
  loss,
  onPress,
}: {
  loss: FiledLossResponse;
  onPress: () => void;
}): ReactElement {
  const { t } = useTranslation('tax');
  const lines = [
    {
      label: t('filedLosses.gains'),
      filedEur: loss.gainsLossEur,
      computedEur: loss.computedGainsLossEur,
    },
    {
      label: t('filedLosses.income'),
      filedEur: loss.incomeLossEur,
      computedEur: loss.computedIncomeLossEur,
    },
  ].filter(({ filedEur, computedEur }) => filedEur !== null || isNonZero(computedEur));
  return (
    <Card onPress={onPress}>
      <EntityRow
        title={t('report.yearLabel', { year: loss.year })}
        subtitle={
          lines.length > 0 ? t('losses.lastYear', { year: loss.lastYear }) : t('filedLosses.none')
        }
      >
        <Chevron />
      </EntityRow>
      {lines.map(({ label, filedEur, computedEur }) => (
        <AmountLine
          key={label}
          label={label}
          hint={t(filedEur === null ? 'filedLosses.computed' : 'losses.filed')}
          value={filedEur ?? computedEur}
        />
      ))}
    </Card>
  );
}

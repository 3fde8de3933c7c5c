import type { ReactElement } from 'react';

import { getYearAfterMonths, MAX_FIRE_YEARS, type FireProjection } from '@/calc/fire';
import { Amount, Column, ProgressBar, Row, Text } from '@/components';
import { getToday, MISSING_VALUE } from '@/format';
import { useTranslation } from '@/i18n';

interface FireResultProps {
  /** Undefined while the inputs are incomplete. The layout stays, so the fields below do not move. */
  projection: FireProjection | undefined;
  currentCapitalEur: string | null;
}

/** The estimated year, and today's capital against the target. */
export function FireResult({ projection, currentCapitalEur }: FireResultProps): ReactElement {
  const { t } = useTranslation('tracker');
  const { headline, detail } = useOutcomeText(projection);
  const isTargetMet = projection?.monthsToTarget === 0;
  return (
    <>
      <Column accessible aria-live="polite" gap="none">
        <Text
          variant="figureLarge"
          tone={isTargetMet ? 'positive' : 'secondary'}
          numberOfLines={1}
          adjustsFontSizeToFit
        >
          {headline}
        </Text>
        <Text variant="description">{detail}</Text>
      </Column>
      <ProgressBar
        label={t('fire.progress')}
        fraction={projection ? Number(currentCapitalEur) / projection.targetCapital : 0}
        tone={isTargetMet ? 'positive' : 'accent'}
      />
      <Row align="flex-start">
        <Column accessible fill gap="none">
          <Text variant="caption">{t('fire.currentCapital')}</Text>
          <Amount value={currentCapitalEur} variant="figureSmall" hideCents />
        </Column>
        <Column accessible fill gap="none">
          <Text variant="caption" align="right">
            {t('fire.targetCapital')}
          </Text>
          <Amount
            value={projection?.targetCapital}
            variant="figureSmall"
            tone="accent"
            align="right"
            hideCents
          />
        </Column>
      </Row>
    </>
  );
}

function useOutcomeText(projection: FireProjection | undefined): {
  headline: string;
  detail: string;
} {
  const { t } = useTranslation('tracker');
  if (!projection) return { headline: MISSING_VALUE, detail: t('fire.incomplete') };

  const { monthsToTarget } = projection;
  if (monthsToTarget === 0) return { headline: t('fire.metTitle'), detail: t('fire.metMessage') };
  if (monthsToTarget === null) {
    return {
      headline: t('fire.unreachableTitle'),
      detail: t('fire.unreachableMessage', { yearCount: MAX_FIRE_YEARS }),
    };
  }
  return {
    headline: `~${getYearAfterMonths(getToday(), monthsToTarget)}`,
    detail:
      monthsToTarget < 12
        ? t('fire.withinYear')
        : t('fire.yearsLeft', { count: Math.round(monthsToTarget / 12) }),
  };
}

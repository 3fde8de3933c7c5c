import type { ReactElement } from 'react';

import type { ValuationResponse } from '@/api/generated';
import { Amount, Percent, showMessage, StatGrid, StatTile } from '@/components';
import { useTranslation } from '@/i18n';

/** XIRR and unrealised gain. Each tile explains its figure when pressed. */
export function ValuationTiles({ valuation }: { valuation: ValuationResponse }): ReactElement {
  const { t } = useTranslation('tracker');

  function explainFigure(figure: 'xirr' | 'unrealisedGain'): void {
    void showMessage({ title: t(`figures.${figure}`), message: t(`explanations.${figure}`) });
  }

  return (
    <StatGrid>
      <StatTile
        background="screen"
        icon="speedometer"
        label={t('figures.xirr')}
        onPress={() => explainFigure('xirr')}
      >
        <Percent value={valuation.xirr} kind="change" variant="figureMedium" />
      </StatTile>
      <StatTile
        background="screen"
        icon="sprout-outline"
        label={t('figures.unrealisedGain')}
        onPress={() => explainFigure('unrealisedGain')}
      >
        <Amount
          value={valuation.unrealisedGainEur}
          kind="change"
          variant="figureMedium"
          hideCents
        />
      </StatTile>
    </StatGrid>
  );
}

import type { ReactElement } from 'react';

import type { ValuationResponse } from '@/api/generated';
import { Amount, Percent, showMessage, StatGrid, StatTile } from '@/components';
import { useTranslation } from '@/i18n';
import { useIsCompact } from '@/theme';

/** XIRR and unrealised gain. Each tile explains its figure when pressed. */
export function ValuationTiles({ valuation }: { valuation: ValuationResponse }): ReactElement {
  const { t } = useTranslation('tracker');
  const figureVariant = useIsCompact() ? 'figureSmall' : 'figureMedium';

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
        <Percent value={valuation.xirr} kind="change" variant={figureVariant} />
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
          variant={figureVariant}
          hideCents
        />
      </StatTile>
    </StatGrid>
  );
}

import { useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';

import { usePositions } from '@/api/positions';
import { EmptyState, PrivacyButton, QueryState, Screen } from '@/components';
import { SimulatorForm } from '@/components/planning/simulator/SimulatorForm';
import { findInitialPosition } from '@/components/planning/simulator/simulatorValues';
import { Footnote } from '@/components/tax/Footnote';
import { useEntryActions } from '@/components/tracker/useEntryActions';
import { useTranslation } from '@/i18n';

export default function SimulatorScreen(): ReactElement {
  const { t } = useTranslation('planning');
  const params = useLocalSearchParams<{ assetId?: string; portfolioId?: string }>();
  const { importStatement, addTransaction } = useEntryActions(params.portfolioId, params.assetId);
  const query = usePositions();
  const [positionId, setPositionId] = useState<string>();

  return (
    <Screen kind="form" title={t('simulator.title')} actions={<PrivacyButton />}>
      <QueryState query={query}>
        {(positions) => {
          const position =
            positions.find(({ id }) => id === positionId) ?? findInitialPosition(positions, params);
          return position ? (
            <>
              <SimulatorForm
                key={position.id}
                positions={positions}
                position={position}
                onPositionChange={setPositionId}
              />
              <Footnote text={t('disclaimer')} />
            </>
          ) : (
            <EmptyState
              icon="calculator-variant-outline"
              title={t('simulator.emptyTitle')}
              message={t('simulator.emptyMessage')}
              action={importStatement}
              secondaryAction={addTransaction}
            />
          );
        }}
      </QueryState>
    </Screen>
  );
}

import type { ReactElement } from 'react';

import { hasErrorCode } from '@/api/errors';
import type { SaleSimulationInput } from '@/api/generated';
import { useSaleSimulation } from '@/api/planning';
import { Card, Notice, QueryState } from '@/components';
import { SaleCalculation } from '@/components/tax/sales/SaleCalculation';
import { useTranslation } from '@/i18n';
import { useErrorMessage } from '@/i18n/useErrorMessage';

import { PendingResult } from '../PendingResult';
import { useDebouncedRequest } from '../useDebouncedRequest';
import { SimulationNotices } from './SimulationNotices';
import { SimulationSummary } from './SimulationSummary';

/** A retry cannot resolve these refusals. */
const INPUT_ERROR_CODES = [
  'quantity_exceeds_holdings',
  'price_unavailable',
  'exchange_rate_missing',
  'invalid_request',
  'demo_unavailable',
];

export function SimulationPreview({ input }: { input: SaleSimulationInput | null }): ReactElement {
  const { t } = useTranslation('planning');
  const getErrorMessage = useErrorMessage();
  const { body, isDebouncing } = useDebouncedRequest(input);
  const query = useSaleSimulation(body);

  if (body === null) return <Notice message={t('simulator.prompt')} />;
  if (hasErrorCode(query.error, ...INPUT_ERROR_CODES)) {
    return <Notice kind="warning" message={getErrorMessage(query.error)} />;
  }
  return (
    <QueryState query={query}>
      {(simulation) => (
        <PendingResult isPending={isDebouncing || query.isPlaceholderData}>
          {simulation.isReportIncomplete && <Notice kind="error" message={t('incomplete')} />}
          {!simulation.isCashReached && (
            <Notice kind="warning" message={t('simulator.cashNotReached')} />
          )}
          <SimulationSummary simulation={simulation} />
          <SimulationNotices simulation={simulation} />
          <Card testID="simulated-sale">
            <SaleCalculation sale={simulation.sale} />
          </Card>
        </PendingResult>
      )}
    </QueryState>
  );
}

import type { ReactElement } from 'react';

import { useYearEndPlan } from '@/api/planning';
import {
  EmptyState,
  Notice,
  PrivacyButton,
  QueryState,
  ScreenFrame,
  ScreenList,
} from '@/components';
import { PlannedSaleCard } from '@/components/planning/planner/PlannedSaleCard';
import { PlanOverview } from '@/components/planning/planner/PlanOverview';
import { SelectionSummary } from '@/components/planning/planner/SelectionSummary';
import { Footnote } from '@/components/tax/Footnote';
import { useReportParams } from '@/components/tax/navigation';
import { useKeySet } from '@/components/tax/useKeySet';
import { useTranslation } from '@/i18n';

export default function PlannerScreen(): ReactElement {
  const { t } = useTranslation('planning');
  const { portfolioId } = useReportParams();
  const query = useYearEndPlan(portfolioId);
  const selected = useKeySet();
  const { lossSales, unpricedAssets = [] } = query.data ?? {};
  // A new price can remove a selected asset from the plan.
  const assetIds = (lossSales ?? [])
    .map(({ assetId }) => assetId)
    .filter((id) => selected.keys.has(id));

  return (
    <ScreenFrame
      title={t('planner.title')}
      actions={<PrivacyButton />}
      footer={
        assetIds.length > 0 ? <SelectionSummary selection={{ portfolioId, assetIds }} /> : undefined
      }
    >
      <ScreenList
        data={lossSales}
        extraData={selected}
        keyExtractor={(sale) => sale.assetId}
        renderItem={({ item }) => (
          <PlannedSaleCard
            sale={item}
            isSelected={selected.keys.has(item.assetId)}
            onToggle={() => selected.toggleKey(item.assetId)}
          />
        )}
        header={<QueryState query={query}>{(plan) => <PlanOverview plan={plan} />}</QueryState>}
        empty={
          <EmptyState
            icon="trending-up"
            title={t('planner.emptyTitle')}
            message={t('planner.emptyMessage')}
          />
        }
        footer={
          <>
            {unpricedAssets.length > 0 && (
              <Notice
                message={t('planner.unpriced', {
                  names: unpricedAssets.map(({ name }) => name).join(', '),
                })}
              />
            )}
            <Footnote text={t('disclaimer')} />
          </>
        }
      />
    </ScreenFrame>
  );
}

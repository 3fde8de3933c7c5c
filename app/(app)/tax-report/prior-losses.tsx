import type { ReactElement } from 'react';

import { useFiledLosses } from '@/api/filedLosses';
import { Notice, PrivacyButton, QueryState, ScreenFrame, ScreenList } from '@/components';
import { FiledLossCard } from '@/components/tax/losses/FiledLossCard';
import { openReportScreen, useReportParams } from '@/components/tax/navigation';
import { useTranslation } from '@/i18n';

export default function PriorLossesScreen(): ReactElement {
  const { t } = useTranslation('tax');
  const { portfolioId } = useReportParams();
  const query = useFiledLosses(portfolioId);
  return (
    <ScreenFrame title={t('filedLosses.title')} actions={<PrivacyButton />}>
      <ScreenList
        data={query.data}
        keyExtractor={({ year }) => String(year)}
        renderItem={({ item }) => (
          <FiledLossCard
            loss={item}
            onPress={() => openReportScreen('filed-loss', { year: item.year, portfolioId })}
          />
        )}
        header={
          <>
            <Notice message={t('filedLosses.help')} />
            <QueryState query={query} />
          </>
        }
      />
    </ScreenFrame>
  );
}

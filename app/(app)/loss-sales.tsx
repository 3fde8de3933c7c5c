import type { ReactElement } from 'react';

import { useWashWindows } from '@/api/washWindows';
import {
  Column,
  EmptyState,
  PrivacyButton,
  QueryState,
  ScreenFrame,
  ScreenList,
  SectionTitle,
} from '@/components';
import { PushPermissionNotice } from '@/components/alerts/PushPermissionNotice';
import { Footnote } from '@/components/tax/Footnote';
import { useReportParams } from '@/components/tax/navigation';
import { LossSaleCard } from '@/components/tax/windows/LossSaleCard';
import { useTranslation } from '@/i18n';

export default function LossSalesScreen(): ReactElement {
  const { t } = useTranslation('tax');
  const { portfolioId } = useReportParams();
  const query = useWashWindows(portfolioId);
  return (
    <ScreenFrame title={t('windows.title')} actions={<PrivacyButton />}>
      <ScreenList
        data={query.data}
        pagination={query}
        keyExtractor={(washWindow) => washWindow.transactionId}
        getItemType={({ isActive }) => (isActive ? 'active' : 'past')}
        renderItem={({ item, index }) => (
          <Column>
            {query.data?.[index - 1]?.isActive !== item.isActive && (
              <SectionTitle title={t(item.isActive ? 'windows.active' : 'windows.past')} />
            )}
            <LossSaleCard washWindow={item} />
          </Column>
        )}
        header={
          <QueryState query={query}>
            {(windows) => windows.some(({ isActive }) => isActive) && <PushPermissionNotice />}
          </QueryState>
        }
        empty={
          <EmptyState
            icon="calendar-check-outline"
            title={t('windows.emptyTitle')}
            message={t('windows.emptyMessage')}
          />
        }
        footer={<Footnote text={t('deferred.help')} />}
      />
    </ScreenFrame>
  );
}

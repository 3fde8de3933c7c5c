import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';

import type { PortfolioSummaryResponse } from '@/api/generated';
import { usePortfolio } from '@/api/portfolios';
import { PrivacyButton, QueryState, Screen, ScreenFrame, SectionTabs } from '@/components';
import { TransactionList } from '@/components/ledger/TransactionList';
import { TaxReportView } from '@/components/tax/TaxReportView';
import { DividendsView } from '@/components/tracker/dividends/DividendsView';
import { HoldingsView } from '@/components/tracker/portfolio/HoldingsView';
import { PerformanceView } from '@/components/tracker/portfolio/PerformanceView';
import { PortfolioMenuButton } from '@/components/tracker/portfolio/PortfolioMenuButton';
import { ReadOnlyNotice } from '@/components/tracker/portfolio/ReadOnlyNotice';
import { useExclusionLabel } from '@/components/tracker/useExclusionLabel';
import { useTranslation } from '@/i18n';

const TABS = ['holdings', 'performance', 'dividends', 'tax', 'transactions'] as const;

type Tab = (typeof TABS)[number];

export default function PortfolioScreen(): ReactElement {
  const { t } = useTranslation('tracker');
  const params = useLocalSearchParams<{ id: string; tab?: string }>();
  const query = usePortfolio(params.id);
  const tab = TABS.find((name) => name === params.tab) ?? 'holdings';
  const portfolio = query.data;
  const exclusionLabel = useExclusionLabel(portfolio);

  if (!portfolio) {
    return (
      <Screen>
        <QueryState query={query} />
      </Screen>
    );
  }
  return (
    <ScreenFrame
      title={portfolio.name}
      subtitle={exclusionLabel}
      actions={
        <>
          <PrivacyButton />
          <PortfolioMenuButton portfolio={portfolio} />
        </>
      }
      toolbar={
        <SectionTabs
          label={t('sections')}
          options={TABS.map((value) => ({ value, label: t(`portfolio.tabs.${value}`) }))}
          value={tab}
          onChange={(name) => router.setParams({ tab: name })}
        />
      }
    >
      <TabContent
        tab={tab}
        portfolio={portfolio}
        header={portfolio.isReadOnly && <ReadOnlyNotice />}
      />
    </ScreenFrame>
  );
}

interface TabContentProps {
  tab: Tab;
  portfolio: PortfolioSummaryResponse;
  header: ReactNode;
}

function TabContent({ tab, portfolio, header }: TabContentProps): ReactElement {
  switch (tab) {
    case 'holdings':
      return <HoldingsView portfolio={portfolio} header={header} />;
    case 'performance':
      return <PerformanceView portfolio={portfolio} header={header} />;
    case 'dividends':
      return <DividendsView portfolioId={portfolio.id} header={header} />;
    case 'tax':
      return <TaxReportView portfolioId={portfolio.id} header={header} />;
    case 'transactions':
      return <TransactionList portfolioId={portfolio.id} header={header} />;
  }
}

import type { ReactElement } from 'react';

import { usePortfolios } from '@/api/portfolios';
import { QueryState, Screen } from '@/components';
import { HomeHeader } from '@/components/tracker/home/HomeHeader';
import { PortfolioOverview } from '@/components/tracker/home/PortfolioOverview';

export default function PortfolioListScreen(): ReactElement {
  const portfolios = usePortfolios();
  return (
    <Screen kind="tab" customHeader={<HomeHeader />}>
      <QueryState query={portfolios}>{(list) => <PortfolioOverview {...list} />}</QueryState>
    </Screen>
  );
}

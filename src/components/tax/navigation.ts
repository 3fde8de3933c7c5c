import { router, useLocalSearchParams } from 'expo-router';

import type { ReportScope } from '@/api/taxReports';
import type { StepSource } from '@/report/calculationSteps';

type ReportScreenName = StepSource | 'filing-guide' | 'filed-loss';

export function openReportScreen(name: ReportScreenName, { year, portfolioId }: ReportScope): void {
  router.push({ pathname: `/tax-report/${name}`, params: { year, portfolioId } });
}

/** Reads the route parameters that `openReportScreen` sets. A link may omit either. */
export function useReportParams(): Partial<ReportScope> {
  const { year, portfolioId } = useLocalSearchParams<{ year?: string; portfolioId?: string }>();
  return { year: Number(year) || undefined, portfolioId: portfolioId || undefined };
}

export function openTransaction({
  transactionId,
  portfolioId,
}: {
  transactionId: string | null;
  portfolioId: string | null;
}): void {
  router.push({ pathname: '/transactions/form', params: { transactionId, portfolioId } });
}

export function openLossSales(portfolioId: string | undefined): void {
  router.push({ pathname: '/loss-sales', params: { portfolioId } });
}

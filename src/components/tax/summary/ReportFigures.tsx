import type { ReactElement } from 'react';

import { Divider, Text } from '@/components';
import { negateAmount } from '@/report/amounts';
import {
  getSettlementLabel,
  isRefund,
  listBaseSteps,
  listGainSteps,
  listIncomeSteps,
  listSettlementSteps,
} from '@/report/calculationSteps';
import { listCarriedLossGroups } from '@/report/carriedLosses';
import { useReportLocale } from '@/report/reportLocale';

import { DetailGroup } from '../DetailGroup';
import type { ReportProps } from '../ReportLoader';
import { StepList } from '../StepList';
import { EstimatedTaxCard } from './EstimatedTaxCard';
import { FigureCard } from './FigureCard';

/** The results of a year. Each card expands to its calculation. */
export function ReportFigures(props: ReportProps): ReactElement {
  return (
    <>
      {props.report.estimatedTaxEur !== null && (
        <>
          <EstimatedTaxCard report={props.report} />
          <SettlementCard {...props} />
        </>
      )}
      <SavingsBaseCard {...props} />
      <CarryForwardCard {...props} />
    </>
  );
}

function SettlementCard({ report, scope }: ReportProps): ReactElement {
  const locale = useReportLocale();
  const { amountDueEur, isIncomplete } = report;
  return (
    <FigureCard
      testID="settlement"
      label={getSettlementLabel(report, locale)}
      value={isRefund(report) ? negateAmount(amountDueEur) : amountDueEur}
      kind="estimate"
      isIncomplete={isIncomplete}
    >
      <StepList steps={listSettlementSteps(report, locale)} scope={scope} />
      <Text variant="caption">{locale.t('report.settlementHelp')}</Text>
    </FigureCard>
  );
}

function SavingsBaseCard({ report, scope }: ReportProps): ReactElement {
  const locale = useReportLocale();
  return (
    <FigureCard
      testID="savings-base"
      label={locale.t('figures.savingsBase')}
      value={report.savingsBaseEur}
      isIncomplete={report.isIncomplete}
    >
      <StepList steps={listGainSteps(report, locale)} scope={scope} />
      <Divider />
      <StepList steps={listIncomeSteps(report, locale)} scope={scope} />
      <Divider />
      <StepList steps={listBaseSteps(report, locale)} scope={scope} />
    </FigureCard>
  );
}

function CarryForwardCard({ report }: ReportProps): ReactElement | null {
  const locale = useReportLocale();
  const groups = listCarriedLossGroups(report, locale);
  if (groups.length === 0) return null;
  return (
    <FigureCard
      testID="carry-forward"
      label={locale.t('losses.carryForward')}
      value={report.carryForwardEur}
      isIncomplete={report.isIncomplete}
    >
      {groups.map(({ title, steps }) => (
        <DetailGroup key={title} title={title}>
          <StepList steps={steps} />
        </DetailGroup>
      ))}
    </FigureCard>
  );
}

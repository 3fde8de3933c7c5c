import type { ReactElement, ReactNode } from 'react';

import type { TaxReportResponse } from '@/api/generated';
import { PrivacyButton, ScreenFrame } from '@/components';
import { useTranslation } from '@/i18n';
import { joinCaption } from '@/report/reportText';

import { IncompleteNotice } from './IncompleteNotice';

interface ReportFrameProps {
  title: string;
  report: TaxReportResponse;
  toolbar?: ReactNode;
  children: ReactNode;
}

/** The frame of a report's detail screens. The warning of an incomplete report never scrolls away. */
export function ReportFrame({ report, ...frameProps }: ReportFrameProps): ReactElement {
  const { t } = useTranslation('tax');
  const { year, isIncomplete, isProvisional } = report;
  return (
    <ScreenFrame
      {...frameProps}
      subtitle={joinCaption(String(year), isProvisional && t('status.provisional'))}
      actions={<PrivacyButton />}
      footer={isIncomplete ? <IncompleteNotice /> : undefined}
    />
  );
}

import type { ReactElement } from 'react';

import type { NoticeSeverity } from '@/api/generated';
import { Column, ExpandableCard, Icon, Row, Text } from '@/components';
import { useReportLocale } from '@/report/reportLocale';
import { describeProvisionalStatus } from '@/report/reportText';

import { IncompleteNotice } from './IncompleteNotice';
import type { ReportProps } from './ReportLoader';
import { ReportNoticeList } from './ReportNoticeList';

/** The notices of one severity. Renders nothing without any. */
export function ReportNotices({
  report,
  scope,
  severity,
}: ReportProps & { severity: NoticeSeverity }): ReactElement | null {
  const locale = useReportLocale();
  const { t } = locale;
  const notices = report.notices.filter((notice) => notice.severity === severity);
  if (notices.length === 0) return null;

  const listProps = { notices, portfolioId: scope.portfolioId };
  if (severity === 'incomplete') {
    return (
      <IncompleteNotice>
        <ReportNoticeList {...listProps} initialCount={2} />
      </IncompleteNotice>
    );
  }

  const isProvisional = severity === 'provisional';
  return (
    <ExpandableCard
      summary={
        <Row>
          <Icon
            name={isProvisional ? 'clock-outline' : 'information-outline'}
            tone={isProvisional ? 'warning' : 'accent'}
          />
          <Column fill gap="xxs">
            <Text variant="bodyMedium">
              {isProvisional ? describeProvisionalStatus(report, locale) : t('status.notes')}
            </Text>
            {isProvisional && <Text variant="caption">{t('status.provisionalMessage')}</Text>}
          </Column>
        </Row>
      }
    >
      <ReportNoticeList {...listProps} />
    </ExpandableCard>
  );
}

import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { NoticeSeverity, TaxNoticeResponse } from '@/api/generated';
import { Button, type ButtonAction, Column, ExpandableCard, Icon, Row, Text } from '@/components';
import { describeNotice, describeProvisionalStatus, useReportLocale } from '@/report/reportText';

import { IncompleteNotice } from './IncompleteNotice';
import { openLossSales, openTransaction } from './navigation';
import type { ReportProps } from './ReportLoader';
import { TruncatedList } from './TruncatedList';
import { useWindowLengthQuestion } from './useWindowLengthQuestion';

function NoticeItem({
  notice,
  portfolioId,
}: {
  notice: TaxNoticeResponse;
  portfolioId: string | undefined;
}): ReactElement {
  const locale = useReportLocale();
  const { t } = locale;
  const askWindowLength = useWindowLengthQuestion();

  function getAction(): ButtonAction | null {
    const { kind, importId, assetId, assetName, transactionId } = notice;
    if (importId !== null) {
      return {
        label: t('noticeActions.fixRows'),
        onPress: () => router.push({ pathname: '/imports/[id]', params: { id: importId } }),
      };
    }
    if (kind === 'unconfirmed_window_length' && assetId !== null && assetName !== null) {
      return {
        label: t('noticeActions.answer'),
        onPress: () => void askWindowLength({ assetId, assetName }),
      };
    }
    if (kind === 'open_window') {
      return { label: t('noticeActions.openWindows'), onPress: () => openLossSales(portfolioId) };
    }
    if (transactionId === null) return null;
    return {
      label: t(
        kind === 'missing_rate' ? 'noticeActions.enterRate' : 'noticeActions.openTransaction',
      ),
      onPress: () => openTransaction(notice),
    };
  }

  const action = getAction();
  return (
    <Column gap="sm">
      <Text variant="description" tone="primary">
        {describeNotice(notice, locale)}
      </Text>
      {action && <Button {...action} variant="secondary" size="small" style={styles.action} />}
    </Column>
  );
}

/** The notices of one severity, each with the action that settles it. Renders nothing without any. */
export function ReportNotices({
  report,
  scope,
  severity,
}: ReportProps & { severity: NoticeSeverity }): ReactElement | null {
  const locale = useReportLocale();
  const { t } = locale;
  const notices = report.notices.filter((notice) => notice.severity === severity);
  if (notices.length === 0) return null;

  const list = (
    <TruncatedList
      items={notices}
      initialCount={severity === 'incomplete' ? 2 : undefined}
      renderItem={(notice) => <NoticeItem notice={notice} portfolioId={scope.portfolioId} />}
    />
  );
  if (severity === 'incomplete') return <IncompleteNotice>{list}</IncompleteNotice>;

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
      {list}
    </ExpandableCard>
  );
}

const styles = StyleSheet.create({
  action: { alignSelf: 'flex-start', maxWidth: '100%' },
});

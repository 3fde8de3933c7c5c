import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { TaxNoticeResponse } from '@/api/generated';
import { Button, type ButtonAction, Column, Text } from '@/components';
import { useReportLocale } from '@/report/reportLocale';
import { describeNotice } from '@/report/reportText';

import { openLossSales, openTransaction } from './navigation';
import { TruncatedList } from './TruncatedList';
import { useWindowLengthQuestion } from './useWindowLengthQuestion';

interface ReportNoticeListProps {
  notices: TaxNoticeResponse[];
  portfolioId: string | undefined;
  initialCount?: number;
}

/** Each notice has the action that settles it. All open windows share one. */
export function ReportNoticeList({
  notices,
  portfolioId,
  initialCount,
}: ReportNoticeListProps): ReactElement {
  const { t } = useReportLocale();
  return (
    <>
      <TruncatedList
        items={notices}
        initialCount={initialCount}
        renderItem={(notice) => <NoticeItem notice={notice} />}
      />
      {notices.some(({ kind }) => kind === 'open_window') && (
        <ActionButton
          label={t('noticeActions.openWindows')}
          onPress={() => openLossSales(portfolioId)}
        />
      )}
    </>
  );
}

function useNoticeAction(notice: TaxNoticeResponse): ButtonAction | null {
  const { t } = useReportLocale();
  const askWindowLength = useWindowLengthQuestion();
  const { kind, importId, assetId, assetName, transactionId } = notice;
  if (importId !== null) {
    return {
      label: t('noticeActions.fixRows'),
      onPress: () => router.push({ pathname: '/imports/[id]', params: { id: importId } }),
    };
  }
  if (kind === 'unconfirmed_window_length' && assetId !== null && assetName !== null) {
    return {
      label: t('noticeActions.stateListing'),
      onPress: () => void askWindowLength({ assetId, assetName }),
    };
  }
  if (kind === 'open_window' || transactionId === null) return null;
  return {
    label: t(kind === 'missing_rate' ? 'noticeActions.enterRate' : 'noticeActions.openTransaction'),
    onPress: () => openTransaction(notice),
  };
}

function NoticeItem({ notice }: { notice: TaxNoticeResponse }): ReactElement {
  const locale = useReportLocale();
  const action = useNoticeAction(notice);
  return (
    <Column gap="sm">
      <Text variant="description" tone="primary">
        {describeNotice(notice, locale)}
      </Text>
      {action && <ActionButton {...action} />}
    </Column>
  );
}

function ActionButton(action: ButtonAction): ReactElement {
  return <Button {...action} variant="secondary" size="small" style={styles.action} />;
}

const styles = StyleSheet.create({
  action: { alignSelf: 'flex-start', maxWidth: '100%' },
});

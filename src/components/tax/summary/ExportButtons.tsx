import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useWriteGuard } from '@/api/useWriteGuard';
import { Button, confirmAction, Row, Text, useErrorToast } from '@/components';
import { runProAction, useIsPro } from '@/components/account/proGate';
import type { ReportFileType } from '@/export/renderReportFile';
import { useShareReport } from '@/export/useShareReport';
import { useTranslation } from '@/i18n';

import type { ReportProps } from '../ReportLoader';

const FILE_TYPES: ReportFileType[] = ['pdf', 'csv'];

export function ExportButtons({ report, scope }: ReportProps): ReactElement {
  const { t } = useTranslation('tax');
  const isPro = useIsPro();
  const { offlineMessage, checkCanWrite } = useWriteGuard('export');
  const showErrorToast = useErrorToast();
  const shareReport = useShareReport(scope);
  const caption = offlineMessage ?? (isPro ? null : t('export.proNote'));

  function confirmIncompleteExport(): Promise<boolean> {
    return confirmAction({
      title: t('status.incompleteTitle'),
      message: t('status.incompleteMessage'),
      confirmLabel: t('export.anyway'),
    });
  }

  async function exportReport(fileType: ReportFileType): Promise<void> {
    if (!checkCanWrite()) return;
    if (report.isIncomplete && !(await confirmIncompleteExport())) return;
    await runProAction('reportExport', () => shareReport.mutateAsync(fileType)).catch(
      showErrorToast,
    );
  }

  return (
    <>
      <Row wrap gap="sm">
        {FILE_TYPES.map((fileType) => (
          <Button
            key={fileType}
            label={t(`export.${fileType}`)}
            variant="secondary"
            size="small"
            isLoading={shareReport.isPending && shareReport.variables === fileType}
            disabled={offlineMessage !== null || shareReport.isPending}
            onPress={() => void exportReport(fileType)}
            style={styles.button}
          />
        ))}
      </Row>
      {caption !== null && (
        <Text variant="caption" align="center">
          {caption}
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1 },
});

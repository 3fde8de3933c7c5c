import { fetchTaxExport, type ReportScope } from '@/api/taxReports';
import { type ApiMutation, useApiMutation } from '@/api/useApiMutation';
import { useServices } from '@/services';
import { useSettings } from '@/state/settings';

import { renderReportFile, type ReportFileType } from './renderReportFile';

/** Saves the report as a file and opens the share sheet. */
export function useShareReport(scope: ReportScope): ApiMutation<void, ReportFileType> {
  const { fileStorage, printer, sharing } = useServices();
  const language = useSettings((settings) => settings.language);
  return useApiMutation({
    async send(fileType) {
      const data = await fetchTaxExport(scope);
      const { fileName, mimeType, content } = renderReportFile(data, fileType, language);
      const saveFile = fileType === 'pdf' ? printer.printToPdf : fileStorage.writeTextFile;
      const uri = await saveFile(fileName, content);
      return { data: await sharing.shareFile({ uri, fileName, mimeType }) };
    },
    invalidatedKeys: [],
  });
}

import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';

import { getExportFile } from './fileStorage';

export interface Printer {
  /** Renders `html` as a landscape A4 PDF in the export directory and resolves to the file's URI. */
  printToPdf: (fileName: string, html: string) => Promise<string>;
}

/** In points. Only iOS reads `margins`; Android takes them from the page's `@page` rule. */
const PAGE_LAYOUT = {
  width: 842,
  height: 595,
  margins: { top: 36, right: 36, bottom: 36, left: 36 },
};

export const devicePrinter: Printer = {
  async printToPdf(fileName, html) {
    const { uri } = await printToFileAsync({ html, ...PAGE_LAYOUT });
    const exportFile = getExportFile(fileName);
    await new File(uri).move(exportFile, { overwrite: true });
    return exportFile.uri;
  },
};

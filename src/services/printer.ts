import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';

import { getExportFile } from './fileStorage';

export interface Printer {
  /** Renders `html` as an A4 PDF in the export directory and resolves to the file's URI. */
  printToPdf: (fileName: string, html: string) => Promise<string>;
}

const A4_SIZE_POINTS = { width: 595, height: 842 };

export const devicePrinter: Printer = {
  async printToPdf(fileName, html) {
    const { uri } = await printToFileAsync({ html, ...A4_SIZE_POINTS });
    const exportFile = getExportFile(fileName);
    await new File(uri).move(exportFile, { overwrite: true });
    return exportFile.uri;
  },
};

import type { FileStorage } from '@/services/fileStorage';
import type { Printer } from '@/services/printer';
import type { Sharing } from '@/services/sharing';

const objectUrls: string[] = [];

function createObjectUrl(text: string, mimeType: string): string {
  const url = URL.createObjectURL(new Blob([text], { type: `${mimeType};charset=utf-8` }));
  objectUrls.push(url);
  return url;
}

export const browserFileStorage: FileStorage = {
  writeTextFile: async (_fileName, text) => createObjectUrl(text, 'text/plain'),
  deleteAllFiles: async () => objectUrls.splice(0).forEach((url) => URL.revokeObjectURL(url)),
};

/** A page cannot render a PDF file, so the "PDF" is the HTML that a phone would print. */
export const browserPrinter: Printer = {
  printToPdf: async (_fileName, html) => createObjectUrl(html, 'text/html'),
};

/** Downloads the file. */
export const browserSharing: Sharing = {
  async shareFile({ uri, fileName }) {
    const link = document.createElement('a');
    link.href = uri;
    link.download = fileName.replace(/\.pdf$/, '.html');
    link.click();
  },
};

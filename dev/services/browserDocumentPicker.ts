import { createDocumentPicker } from '@/services/documentPicker';

export const browserDocumentPicker = createDocumentPicker(({ file, name }) => {
  if (file === undefined) throw new Error(`The browser returned no File for name=${name}.`);
  return file;
});

import { type DocumentPickerAsset, getDocumentAsync } from 'expo-document-picker';

export interface PickedDocument {
  name: string;
  sizeBytes: number | null;
  /** The value for a multipart field. Send it with `multipartOptions` from `@/api/multipart`. */
  uploadPart: Blob;
}

export interface DocumentPicker {
  /** Resolves to an empty list when the user cancels. */
  pickDocuments: () => Promise<PickedDocument[]>;
}

export function createDocumentPicker(
  getUploadPart: (asset: DocumentPickerAsset) => Blob,
): DocumentPicker {
  return {
    async pickDocuments() {
      // No type filter: file providers label CSV files with many different MIME types.
      const { assets } = await getDocumentAsync({
        multiple: true,
        copyToCacheDirectory: true,
        base64: false,
      });
      return (assets ?? []).map((asset) => ({
        name: asset.name,
        sizeBytes: asset.size ?? null,
        uploadPart: getUploadPart(asset),
      }));
    },
  };
}

// React Native's FormData streams a file from this descriptor, which the DOM types do not declare.
export const deviceDocumentPicker = createDocumentPicker(
  ({ uri, name, mimeType }) =>
    ({ uri, name, type: mimeType ?? 'application/octet-stream' }) as unknown as Blob,
);

import { shareAsync } from 'expo-sharing';

export interface SharedFile {
  uri: string;
  fileName: string;
  mimeType: string;
}

export interface Sharing {
  /** Opens the system share sheet. */
  shareFile: (file: SharedFile) => Promise<void>;
}

export const deviceSharing: Sharing = {
  shareFile: ({ uri, fileName, mimeType }) => shareAsync(uri, { mimeType, dialogTitle: fileName }),
};

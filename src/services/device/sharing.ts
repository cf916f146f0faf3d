import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

/** Opens the system share sheet. */
export type Sharing = {
  shareText: (text: string) => Promise<void>;
  shareCsvFile: (fileName: string, content: string) => Promise<void>;
  /** A file stays in the cache after it is shared, since the receiving app may read it later. */
  deleteSharedFiles: () => void;
};

const DIRECTORY_NAME = 'exports';

export const nativeSharing: Sharing = {
  async shareText(text) {
    await Share.share({ message: text });
  },

  async shareCsvFile(fileName, content) {
    const directory = new Directory(Paths.cache, DIRECTORY_NAME);
    directory.create({ idempotent: true });
    const file = new File(directory, fileName);
    file.write(content);
    await shareAsync(file.uri, { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' });
  },

  deleteSharedFiles() {
    const directory = new Directory(Paths.cache, DIRECTORY_NAME);
    if (directory.exists) directory.delete();
  },
};

import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import type { ShareSheet } from '@/services/share';

function getSharedDirectory(): Directory {
  return new Directory(Paths.cache, 'shared');
}

function deleteSharedDirectory(): void {
  const directory = getSharedDirectory();
  if (directory.exists) directory.delete();
}

/** The receiving app may read a file after the sheet closes, so it stays until the next share. */
function createSharedFile(name: string): File {
  deleteSharedDirectory();
  const directory = getSharedDirectory();
  directory.create();
  return new File(directory, name);
}

export const nativeShareSheet: ShareSheet = {
  async shareText(text) {
    await Share.share({ message: text });
  },

  async shareFile({ name, mimeType, bytes }) {
    const file = createSharedFile(name);
    file.write(bytes);
    await shareAsync(file.uri, { mimeType });
  },

  async shareDownload({ name, mimeType, url, headers }) {
    const file = await File.downloadFileAsync(url, createSharedFile(name), { headers });
    await shareAsync(file.uri, { mimeType });
  },
  async deleteSharedFiles() {
    deleteSharedDirectory();
  },
};

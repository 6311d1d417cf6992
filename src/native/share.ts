import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import type { ShareSheet } from '@/services/share';

export const nativeShareSheet: ShareSheet = {
  async shareText(text) {
    await Share.share({ message: text });
  },

  async shareFile({ name, mimeType, bytes }) {
    // The receiving app may read the file after the sheet closes, so it stays until the next share.
    const directory = new Directory(Paths.cache, 'shared');
    if (directory.exists) directory.delete();
    directory.create();
    const file = new File(directory, name);
    file.write(bytes);
    await shareAsync(file.uri, { mimeType });
  },
};

import axios from 'axios';
import { Platform } from 'react-native';

import type { SharedDownload, SharedFile, ShareSheet } from '@/services/share';
import type { Snackbar } from '@/services/snackbar';

/** Shows what would be shared; a browser also downloads the file. */
export class PreviewShareSheet implements ShareSheet {
  constructor(private readonly snackbar: Snackbar) {}

  async shareText(text: string): Promise<void> {
    this.snackbar.show({ text: `Shared: ${text}` });
  }

  async shareFile({ name, mimeType, bytes }: SharedFile): Promise<void> {
    this.snackbar.show({ text: `Shared: ${name}` });
    if (Platform.OS !== 'web') return;
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([bytes.slice()], { type: mimeType }));
    link.download = name;
    link.click();
  }

  async shareDownload({ url, headers, ...file }: SharedDownload): Promise<void> {
    const { data } = await axios.get<ArrayBuffer>(url, { headers, responseType: 'arraybuffer' });
    await this.shareFile({ ...file, bytes: new Uint8Array(data) });
  }

  /** The preview keeps no copies. */
  async deleteSharedFiles(): Promise<void> {}
}

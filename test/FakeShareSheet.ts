import type { SharedDownload, SharedFile, ShareSheet } from '@/services/share';

export class FakeShareSheet implements ShareSheet {
  readonly texts: string[] = [];
  readonly files: SharedFile[] = [];
  readonly downloads: SharedDownload[] = [];

  async shareText(text: string): Promise<void> {
    this.texts.push(text);
  }

  async shareFile(file: SharedFile): Promise<void> {
    this.files.push(file);
  }

  async shareDownload(download: SharedDownload): Promise<void> {
    this.downloads.push(download);
  }

  async deleteSharedFiles(): Promise<void> {
    this.files.length = 0;
    this.downloads.length = 0;
  }
}

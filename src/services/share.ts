export interface SharedFile {
  name: string;
  mimeType: string;
  bytes: Uint8Array;
}

export interface SharedDownload extends Omit<SharedFile, 'bytes'> {
  url: string;
  headers: Record<string, string>;
}

/** The platform's share sheet. */
export interface ShareSheet {
  shareText(text: string): Promise<void>;
  shareFile(file: SharedFile): Promise<void>;
  /** Streams the response to disk, so that its size does not matter. */
  shareDownload(download: SharedDownload): Promise<void>;
  /** Deletes the copies that sharing left on the phone. */
  deleteSharedFiles(): Promise<void>;
}

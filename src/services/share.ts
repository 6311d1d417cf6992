export interface SharedFile {
  name: string;
  mimeType: string;
  bytes: Uint8Array;
}

/** The platform's share sheet. */
export interface ShareSheet {
  shareText(text: string): Promise<void>;
  shareFile(file: SharedFile): Promise<void>;
}

import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { nativeShareSheet } from './share';

const mockFiles = new Map();

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system', () => {
  let hasDirectory = false;
  return {
    Paths: { cache: 'file:///cache' },
    Directory: class {
      constructor(...segments) {
        this.uri = segments.join('/');
        this.exists = hasDirectory;
      }
      create() {
        if (hasDirectory) throw new Error('The directory already exists');
        hasDirectory = true;
      }
      delete() {
        if (!hasDirectory) throw new Error('The directory does not exist');
        hasDirectory = false;
        mockFiles.clear();
      }
    },
    File: class {
      static downloadFileAsync = jest.fn(async (_url, file) => file);
      constructor(directory, name) {
        this.uri = `${directory.uri}/${name}`;
      }
      write(bytes) {
        mockFiles.set(this.uri, bytes);
      }
    },
  };
});

const FILE = { name: 'ride.fit', mimeType: 'application/vnd.ant.fit', bytes: Uint8Array.of(1, 2) };
const DOWNLOAD = {
  name: 'export.zip',
  mimeType: 'application/zip',
  url: 'https://api.homestretch.test/file',
  headers: { Authorization: 'Bearer token' },
};

beforeEach(() => jest.clearAllMocks());

test('the sheet gets a file that holds the bytes', async () => {
  await nativeShareSheet.shareFile(FILE);

  expect(mockFiles.get(jest.mocked(shareAsync).mock.calls[0][0])).toEqual(FILE.bytes);
});

test('only the latest shared file is kept', async () => {
  await nativeShareSheet.shareFile(FILE);
  await nativeShareSheet.shareFile({ ...FILE, name: 'row.fit' });

  expect([...mockFiles.keys()]).toEqual(['file:///cache/shared/row.fit']);
});

test('shared files can be deleted', async () => {
  await nativeShareSheet.shareFile(FILE);

  await nativeShareSheet.deleteSharedFiles();

  expect(mockFiles.size).toBe(0);
});

test('a download carries its headers', async () => {
  await nativeShareSheet.shareDownload(DOWNLOAD);

  expect(File.downloadFileAsync).toHaveBeenCalledWith(DOWNLOAD.url, expect.any(File), {
    headers: DOWNLOAD.headers,
  });
});

test('a failed download opens no sheet', async () => {
  jest.mocked(File.downloadFileAsync).mockRejectedValueOnce(new Error('response has status 404'));

  await Promise.allSettled([nativeShareSheet.shareDownload(DOWNLOAD)]);

  expect(shareAsync).not.toHaveBeenCalled();
});

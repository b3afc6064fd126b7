import { File } from 'expo-file-system';

import { deleteStaleDownloads, files } from './files';

const mockFileUris = new Set();

jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));
jest.mock('expo-file-system', () => {
  const { basename, extname } = jest.requireActual('node:path');
  const joinUri = (segments) => segments.map((segment) => segment.uri ?? segment).join('/');

  class MockFile {
    static downloadFileAsync = jest.fn();
    constructor(...segments) {
      this.uri = joinUri(segments);
      this.name = basename(this.uri);
      this.extension = extname(this.uri);
      this.exists = mockFileUris.has(this.uri);
    }
    delete() {
      if (!mockFileUris.delete(this.uri)) {
        throw new Error(`File does not exist: uri=${this.uri}`);
      }
    }
    async move(destination) {
      mockFileUris.delete(destination.uri);
      this.delete();
      mockFileUris.add(destination.uri);
    }
  }
  MockFile.prototype.upload = jest.fn();

  class MockDirectory {
    constructor(...segments) {
      this.uri = joinUri(segments);
    }
    create() {}
    list() {
      return [...mockFileUris].filter((uri) => uri.startsWith(`${this.uri}/`)).map((uri) => new MockFile(uri));
    }
    delete() {
      this.list().forEach((file) => file.delete());
    }
  }

  return { File: MockFile, Directory: MockDirectory, Paths: { cache: 'file:///cache', document: 'file:///documents' } };
});

const VIDEO = { uri: 'file:///cache/recording.mov', mimeType: 'video/quicktime' };
const SIGNED_URL = 'http://127.0.0.1/media?signature=1';

beforeEach(() => {
  mockFileUris.clear();
  mockFileUris.add(VIDEO.uri);
});

describe('drafts', () => {
  test('moves a recording from the cache to the documents directory', async () => {
    await files.saveDraft(VIDEO, 'request-1');

    expect([...mockFileUris]).toEqual(['file:///documents/drafts/request-1.mov']);
  });

  test('lists a draft under the name that it was saved with', async () => {
    await files.saveDraft(VIDEO, 'user-1.request-1');

    await expect(files.listDrafts()).resolves.toEqual([
      { name: 'user-1.request-1', uri: 'file:///documents/drafts/user-1.request-1.mov', mimeType: 'video/quicktime' },
    ]);
  });

  test('keeps a draft that is saved onto itself', async () => {
    const draft = await files.saveDraft(VIDEO, 'request-1');

    await files.saveDraft(draft, 'request-1');

    expect([...mockFileUris]).toEqual(['file:///documents/drafts/request-1.mov']);
  });

  test('deletes a file idempotently', async () => {
    await files.deleteFile(VIDEO.uri);
    await files.deleteFile(VIDEO.uri);

    expect([...mockFileUris]).toEqual([]);
  });
});

describe('uploadFile', () => {
  test('sends an abortable background PUT with the MIME type', async () => {
    const { signal } = new AbortController();
    File.prototype.upload.mockResolvedValue({ status: 200, body: '' });

    await files.uploadFile({ url: SIGNED_URL, file: VIDEO, signal });

    expect(File.prototype.upload).toHaveBeenCalledWith(
      SIGNED_URL,
      expect.objectContaining({
        httpMethod: 'PUT',
        headers: { 'Content-Type': 'video/quicktime' },
        sessionType: 'background',
        signal,
      }),
    );
  });

  test('resolves with the status and body of a refusal', async () => {
    File.prototype.upload.mockResolvedValue({ status: 409, body: 'request_closed', headers: {} });

    await expect(files.uploadFile({ url: SIGNED_URL, file: VIDEO })).resolves.toEqual({
      status: 409,
      body: 'request_closed',
    });
  });

  test('reports progress as a fraction', async () => {
    const onProgress = jest.fn();
    File.prototype.upload.mockImplementation(async (_url, options) => {
      options.onProgress({ bytesSent: 50, totalBytes: 200 });
      return { status: 200, body: '' };
    });

    await files.uploadFile({ url: SIGNED_URL, file: VIDEO, onProgress });

    expect(onProgress).toHaveBeenCalledWith(0.25);
  });
});

describe('downloadFile', () => {
  const options = { url: SIGNED_URL, fileName: 'INV-000001.pdf' };

  beforeEach(() => {
    File.downloadFileAsync.mockImplementation(async (_url, destination, { onProgress }) => {
      onProgress({ bytesWritten: 50, totalBytes: -1 });
      return destination;
    });
  });

  test('returns a cache file with the given name', async () => {
    await expect(files.downloadFile(options)).resolves.toEqual({
      uri: expect.stringMatching(/^file:\/\/\/cache\/downloads\/.+\/INV-000001\.pdf$/),
      mimeType: 'application/pdf',
    });
  });

  test('gives downloads of the same name separate files', async () => {
    const [firstFile, secondFile] = await Promise.all([files.downloadFile(options), files.downloadFile(options)]);

    expect(firstFile.uri).not.toBe(secondFile.uri);
  });

  test('sends the given headers', async () => {
    await files.downloadFile({ ...options, headers: { Authorization: 'Bearer token' } });

    expect(File.downloadFileAsync.mock.calls[0][2].headers).toEqual({ Authorization: 'Bearer token' });
  });

  test('reports zero progress when the size is unknown', async () => {
    const onProgress = jest.fn();

    await files.downloadFile({ ...options, onProgress });

    expect(onProgress).toHaveBeenCalledWith(0);
  });

  test('deletes the partial file after a failure', async () => {
    File.downloadFileAsync.mockImplementation(async (_url, destination) => {
      mockFileUris.add(destination.uri);
      throw new Error('Connection reset');
    });

    await expect(files.downloadFile(options)).rejects.toThrow('Connection reset');
    expect([...mockFileUris]).toEqual(['file:///cache/recording.mov']);
  });
});

test('deleteStaleDownloads deletes downloads and no other file', () => {
  mockFileUris.add('file:///cache/downloads/1/INV-000001.pdf');

  deleteStaleDownloads();

  expect([...mockFileUris]).toEqual(['file:///cache/recording.mov']);
});

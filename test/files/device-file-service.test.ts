import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { createDeviceFileService } from '@/lib/files/device-file-service';

jest.mock('expo-file-system', () => ({
  File: Object.assign(jest.fn(), { pickFileAsync: jest.fn() }),
  Paths: { cache: 'file:///cache' },
}));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const service = createDeviceFileService();

beforeEach(() => jest.resetAllMocks());

describe('shareFile', () => {
  const csvFile = { name: 'logbook.csv', mimeType: 'text/csv', text: '\uFEFFHäst;Humör' };
  const write = jest.fn();

  beforeEach(() => {
    jest.mocked(File).mockImplementation((...segments) => {
      const file: Partial<File> = { uri: segments.join('/'), write };
      return file as File;
    });
  });

  it('writes the text unchanged', async () => {
    await service.shareFile(csvFile);

    expect(write).toHaveBeenCalledWith(csvFile.text);
  });

  it('shares the cached file under its name and MIME type', async () => {
    await service.shareFile(csvFile);

    expect(shareAsync).toHaveBeenCalledWith('file:///cache/logbook.csv', {
      mimeType: 'text/csv',
      dialogTitle: 'logbook.csv',
    });
  });

  it('rejects without opening the share sheet when the write fails', async () => {
    write.mockImplementation(() => {
      throw new Error('ENOSPC');
    });

    await expect(service.shareFile(csvFile)).rejects.toThrow('ENOSPC');
    expect(shareAsync).not.toHaveBeenCalled();
  });

  it('rejects when the share sheet cannot open', async () => {
    jest.mocked(shareAsync).mockRejectedValue(new Error('SharingInProgress'));

    await expect(service.shareFile(csvFile)).rejects.toThrow('SharingInProgress');
  });
});

describe('pickFile', () => {
  const pickFileAsync = File.pickFileAsync as jest.Mock;
  const readBytes = jest.fn();

  function setSelectedFile(size: number | null): void {
    pickFileAsync.mockResolvedValue({ canceled: false, result: { size, bytes: readBytes } });
  }

  beforeEach(() => setSelectedFile(2048));

  it('accepts a file of any MIME type', async () => {
    await service.pickFile();

    expect(pickFileAsync).toHaveBeenCalledWith({ mimeTypes: ['*/*'] });
  });

  it('returns null when the user cancels', async () => {
    pickFileAsync.mockResolvedValue({ canceled: true, result: null });

    await expect(service.pickFile()).resolves.toBeNull();
  });

  it('reports the size without reading the content', async () => {
    await expect(service.pickFile()).resolves.toMatchObject({ sizeBytes: 2048 });
    expect(readBytes).not.toHaveBeenCalled();
  });

  it('reports an unknown size as 0', async () => {
    setSelectedFile(null);

    await expect(service.pickFile()).resolves.toMatchObject({ sizeBytes: 0 });
  });

  it('reads the content on request', async () => {
    readBytes.mockResolvedValue(Uint8Array.of(123, 125));

    const file = await service.pickFile();

    await expect(file?.readBytes()).resolves.toEqual(Uint8Array.of(123, 125));
  });
});

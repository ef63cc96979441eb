/** Runs on the in-memory file system that expo-file-system provides for Jest. */
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { mockPlatform } from '../../__tests__/mockPlatform';
import { expoFiles } from '../expoFiles';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const JSON_TEXT = '{"who":"Zoë 🙂"}';

function getExportFile(): File {
  return new File(Paths.cache, 'exports', 'thaw.json');
}

async function mockPickedFile(): Promise<File> {
  const file = new File(Paths.document, 'backup.txt');
  await file.write(JSON_TEXT);
  jest.spyOn(File, 'pickFileAsync').mockResolvedValue({ result: file, canceled: false } as never);
  return file;
}

afterEach(async () => {
  jest.restoreAllMocks();
  jest.mocked(shareAsync).mockReset();
  await expoFiles.deleteExportFiles();
});

describe('shareJsonFile', () => {
  test('shares the file as JSON', async () => {
    await expoFiles.shareJsonFile('thaw.json', JSON_TEXT);
    expect(shareAsync).toHaveBeenCalledWith(getExportFile().uri, {
      mimeType: 'application/json',
      UTI: 'public.json',
    });
  });

  test('keeps the file readable after the share sheet closes', async () => {
    await expoFiles.shareJsonFile('thaw.json', JSON_TEXT);
    expect(await getExportFile().text()).toBe(JSON_TEXT);
  });

  test('opens one share sheet for overlapping calls', async () => {
    await Promise.all([
      expoFiles.shareJsonFile('thaw.json', JSON_TEXT),
      expoFiles.shareJsonFile('thaw.json', JSON_TEXT),
    ]);
    expect(shareAsync).toHaveBeenCalledTimes(1);
  });

  test('rejects without sharing when the write fails', async () => {
    jest.spyOn(File.prototype, 'write').mockRejectedValue(new Error('No space left'));
    await expect(expoFiles.shareJsonFile('thaw.json', JSON_TEXT)).rejects.toThrow('No space left');
    expect(shareAsync).not.toHaveBeenCalled();
  });

  test('can be retried after the share sheet fails', async () => {
    jest.mocked(shareAsync).mockRejectedValueOnce(new Error('Failed to share'));
    await expect(expoFiles.shareJsonFile('thaw.json', '{}')).rejects.toThrow('Failed to share');
    await expoFiles.shareJsonFile('thaw.json', JSON_TEXT);
    expect(await getExportFile().text()).toBe(JSON_TEXT);
  });
});

describe('deleteExportFiles', () => {
  test('deletes a shared file', async () => {
    await expoFiles.shareJsonFile('thaw.json', JSON_TEXT);
    await expoFiles.deleteExportFiles();
    expect(getExportFile().exists).toBe(false);
  });

  test('resolves when nothing was exported', async () => {
    await expect(expoFiles.deleteExportFiles()).resolves.toBeUndefined();
  });
});

describe('pickFile', () => {
  test('allows every file type', async () => {
    await mockPickedFile();
    await expoFiles.pickFile();
    expect(File.pickFileAsync).toHaveBeenCalledWith({ mimeTypes: ['*/*'] });
  });

  test('resolves to null on cancellation', async () => {
    jest.spyOn(File, 'pickFileAsync').mockResolvedValue({ result: null, canceled: true } as never);
    expect(await expoFiles.pickFile()).toBeNull();
  });

  test('reports the size without reading the file', async () => {
    const textSpy = jest.spyOn(await mockPickedFile(), 'text');
    expect((await expoFiles.pickFile())?.sizeInBytes).toBe(Buffer.byteLength(JSON_TEXT));
    expect(textSpy).not.toHaveBeenCalled();
  });

  test('reads the text on request', async () => {
    await mockPickedFile();
    const pickedFile = await expoFiles.pickFile();
    expect(await pickedFile?.readText()).toBe(JSON_TEXT);
  });

  test('releaseCopy deletes the copy on iOS', async () => {
    mockPlatform('ios');
    const file = await mockPickedFile();
    await (await expoFiles.pickFile())?.releaseCopy();
    expect(file.exists).toBe(false);
  });

  test('releaseCopy keeps the original on Android', async () => {
    mockPlatform('android');
    const file = await mockPickedFile();
    await (await expoFiles.pickFile())?.releaseCopy();
    expect(file.exists).toBe(true);
  });
});

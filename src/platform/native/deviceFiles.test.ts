import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { deviceFiles } from './deviceFiles';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

function downloadFile(fileName: string) {
  const { signal } = new AbortController();
  const url = 'https://api.covestly.test/file';
  return deviceFiles.downloadFile({ url, fileName, signal, onProgress: jest.fn() });
}

function createCachedFile(directoryName: string, content = 'content') {
  const directory = new Directory(Paths.cache, directoryName);
  directory.create({ idempotent: true });
  const file = new File(directory, 'file');
  file.write(content);
  return file;
}

afterEach(() => deviceFiles.removeTemporaryFiles());

it.each(['Zeznanie żółć 税.pdf', 'Fund #2 100%.pdf'])('keeps the name "%s"', async (fileName) => {
  expect(new File(await downloadFile(fileName)).name).toBe(fileName);
});

it('replaces the characters that Android refuses in a file URI', async () => {
  expect(new File(await downloadFile('K-1 [amended] ^2.pdf')).name).toBe('K-1 (amended) _2.pdf');
});

it('keeps two downloads of one name apart', async () => {
  const firstUri = await downloadFile('K-1.pdf');
  const secondUri = await downloadFile('K-1.pdf');

  deviceFiles.removeFile(firstUri);

  expect([new File(firstUri).exists, new File(secondUri).exists]).toEqual([false, true]);
});

it('reports whether a file is present', async () => {
  const { uri } = createCachedFile('ImagePicker');
  expect(await deviceFiles.hasFile(uri)).toBe(true);

  deviceFiles.removeFile(uri);

  expect(await deviceFiles.hasFile(uri)).toBe(false);
});

it('leaves no partial file after a failed download', async () => {
  jest.spyOn(File, 'downloadFileAsync').mockImplementationOnce(async (_, destination) => {
    (destination as File).write('partial');
    throw new Error('connection lost');
  });

  await expect(downloadFile('K-1.pdf')).rejects.toThrow('connection lost');

  expect(new Directory(Paths.cache, 'Downloads').list()).toEqual([]);
});

it('reads the size and the leading bytes of a file', async () => {
  const { uri } = createCachedFile('DocumentPicker', '%PDF-1.7');

  const { sizeBytes, header } = await deviceFiles.inspectFile(uri, 4);

  expect([sizeBytes, String.fromCharCode(...header)]).toEqual([8, '%PDF']);
});

it('removes downloads and picked copies, but not resized photos', async () => {
  const files = [
    new File(await downloadFile('K-1.pdf')),
    createCachedFile('DocumentPicker'),
    createCachedFile('ImageManipulator'),
  ];

  deviceFiles.removeTemporaryFiles();

  expect(files.map((file) => file.exists)).toEqual([false, false, true]);
});

it('shares a file with its type', async () => {
  await deviceFiles.shareFile({ uri: 'file:///a.zip', name: 'a.zip', mimeType: 'application/zip' });

  expect(shareAsync).toHaveBeenCalledWith('file:///a.zip', {
    mimeType: 'application/zip',
    dialogTitle: 'a.zip',
  });
});

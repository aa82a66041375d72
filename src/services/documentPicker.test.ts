import { createFakeAdapters } from '../../test/fakeAdapters';
import { validatePickedFile } from './documentPicker';

const MAX_FILE_BYTES = 26_214_400;

function validatePdf(sizeBytes: number) {
  const { deviceFiles } = createFakeAdapters();
  const header = new TextEncoder().encode('%PDF-1.7');
  jest.mocked(deviceFiles.inspectFile).mockResolvedValue({ sizeBytes, header });
  return validatePickedFile(deviceFiles, { uri: 'file:///k1.pdf', name: 'k1.pdf' });
}

it('accepts a file of exactly 25 MB', async () => {
  expect(await validatePdf(MAX_FILE_BYTES)).toMatchObject({ mimeType: 'application/pdf' });
});

it('refuses a file of one byte more', async () => {
  expect(await validatePdf(MAX_FILE_BYTES + 1)).toBe('tooLarge');
});

import { createUploadPart } from './uploadPart';

interface NativeFormData {
  append: (name: string, value: unknown) => void;
  getParts: () => unknown[];
}

const { default: FormData } = jest.requireActual<{ default: new () => NativeFormData }>(
  'react-native/Libraries/Network/FormData',
);

it('is sent as a file from disk, with an ASCII header for any name', async () => {
  const file = { uri: 'file:///cache/a.pdf', name: 'żółć "1".pdf', mimeType: 'application/pdf' };
  const data = new FormData();

  data.append('file', await createUploadPart(file));

  expect(data.getParts()).toMatchObject([
    {
      uri: 'file:///cache/a.pdf',
      headers: {
        'content-type': 'application/pdf',
        'content-disposition': expect.stringMatching(
          /^form-data; name="file"; filename="[!#-~]+"$/,
        ),
      },
    },
  ]);
});

import { waitFor } from '@testing-library/react-native';

import { FakeServer } from '../../../test/fakeServer';
import { pressButton } from '../../../test/interactions';
import { renderApp } from '../../../test/render';

it('downloads the export and opens the share sheet', async () => {
  const server = new FakeServer();
  const fileName = 'Covestly export 2026-03-02.zip';
  server.on('GET /users/me/export-url', () => ({
    url: '/account-exports/1',
    fileName,
    sizeBytes: 9,
  }));
  const { adapters } = await renderApp({ server, route: { name: 'Account' } });

  await pressButton(/Export my data/);
  await pressButton(/^Export$/);

  await waitFor(() =>
    expect(adapters.deviceFiles.shareFile).toHaveBeenCalledWith(
      expect.objectContaining({ name: fileName, mimeType: 'application/zip' }),
    ),
  );
});

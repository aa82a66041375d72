import { act, screen } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';

import { buildOwnDeal, createDealServer } from '../../../test/dealBuilders';
import { enterText, pressButton, selectOption } from '../../../test/interactions';
import { buildGroup } from '../../../test/peopleBuilders';
import { advanceTime, renderApp } from '../../../test/render';
import { createProblem } from '../../../test/responses';
import type { Deal, Group } from '../../services/generated/schema';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

const REQUIRED_TERMS = {
  title: 'Maple Court Apartments',
  sponsor: 'Northgate Partners',
  category: 'real_estate',
  summary: 'A 96-unit garden complex.',
  relation: 'investor',
};

async function openForm(group?: Group) {
  const server = createDealServer();
  server.on('GET /groups', () => ({ items: group ? [group] : [] }));
  server.on('POST /deals', () => buildOwnDeal());
  server.on('POST /files', () => ({ key: 'file-1', mimeType: 'application/pdf', sizeBytes: 2048 }));
  const app = await renderApp({ server, route: { name: 'DealCreate' } });
  return { ...app, getBodies: () => server.getRequests('POST /deals').map(({ body }) => body) };
}

async function openCompletedForm() {
  const form = await openForm();
  await enterText('Title', REQUIRED_TERMS.title);
  await enterText('Sponsor', REQUIRED_TERMS.sponsor);
  await enterText('Summary', REQUIRED_TERMS.summary);
  await pressButton(/^Category/);
  await selectOption(/Real estate/);
  await selectOption('Investor');
  return form;
}

async function pickFile() {
  const assets = [{ uri: 'file:///cache/summary', name: 'Summary.pdf', lastModified: 0 }];
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets });
  await pressButton('Attach a PDF');
  await advanceTime(0);
}

describe('sharing a deal', () => {
  it('addresses the member’s connections by default', async () => {
    const { getBodies } = await openCompletedForm();

    await pressButton('Share deal');

    expect(getBodies()).toEqual([{ id: expect.any(String), ...REQUIRED_TERMS }]);
  });

  it('requires the poster to state their stake', async () => {
    await openForm();

    await pressButton('Share deal');

    expect(await screen.findByText('Say what your stake is.')).toBeOnTheScreen();
  });

  it.each([
    ['public', 1],
    ['private', 0],
  ] as const)('for a %s group shows %d advertising warning', async (visibility, count) => {
    await openForm(buildGroup({ visibility }));

    await pressButton(/^Share with/);
    await selectOption(/Multifamily Club/);

    expect(screen.queryAllByText(/may not be advertised/)).toHaveLength(count);
  });

  it('sends the picked day as the closing date', async () => {
    const { adapters, getBodies } = await openCompletedForm();
    await pressButton(/^Closing date/);

    const [pickerProps] = (adapters.DatePicker as jest.Mock).mock.lastCall;
    await act(async () => pickerProps.onChange(new Date(2099, 1, 28, 23, 30)));
    await pressButton('Share deal');

    expect(getBodies()).toMatchObject([{ closingDate: '2099-02-28' }]);
  });

  it('uploads and attaches a PDF', async () => {
    const { getBodies } = await openCompletedForm();

    await pickFile();
    await pressButton('Share deal');

    expect(getBodies()).toMatchObject([{ attachmentKey: 'file-1', attachmentName: 'Summary.pdf' }]);
  });

  it('refuses an image before uploading it', async () => {
    const { adapters, server } = await openForm();
    const header = Uint8Array.of(0xff, 0xd8, 0xff, 0xe0);
    jest.mocked(adapters.deviceFiles.inspectFile).mockResolvedValue({ sizeBytes: 4, header });

    await pickFile();

    expect(screen.getByText('Choose a PDF file.')).toBeOnTheScreen();
    expect(server.getRequests('POST /files')).toHaveLength(0);
  });

  it('repeats a failed submission with the same id and text', async () => {
    const { server, getBodies } = await openCompletedForm();
    server.on('POST /deals', () => createProblem(503, 'unavailable'));

    await pressButton('Share deal');
    await pressButton('Share deal');

    const [firstBody] = getBodies();
    expect(getBodies()).toEqual([firstBody, firstBody]);
  });
});

describe('an edit after a lost response', () => {
  async function submitEditedForm(storedDeal: Partial<Deal>) {
    const { server, getBodies } = await openCompletedForm();
    server.on('POST /deals', () => createProblem(504, 'unavailable'));
    await pressButton('Share deal');
    const id = String(getBodies()[0]?.id);
    server.on('POST /deals', () => buildOwnDeal({ id, ...storedDeal }));
    server.on(`PUT /deals/${id}`, () => buildOwnDeal({ id }));
    server.on(`DELETE /deals/${id}`, () => '');
    await enterText('Title', 'Birch Lane');
    await pressButton('Share deal');
    return { server, getBodies, id };
  }

  it('updates the stored deal', async () => {
    const { server, getBodies, id } = await submitEditedForm({});

    expect(getBodies().map((body) => body.id)).toEqual([id, id]);
    expect(server.getRequests(`PUT /deals/${id}`)[0]?.body.title).toBe('Birch Lane');
  });

  it('replaces a stored deal that has another audience', async () => {
    const { server, getBodies, id } = await submitEditedForm({ group: buildGroup() });

    expect(server.getRequests(`DELETE /deals/${id}`)).toHaveLength(1);
    expect(getBodies()[2]).toMatchObject({ id, title: 'Birch Lane' });
  });
});

describe('editing a deal', () => {
  it('sends every term that the member did not change', async () => {
    const terms = {
      minimumAmount: '25000.50',
      currency: 'EUR',
      targetReturnPercent: 7.25,
      closingDate: '2026-02-28',
      link: 'https://example.com/maple',
    };
    const attachment = { key: 'file-1', name: 'Summary.pdf', sizeBytes: 2048 };
    const server = createDealServer([buildOwnDeal({ ...terms, attachment })]);
    await renderApp({ server, route: { name: 'DealEdit', params: { dealId: 'deal-1' } } });

    await enterText('Title', 'Birch Lane');
    await pressButton('Save deal');

    expect(server.getRequests('PUT /deals/deal-1')[0]?.body).toEqual({
      ...REQUIRED_TERMS,
      ...terms,
      title: 'Birch Lane',
      minimumAmount: '25000.5',
      attachmentKey: 'file-1',
      attachmentName: 'Summary.pdf',
    });
  });
});

import { fireEvent, screen, userEvent } from '@testing-library/react-native';

import { buildDeal, createDealServer } from '../../../test/dealBuilders';
import { pressButton, selectOption } from '../../../test/interactions';
import { advanceTime, renderApp } from '../../../test/render';
import type { Deal } from '../../services/generated/schema';
import { toCalendarDate } from '../../utils/calendarDates';

async function openFeed(deals: Deal[] = [buildDeal()]) {
  const server = createDealServer(deals);
  await renderApp({ server, route: { name: 'Home', params: { screen: 'People' } } });
  await selectOption('Deals');
  await advanceTime(0);
  return { server, getLastParams: () => server.getRequests('GET /deals').at(-1)?.params };
}

describe('DealsSegment', () => {
  it('offers to share a deal when there is none', async () => {
    await openFeed([]);

    await pressButton('Share a deal');

    expect(await screen.findByRole('button', { name: 'Share deal' })).toBeOnTheScreen();
  });

  it('marks a card as unverified and edited', async () => {
    await openFeed([buildDeal({ interestCount: 9, editedAt: '2026-01-06T09:00:00Z' })]);

    expect(screen.getByText('9 interested · not verified · edited')).toBeOnTheScreen();
  });

  it('asks for deals closing soon by the device’s date', async () => {
    const { getLastParams } = await openFeed();

    await userEvent.press(screen.getByRole('checkbox', { name: 'Closing soon' }));

    expect(getLastParams()).toMatchObject({
      filter: 'closing_soon',
      today: toCalendarDate(new Date()),
    });
  });

  it('combines the category, the filter and the search', async () => {
    const { getLastParams } = await openFeed();

    await userEvent.press(screen.getByRole('checkbox', { name: 'Interested' }));
    await pressButton(/^Category/);
    await selectOption(/Energy/);
    fireEvent.changeText(screen.getByRole('searchbox', { name: 'Search deals' }), 'solar');
    await advanceTime(1000);

    expect(getLastParams()).toMatchObject({
      category: 'energy',
      filter: 'interested',
      query: 'solar',
    });
  });

  it('clears filters that match nothing', async () => {
    const { server } = await openFeed();
    server.on('GET /deals', ({ params }) => ({ items: params.filter ? [] : [buildDeal()] }));
    await userEvent.press(screen.getByRole('checkbox', { name: 'Yours' }));

    await pressButton('Show all');

    expect(await screen.findByText('Maple Court Apartments')).toBeOnTheScreen();
  });

  it('opens a listed deal while the server is unreachable', async () => {
    const { server } = await openFeed();
    server.isReachable = false;

    await pressButton(/Maple Court Apartments/);

    expect(await screen.findByText('Covestly has not verified this deal')).toBeOnTheScreen();
  });
});

import { screen } from '@testing-library/react-native';
import { useState, type ComponentProps } from 'react';
import { Text } from 'react-native';

import { pressButton } from '../../../test/interactions';
import { renderWithProviders } from '../../../test/render';
import { PagedList } from './PagedList';

type ListProps = ComponentProps<typeof PagedList<string>>;

const TIMEOUT_ERROR = { code: 'timeout', status: 0 };

function renderList(query: Partial<ListProps['query']>, props: Partial<ListProps> = {}) {
  return renderWithProviders(
    <PagedList
      query={{ refetch: jest.fn(), ...query }}
      items={[]}
      keyExtractor={(item) => item}
      renderItem={(item) => <Text>{item}</Text>}
      empty={<Text>Nothing yet</Text>}
      {...props}
    />,
  );
}

describe('PagedList', () => {
  it('shows a skeleton and no empty state before the first response', async () => {
    await renderList({});

    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
    expect(screen.queryByText('Nothing yet')).not.toBeOnTheScreen();
  });

  it('offers Retry when the first request fails', async () => {
    const refetch = jest.fn();
    await renderList({ error: TIMEOUT_ERROR, refetch });

    await pressButton('Retry');

    expect(refetch).toHaveBeenCalledTimes(1);
  });

  it('keeps cached items under the error of a failed refetch', async () => {
    await renderList({ data: {}, error: TIMEOUT_ERROR }, { items: ['Deed'] });

    expect(screen.getByText('Deed')).toBeOnTheScreen();
    expect(screen.getByText(/taking too long/)).toBeOnTheScreen();
  });

  it('requests the next page when the last item is in view', async () => {
    const fetchNextPage = jest.fn();

    await renderList({ data: {}, hasNextPage: true, fetchNextPage }, { items: ['Deed'] });

    expect(fetchNextPage).toHaveBeenCalledTimes(1);
  });

  it('does not render a loaded item again when the next page arrives', async () => {
    const renderItem = jest.fn((item: string) => <Text>{item}</Text>);
    function GrowingList() {
      const [items, setItems] = useState(['Deed', 'Lease']);
      const fetchNextPage = () => setItems(['Deed', 'Lease', 'Will']);
      const query = {
        data: {},
        refetch: jest.fn(),
        hasNextPage: items.length === 2,
        fetchNextPage,
      };
      return (
        <PagedList
          query={query}
          items={items}
          keyExtractor={(item) => item}
          renderItem={renderItem}
          empty={null}
        />
      );
    }

    await renderWithProviders(<GrowingList />);

    expect(screen.getByText('Will')).toBeOnTheScreen();
    expect(renderItem.mock.calls.filter(([item]) => item === 'Deed')).toHaveLength(1);
  });

  it('shows one heading for consecutive items of a section', async () => {
    await renderList(
      { data: {} },
      { items: ['Ada', 'Alex', 'Bo'], getSectionTitle: (item) => item.charAt(0) },
    );

    expect(screen.getAllByRole('heading').map(({ props }) => props.children)).toEqual(['A', 'B']);
  });
});

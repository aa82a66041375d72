import { chainLists } from './chainLists';

function buildQuery(items: string[] | undefined, overrides = {}) {
  return {
    data: items && { pages: [{ items }], pageParams: [null] },
    refetch: jest.fn(),
    hasNextPage: false,
    isFetchingNextPage: false,
    fetchNextPage: jest.fn(),
    ...overrides,
  };
}

describe('chainLists', () => {
  it('holds the second list back while the first has more pages', () => {
    const first = buildQuery(['a'], { hasNextPage: true });

    const { items, query } = chainLists(first, buildQuery(['b']));

    expect(items).toEqual(['a']);
    expect(query.fetchNextPage).toBe(first.fetchNextPage);
  });

  it('pages the second list once the first is complete', () => {
    const second = buildQuery(['b'], { hasNextPage: true });

    const { items, query } = chainLists(buildQuery(['a']), second);

    expect(items).toEqual(['a', 'b']);
    expect(query.fetchNextPage).toBe(second.fetchNextPage);
  });

  it('is still loading while an empty list waits for the other', () => {
    expect(chainLists(buildQuery([]), buildQuery(undefined)).query.data).toBeUndefined();
  });

  it('shows the second list with the error of a failed first one', () => {
    const { items, query } = chainLists(
      buildQuery(undefined, { error: 'failed' }),
      buildQuery(['b']),
    );

    expect(items).toEqual(['b']);
    expect(query).toMatchObject({ data: expect.anything(), error: 'failed' });
  });
});

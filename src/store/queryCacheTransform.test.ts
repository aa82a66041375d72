import { QueryStatus } from '@reduxjs/toolkit/query';

import { selectQueriesToStore } from './queryCacheTransform';

function buildEntry(overrides: object = {}) {
  return { status: QueryStatus.fulfilled, data: { id: 1 }, fulfilledTimeStamp: 1, ...overrides };
}

it('stores an entry that is being refetched as fulfilled', () => {
  const stored = selectQueriesToStore({ plans: buildEntry({ status: QueryStatus.pending }) });

  expect(stored.plans?.status).toBe(QueryStatus.fulfilled);
});

it('stores only the first page of a list', () => {
  const data = { pages: ['first', 'second'], pageParams: [null, 'cursor'] };

  const stored = selectQueriesToStore({ plans: buildEntry({ data }) });

  expect(stored.plans?.data).toEqual({ pages: ['first'], pageParams: [null] });
});

it('stores no search', () => {
  const search = buildEntry({ originalArgs: { query: 'k1' } });

  expect(selectQueriesToStore({ search })).toEqual({});
});

it('drops the oldest entries past the size limit', () => {
  const data = 'x'.repeat(300_000);

  const stored = selectQueriesToStore({
    older: buildEntry({ data, fulfilledTimeStamp: 1 }),
    newer: buildEntry({ data, fulfilledTimeStamp: 2 }),
  });

  expect(Object.keys(stored)).toEqual(['newer']);
});

it.each([undefined, { query: undefined }])(
  'prefers a list with the argument %p',
  (originalArgs) => {
    const data = 'x'.repeat(300_000);

    const stored = selectQueriesToStore({
      list: buildEntry({ data, originalArgs, fulfilledTimeStamp: 1 }),
      record: buildEntry({ data, originalArgs: 'plan-1', fulfilledTimeStamp: 2 }),
    });

    expect(Object.keys(stored)).toEqual(['list']);
  },
);

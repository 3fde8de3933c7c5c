import { Buffer } from 'node:buffer';

import { MAXIMUM_CACHE_BYTES, MAXIMUM_PAGE_COUNT, serializeCache } from './serializeCache';

const ANDROID_ROW_LIMIT_BYTES = 2 * 1024 * 1024;

function buildQuery(name, data, dataUpdatedAt = 1) {
  return { queryKey: [name], queryHash: name, state: { status: 'success', data, dataUpdatedAt } };
}

function serializeQueries(queries, activeQueryHashes = []) {
  return serializeCache(
    { buster: '1.0.0', timestamp: 1, clientState: { queries, mutations: [] } },
    activeQueryHashes,
  );
}

function getStoredQueries(queries, activeQueryHashes = []) {
  return JSON.parse(serializeQueries(queries, activeQueryHashes)).clientState.queries;
}

it('keeps only the first pages of a list of 10,000 transactions', () => {
  const pages = Array.from({ length: 200 }, () => ({
    items: Array(50).fill({ assetName: 'Iberdrola' }),
  }));
  const list = buildQuery('transactions', { pages, pageParams: [...pages.keys()] });

  const [{ state }] = getStoredQueries([list]);

  expect(state.data.pages).toHaveLength(MAXIMUM_PAGE_COUNT);
  expect(state.data.pageParams).toHaveLength(MAXIMUM_PAGE_COUNT);
});

it("fits Android's row limit in base64, also with multi-byte text", () => {
  const queries = Array.from({ length: 100 }, (_, index) =>
    buildQuery(`${index}`, '€'.repeat(20_000)),
  );

  const base64 = Buffer.from(serializeQueries(queries)).toString('base64');

  expect(base64.length).toBeLessThan(ANDROID_ROW_LIMIT_BYTES);
});

it('drops the least recently fetched query first', () => {
  const data = 'x'.repeat(MAXIMUM_CACHE_BYTES * 0.4);
  const queries = [
    buildQuery('old', data, 1),
    buildQuery('newest', data, 3),
    buildQuery('new', data, 2),
  ];

  expect(getStoredQueries(queries).map((query) => query.queryHash)).toEqual(['newest', 'new']);
});

it("keeps a mounted screen's query before a more recent one", () => {
  const data = 'x'.repeat(MAXIMUM_CACHE_BYTES * 0.6);
  const queries = [buildQuery('portfolios', data, 1), buildQuery('sales', data, 2)];

  expect(getStoredQueries(queries, ['portfolios']).map((query) => query.queryHash)).toEqual([
    'portfolios',
  ]);
});

it('keeps the other queries when one exceeds the limit by itself', () => {
  const queries = [
    buildQuery('large', 'x'.repeat(MAXIMUM_CACHE_BYTES), 2),
    buildQuery('small', 'x', 1),
  ];

  expect(getStoredQueries(queries).map((query) => query.queryHash)).toEqual(['small']);
});

import type {
  AssetResponse,
  DividendPaymentResponse,
  DividendsResponse,
  FireInputs,
  HoldingResponse,
  ListingResponse,
  ManualPriceResponse,
  NewsItemResponse,
  PortfolioResponse,
} from '@/api/generated';

import { getById } from '../errors';
import { buildValuation, NO_DIVIDENDS } from '../fixtures/tracker';
import type { ApiState, Handlers } from '../types';

/** Figures are stored, not calculated. `valuation` and `holdings` describe every portfolio. */
export function createTrackerState() {
  return {
    valuation: buildValuation(),
    holdings: [] as HoldingResponse[],
    manualPrices: [] as ManualPriceResponse[],
    followedAssetIds: new Set<string>(),
    listings: [] as ListingResponse[],
    news: [] as NewsItemResponse[],
    dividends: {
      years: [],
      forecast: { ...NO_DIVIDENDS, months: [], payments: [] },
    } as DividendsResponse,
    dividendPayments: [] as DividendPaymentResponse[],
    fireInputs: null as FireInputs | null,
  };
}

function buildPage<Item>(items: Item[]) {
  return { items, nextCursor: null };
}

function summarizePortfolio(portfolio: PortfolioResponse, { ledger, tracker }: ApiState) {
  const transactions = ledger.transactions.filter(
    ({ portfolioId }) => portfolioId === portfolio.id,
  );
  return { ...portfolio, ...tracker.valuation, transactionCount: transactions.length };
}

function findHolding(assetId: string, { tracker }: ApiState) {
  return tracker.holdings.find(({ asset }) => asset.id === assetId);
}

function quoteAsset(asset: AssetResponse, state: ApiState) {
  const [manualPrice] = state.tracker.manualPrices;
  const price = manualPrice && { ...manualPrice, origin: 'manual' as const, isStale: false };
  return {
    asset,
    price: price ?? findHolding(asset.id, state)?.price ?? null,
    dayChangeRate: null,
  };
}

export const trackerHandlers: Handlers = {
  listPortfolios: (_request, state) => ({
    ...buildPage(state.ledger.portfolios.map((portfolio) => summarizePortfolio(portfolio, state))),
    totals: state.tracker.valuation,
  }),
  getPortfolio: ({ path }, state) =>
    summarizePortfolio(getById(state.ledger.portfolios, path.portfolio_id), state),
  listHoldings: (_request, { tracker }) => ({
    ...buildPage(tracker.holdings),
    cashEur: tracker.valuation.cashEur,
    allocation: [],
  }),
  getPerformance: () => ({ points: [], period: null, benchmarks: [] }),
  listPeriods: () => ({ years: [] }),

  getAssetOverview({ path }, state) {
    const holding = findHolding(path.asset_id, state);
    return {
      ...quoteAsset(getById(state.ledger.assets, path.asset_id), state),
      isFollowed: state.tracker.followedAssetIds.has(path.asset_id),
      total: holding ?? null,
      positions: state.ledger.portfolios.flatMap(({ id, name, kind }) =>
        holding ? { ...holding, portfolioId: id, portfolioName: name, portfolioKind: kind } : [],
      ),
      manualPrices: state.tracker.manualPrices,
    };
  },
  getPrices: () => ({ currency: 'EUR', points: [], changeRate: null, trades: [] }),
  listOpenLots: () => buildPage([]),
  saveManualPrice({ path, body }, { tracker }) {
    tracker.manualPrices.unshift({ date: path.price_date, value: body.value, currency: 'EUR' });
  },
  deleteManualPrice({ path }, { tracker }) {
    tracker.manualPrices = tracker.manualPrices.filter(({ date }) => date !== path.price_date);
  },

  searchListings: (_request, { tracker }) => ({
    items: tracker.listings,
    providerStatus: 'available',
  }),
  listFollows: (_request, state) =>
    buildPage(
      [...state.tracker.followedAssetIds].map((id) =>
        quoteAsset(getById(state.ledger.assets, id), state),
      ),
    ),
  followAsset({ path }, { tracker }) {
    tracker.followedAssetIds.add(path.asset_id);
  },
  unfollowAsset({ path }, { tracker }) {
    tracker.followedAssetIds.delete(path.asset_id);
  },
  listNews: ({ query }, { tracker }) =>
    buildPage(tracker.news.filter(({ assetId }) => assetId === (query?.assetId ?? assetId))),

  getDividends: (_request, { tracker }) => tracker.dividends,
  listDividendPayments: ({ query }, { tracker }) =>
    buildPage(tracker.dividendPayments.filter(({ date }) => date.startsWith(String(query?.year)))),

  getFireInputs: (_request, { tracker }) => ({ inputs: tracker.fireInputs }),
  saveFireInputs({ body }, { tracker }) {
    tracker.fireInputs = body;
    return { inputs: body };
  },
};

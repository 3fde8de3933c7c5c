import { InMemoryApi } from '../../api';
import { buildAsset, buildPortfolio, buildTrade } from '../../api/fixtures/ledger';
import { buildHolding, buildValuation } from '../../api/fixtures/tracker';
import type { Handlers } from '../../api/types';

/** One portfolio with 10 units of one share, bought at 100 EUR and priced at 120 EUR. */
export function createFundedApi(handlers?: Handlers) {
  const api = new InMemoryApi(handlers);
  const { ledger, tracker } = api.state;
  ledger.portfolios.push(buildPortfolio());
  ledger.assets.push(buildAsset());
  ledger.transactions.push(buildTrade());
  tracker.holdings.push(buildHolding());
  tracker.valuation = buildValuation({
    valueEur: '1200.00',
    dayChangeEur: '-50.00',
    dayChangeRate: '-0.04',
    priceDate: '2025-06-30',
    xirr: '0.0725',
    unrealisedGainEur: '200.00',
    holdingCount: 1,
  });
  return api;
}

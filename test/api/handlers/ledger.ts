import type {
  AssetResponse,
  PortfolioResponse,
  TransactionInput,
  TransactionResponse,
} from '@/api/generated';

import { getById } from '../errors';
import { buildAsset, buildPortfolio } from '../fixtures/ledger';
import type { Handlers } from '../types';

export function createLedgerState() {
  return {
    portfolios: [] as PortfolioResponse[],
    assets: [] as AssetResponse[],
    transactions: [] as TransactionResponse[],
  };
}

function includesText(text: string | null, query = '') {
  return (text ?? '').toLowerCase().includes(query.toLowerCase());
}

function addItem<Item>(items: Item[], item: Item) {
  items.push(item);
  return item;
}

function removeItem<Item extends { id: string }>(items: Item[], id: string) {
  items.splice(items.indexOf(getById(items, id)), 1);
}

function buildTransaction(
  id: string,
  portfolioId: string,
  body: TransactionInput,
  assets: AssetResponse[],
): TransactionResponse {
  const assetName = 'assetId' in body && body.assetId ? getById(assets, body.assetId).name : null;
  return {
    ...body,
    id,
    portfolioId,
    assetName,
    source: 'manual',
    importBatchId: null,
    targetAssetName: null,
    totalAmount: null,
  };
}

export const ledgerHandlers: Handlers = {
  createPortfolio: ({ body }, { ledger }) =>
    addItem(
      ledger.portfolios,
      buildPortfolio({
        ...body,
        id: `portfolio-${ledger.portfolios.length + 1}`,
        includeInTax: body.includeInTax ?? body.kind === 'real',
      }),
    ),
  updatePortfolio: ({ path, body }, { ledger }) =>
    Object.assign(getById(ledger.portfolios, path.portfolio_id), body),
  deletePortfolio: ({ path }, { ledger }) => removeItem(ledger.portfolios, path.portfolio_id),

  listAssets: ({ query }, { ledger }) => ({
    items: ledger.assets.filter(({ name }) => includesText(name, query?.query)),
    nextCursor: null,
  }),
  getAsset: ({ path }, { ledger }) => getById(ledger.assets, path.asset_id),
  createAsset: ({ body }, { ledger }) =>
    addItem(ledger.assets, buildAsset({ ...body, id: `asset-${ledger.assets.length + 1}` })),
  updateAsset: ({ path, body }, { ledger }) =>
    Object.assign(getById(ledger.assets, path.asset_id), body),
  deleteAsset: ({ path }, { ledger }) => removeItem(ledger.assets, path.asset_id),
  mergeAsset({ path, body }, { ledger }) {
    removeItem(ledger.assets, path.asset_id);
    return getById(ledger.assets, body.targetAssetId);
  },

  listTransactions: ({ query }, { ledger }) => ({
    items: ledger.transactions.filter(
      ({ assetName, type }) =>
        includesText(assetName, query?.query) && (query?.types?.includes(type) ?? true),
    ),
    nextCursor: null,
  }),
  getTransaction: ({ path }, { ledger }) => getById(ledger.transactions, path.transaction_id),
  createTransaction({ path, body }, { ledger }) {
    const id = `transaction-${ledger.transactions.length + 1}`;
    return addItem(
      ledger.transactions,
      buildTransaction(id, path.portfolio_id, body, ledger.assets),
    );
  },
  updateTransaction({ path, body }, { ledger }) {
    const { id, portfolioId } = getById(ledger.transactions, path.transaction_id);
    removeItem(ledger.transactions, id);
    return addItem(ledger.transactions, buildTransaction(id, portfolioId, body, ledger.assets));
  },
  deleteTransaction: ({ path }, { ledger }) => removeItem(ledger.transactions, path.transaction_id),

  getFxRate: ({ query }) => ({ ...query, eurRate: '1.0465', isPreviousBusinessDay: false }),
};

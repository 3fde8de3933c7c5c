import { screen, within } from '@testing-library/react-native';

import type { ImportResponse, ImportRowResponse } from '@/api/generated';

import { InMemoryApi } from '../../api';
import { buildImport, buildImportRow } from '../../api/fixtures/imports';
import { buildPortfolio } from '../../api/fixtures/ledger';
import { renderApp } from '../../renderApp';

export const EXCESSIVE_SALE = {
  status: 'error',
  type: 'sell',
  quantity: '15',
  errorCode: 'quantity_exceeds_holdings',
  errorParams: { missingQuantity: '5', date: '2025-03-03' },
} satisfies Partial<ImportRowResponse>;

export function createReviewApi(
  rows: Partial<ImportRowResponse>[],
  batch: Partial<ImportResponse> = {},
) {
  const api = new InMemoryApi();
  api.state.ledger.portfolios = [buildPortfolio()];
  api.state.imports.batches = [buildImport(batch)];
  api.state.imports.rows = rows.map((fields, index) => buildImportRow({ index, ...fields }));
  return api;
}

/** Opens the batch of `api` in English. */
export async function renderReview(api: InMemoryApi, { isPrivacyModeOn = false } = {}) {
  const settings = { language: 'en', isPrivacyModeOn } as const;
  const app = await renderApp({ api, url: '/imports/import-1', settings });
  return {
    ...app,
    async confirmDialog(name: string) {
      const dialog = within(await screen.findByTestId('dialog'));
      await app.user.press(dialog.getByRole('button', { name }));
    },
    async openRow(index: number) {
      await app.user.press((await findRow(index)).getByRole('button'));
      await screen.findByText(/· Line \d+$/);
    },
  };
}

export async function findRow(index: number) {
  return within(await screen.findByTestId(`import-row-${index}`));
}

import { screen } from '@testing-library/react-native';

import type { TaxExportResponse, TaxReportResponse } from '@/api/generated';

import { InMemoryApi } from '../../api';
import { buildAsset, buildPortfolio, buildTrade } from '../../api/fixtures/ledger';
import { buildTaxYear } from '../../api/fixtures/tax';
import { advanceTime, renderApp } from '../../renderApp';

const DEBOUNCE_DELAY_MS = 300;

/** An account with one portfolio, asset and purchase, whose report is `taxYear`. */
export function createTaxApi(taxYear: TaxExportResponse = buildTaxYear()) {
  const api = new InMemoryApi();
  api.state.ledger.portfolios.push(buildPortfolio());
  api.state.ledger.assets.push(buildAsset());
  api.state.ledger.transactions.push(buildTrade());
  api.state.tax.taxYears.push(taxYear);
  return api;
}

export async function renderTaxApp({
  url = '/tax',
  api = createTaxApi(),
  ...options
}: Parameters<typeof renderApp>[0] = {}) {
  const app = await renderApp({ url, api, ...options });

  async function fillField(label: string, text: string) {
    await app.user.paste(await screen.findByLabelText(label), text);
    await advanceTime(DEBOUNCE_DELAY_MS);
    await advanceTime(0);
  }

  return { ...app, fillField };
}

export function renderReport(
  reportFields?: Partial<TaxReportResponse>,
  lines?: Partial<TaxExportResponse>,
  url?: string,
) {
  return renderTaxApp({ url, api: createTaxApi(buildTaxYear(reportFields, lines)) });
}

import { screen, within } from '@testing-library/react-native';

import { HttpError } from '../../api';
import { buildNotice, buildSale, MISSING_RATE_FIELDS } from '../../api/fixtures/tax';
import { createTaxApi, renderReport, renderTaxApp } from './renderTaxApp';

describe('a provisional report', () => {
  async function renderExpandedNotices(...noticeFields) {
    const notices = noticeFields.map((fields) =>
      buildNotice({
        severity: 'provisional',
        assetId: 'asset-1',
        assetName: 'Ejemplo SA',
        untilDate: '2026-02-28',
        ...fields,
      }),
    );
    const app = await renderReport({
      isProvisional: true,
      provisionalUntil: '2026-02-28',
      notices,
    });
    await app.pressControl(/Provisional hasta el 28 feb 2026/);
    return app;
  }

  it('says that a purchase on the last day of a window still changes it', async () => {
    await renderExpandedNotices({ kind: 'open_window' });

    expect(screen.getByText(/Comprar Ejemplo SA hasta el 28 feb 2026, incluido/)).toBeOnTheScreen();
  });

  it('has one link for all its open windows', async () => {
    await renderExpandedNotices(
      { kind: 'open_window' },
      { kind: 'open_window', assetName: 'Otra SA' },
    );

    expect(screen.getAllByRole('button', { name: 'Ver los plazos' })).toHaveLength(1);
  });

  it("saves the answer to an asset's one-year question", async () => {
    const app = await renderExpandedNotices({ kind: 'unconfirmed_window_length' });

    await app.pressControl('Indicar dónde cotiza');
    await app.pressControl('Solo fuera, o no cotiza');

    expect(app.api.getRequests('updateAsset')).toMatchObject([
      { body: { hasOneYearWindow: true } },
    ]);
  });
});

describe('an incomplete report', () => {
  it('labels its tax as partial', async () => {
    await renderReport(MISSING_RATE_FIELDS);

    expect(await screen.findByTestId('estimated-tax')).toHaveTextContent(
      /Impuesto parcial de 2025Incompleto/,
    );
  });

  it('is not shown as an empty year', async () => {
    await renderReport({ ...MISSING_RATE_FIELDS, saleCount: 0 });

    expect(await screen.findByRole('alert')).toHaveTextContent(/Informe incompleto/);
  });

  it('opens the transaction that lacks a rate', async () => {
    const app = await renderReport(MISSING_RATE_FIELDS);

    await app.pressControl('Anotar el tipo de cambio');

    expect(app.getPathname()).toBe('/transactions/form');
    expect(app.getSearchParams()).toMatchObject({ transactionId: 'transaction-1' });
  });

  it('opens the import that has unresolved rows', async () => {
    const notice = buildNotice({
      kind: 'unresolved_import_rows',
      severity: 'incomplete',
      importId: 'import-1',
      rowCount: 3,
    });
    const app = await renderReport({ isIncomplete: true, notices: [notice] });

    await app.pressControl('Revisar las filas');

    expect(app.getPathname()).toBe('/imports/import-1');
  });

  it('marks the sale that has no figures', async () => {
    await renderReport(MISSING_RATE_FIELDS, { sales: [buildSale({ gainEur: null })] });

    expect(await screen.findByTestId('sale')).toHaveTextContent(/Faltan datos/);
  });

  it.each(['sales', 'income', 'deferred-losses', 'filing-guide'])(
    'warns on the %s screen',
    async (name) => {
      await renderReport(MISSING_RATE_FIELDS, {}, `/tax-report/${name}?year=2025`);

      expect(
        within(await screen.findByRole('alert')).getByText('Informe incompleto'),
      ).toBeOnTheScreen();
    },
  );
});

test('the filing guide shows no value while the completeness of the report is unknown', async () => {
  const api = createTaxApi();
  api.handlers.getTaxReport = () => {
    throw new HttpError(500, 'internal_error');
  };

  await renderTaxApp({ api, url: '/tax-report/filing-guide?year=2025' });

  expect(await screen.findByRole('button', { name: 'Reintentar' })).toBeOnTheScreen();
  expect(screen.queryByText(/Casilla/)).toBeNull();
});

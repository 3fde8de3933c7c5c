import { screen, waitFor } from '@testing-library/react-native';

import { buildTaxYear, MISSING_RATE_FIELDS } from '../../api/fixtures/tax';
import { completePurchase } from '../../purchase';
import { createTaxApi, renderTaxApp } from './renderTaxApp';

function renderAsPro({ taxYear, settings } = {}) {
  const api = createTaxApi(taxYear);
  api.state.auth.account.plan = 'pro';
  return renderTaxApp({ api, settings });
}

test('acceptance check 7: Export PDF opens the Paywall, and the purchase saves and shares the PDF', async () => {
  const app = await renderTaxApp();

  await app.pressControl('Exportar PDF');
  expect(app.getPathname()).toBe('/paywall');
  expect(app.services.printer.printToPdf).not.toHaveBeenCalled();
  await completePurchase();

  await waitFor(() =>
    expect(app.services.sharing.shareFile).toHaveBeenCalledWith({
      uri: 'file:///exports/plusvalo-renta-2025.pdf',
      fileName: 'plusvalo-renta-2025.pdf',
      mimeType: 'application/pdf',
    }),
  );
  expect(app.services.printer.printToPdf).toHaveBeenCalledWith(
    'plusvalo-renta-2025.pdf',
    expect.stringContaining('Informe fiscal 2025'),
  );
});

test('privacy mode does not mask an export', async () => {
  const app = await renderAsPro({ settings: { isPrivacyModeOn: true } });

  await app.pressControl('Exportar CSV');

  expect(app.services.fileStorage.writeTextFile).toHaveBeenCalledWith(
    'plusvalo-renta-2025.csv',
    expect.stringContaining('De 0\u00a0€ a 6.000\u00a0€;19%;350,00;66,50'),
  );
});

test('an incomplete report is exported only after a confirmation', async () => {
  const app = await renderAsPro({ taxYear: buildTaxYear(MISSING_RATE_FIELDS) });

  await app.pressControl('Exportar PDF');
  expect(app.services.sharing.shareFile).not.toHaveBeenCalled();
  await app.pressControl('Exportar como incompleto');

  expect(app.services.sharing.shareFile).toHaveBeenCalledTimes(1);
});

test('a failure to print is shown', async () => {
  const app = await renderAsPro();
  app.services.printer.printToPdf.mockRejectedValue(new Error('The disk is full.'));

  await app.pressControl('Exportar PDF');

  expect(await screen.findByText(/Algo ha fallado/)).toBeOnTheScreen();
});

test('exports are disabled offline', async () => {
  const app = await renderAsPro();
  await screen.findByTestId('sale');

  await app.setAirplaneMode(true);

  expect(screen.getByRole('button', { name: 'Exportar PDF' })).toBeDisabled();
  expect(screen.getByText('Para exportar necesitas conexión')).toBeOnTheScreen();
});

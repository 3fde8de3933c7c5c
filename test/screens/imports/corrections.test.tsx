import { fireEvent, screen } from '@testing-library/react-native';

import { buildImportAsset } from '../../api/fixtures/imports';
import { buildAsset } from '../../api/fixtures/ledger';
import { createReviewApi, EXCESSIVE_SALE, findRow, renderReview } from './importReview';

const TRANSFER_IN = { status: 'error', type: null, unitPrice: null, errorCode: 'cost_required' };

async function openCorrection(row) {
  const app = await renderReview(createReviewApi([row]));
  await app.openRow(0);
  return app;
}

function fillField(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
}

async function fillLot(app, isoDate, cost) {
  await app.pressButton('Purchase date');
  fireEvent.changeText(screen.getByTestId('date-picker'), isoDate);
  fillField('Total cost with fees', cost);
}

async function saveCorrection(app) {
  await app.pressButton('Save');
  await screen.findByText('1 transaction selected');
  return app.api.getRequests('correctImportRow')[0].body;
}

it('corrects a figure that could not be read', async () => {
  const app = await openCorrection({
    status: 'error',
    unitPrice: null,
    errorCode: 'ambiguous_number',
    errorParams: { value: '1.234' },
  });

  fillField('Price per unit', '1234');

  expect(await saveCorrection(app)).toMatchObject({ quantity: '10', unitPrice: '1234' });
});

it('gives the units sold beyond holdings their original date and cost', async () => {
  const app = await openCorrection(EXCESSIVE_SALE);

  await fillLot(app, '2020-01-10', '200');

  expect(await saveCorrection(app)).toEqual({
    openingLots: [{ tradeDate: '2020-01-10', quantity: '5', cost: '200', currency: 'EUR' }],
  });
});

it('turns units transferred in into their original purchase', async () => {
  const app = await openCorrection(TRANSFER_IN);

  await fillLot(app, '2020-01-10', '400');

  expect(await saveCorrection(app)).toMatchObject({
    type: 'buy',
    tradeDate: '2020-01-10',
    quantity: '10',
    amount: '400',
  });
});

it('requires the purchases of transferred units to add up to them', async () => {
  const app = await openCorrection(TRANSFER_IN);
  await fillLot(app, '2020-01-10', '400');
  fillField('Quantity', '12');

  await app.pressButton('Save');

  expect(await screen.findByText('The quantities must add up to 10.')).toBeOnTheScreen();
});

it('sets the direction of a row that has a total and no price', async () => {
  const app = await openCorrection({
    ...TRANSFER_IN,
    amount: '150',
    errorCode: 'direction_required',
  });

  await app.user.press(screen.getByRole('radio', { name: 'Sell' }));

  expect(await saveCorrection(app)).toMatchObject({ type: 'sell', amount: '150', unitPrice: null });
});

it('marks every row with no direction as a purchase', async () => {
  const row = { ...TRANSFER_IN, amount: '150', errorCode: 'direction_required' };
  const app = await renderReview(createReviewApi([row, row]));
  await app.openRow(0);

  await app.pressButton('All are purchases');
  await app.confirmDialog('Save');

  expect(await screen.findByText('2 transactions selected')).toBeOnTheScreen();
});

it('does not accept zero as the value of a swap', async () => {
  const app = await openCorrection({ status: 'error', errorCode: 'market_value_required' });
  fillField('Total value in euros that day', '0');

  await app.pressButton('Save');

  expect(await screen.findByRole('alert')).toHaveTextContent(/zero/);
  expect(app.api.getRequests('correctImportRow')).toEqual([]);
});

it('shows the split of a withholding and lets the user change it', async () => {
  const dividend = {
    type: 'dividend',
    amount: '100',
    foreignWithholding: '15',
    spanishWithholding: '16.15',
  };
  const app = await renderReview(createReviewApi([dividend]));
  expect((await findRow(0)).getByText('Withheld in Spain: €16.15')).toBeOnTheScreen();
  await app.openRow(0);

  fillField(/^Withheld in Spain/, '');
  fillField(/^Withheld abroad/, '31.15');

  expect(await saveCorrection(app)).toMatchObject({
    foreignWithholding: '31.15',
    spanishWithholding: null,
  });
});

it('changes the inferred type of a new asset', async () => {
  const api = createReviewApi([{}]);
  api.state.imports.assets = [buildImportAsset({ isin: 'IE0000000001' })];
  const app = await renderReview(api);

  await app.pressButton(/IE0000000001/);
  await app.user.press(await screen.findByRole('radio', { name: 'ETF' }));

  expect(await screen.findByRole('button', { name: 'ETF' })).toHaveTextContent(/IE0000000001/);
});

it('matches a name with no ISIN to an asset of the user', async () => {
  const api = createReviewApi([{}]);
  api.state.imports.assets = [buildImportAsset()];
  api.state.ledger.assets = [buildAsset({ id: 'held-asset', name: 'Inditex' })];
  const app = await renderReview(api);
  await app.pressButton(/EJE.ES/);
  await app.pressButton('Is the same as: A new asset');
  await app.user.press(await screen.findByRole('radio', { name: 'Find another asset' }));
  await app.pressButton(/Inditex/);
  await screen.findByRole('button', { name: 'Is the same as: Inditex' });

  await app.pressButton('Save');

  expect(await screen.findByText('Matched to Inditex')).toBeOnTheScreen();
});

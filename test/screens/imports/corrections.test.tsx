import { fireEvent, screen } from '@testing-library/react-native';

import { buildPortfolio } from '../../api/fixtures/ledger';
import { createReviewApi, EXCESSIVE_SALE, findRow, renderReview } from './importReview';

const TRANSFER_IN = { status: 'error', type: null, unitPrice: null, errorCode: 'cost_required' };
const NO_DIRECTION = { ...TRANSFER_IN, amount: '150', errorCode: 'direction_required' };
const NET_DIVIDEND = {
  status: 'error',
  type: 'dividend',
  amount: '81',
  errorCode: 'gross_amount_required',
};
const OPENING_LOT = { tradeDate: '2020-01-10', quantity: '5', cost: '200', currency: 'EUR' };

async function openCorrection(row) {
  const app = await renderReview(createReviewApi([row]));
  await app.openRow(0);
  return app;
}

function fillField(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
}

async function fillLot(app, isoDate, cost) {
  await app.pressControl('Purchase date');
  fireEvent.changeText(screen.getByTestId('date-picker'), isoDate);
  fillField('Total cost with fees', cost);
}

async function saveCorrection(app) {
  await app.pressControl('Save');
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
    openingLots: [OPENING_LOT],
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

  await app.pressControl('Save');

  expect(await screen.findByText('The quantities must add up to 10.')).toBeOnTheScreen();
});

it('sets the direction of a row that has a total and no price', async () => {
  const app = await openCorrection(NO_DIRECTION);

  await app.pressControl('Sell');

  expect(await saveCorrection(app)).toMatchObject({ type: 'sell', amount: '150', unitPrice: null });
});

it('marks every row with no direction as a purchase', async () => {
  const app = await renderReview(createReviewApi([NO_DIRECTION, NO_DIRECTION]));
  await app.openRow(0);

  await app.pressControl('All are purchases');
  await app.confirmDialog('Save');

  expect(await screen.findByText('2 transactions selected')).toBeOnTheScreen();
});

it('does not accept zero as the value of a swap', async () => {
  const app = await openCorrection({ status: 'error', errorCode: 'market_value_required' });
  fillField('Total value in euros that day', '0');

  await app.pressControl('Save');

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
  expect((await findRow(0)).getByText('Spanish withholding: €16.15')).toBeOnTheScreen();
  await app.openRow(0);

  fillField(/^Spanish withholding/, '');
  fillField(/^Foreign withholding/, '31.15');

  expect(await saveCorrection(app)).toMatchObject({
    foreignWithholding: '31.15',
    spanishWithholding: null,
  });
});

it('does not apply the exchange rate of a transfer to the original purchase', async () => {
  const app = await openCorrection({ ...TRANSFER_IN, currency: 'USD', eurRate: '1.05' });

  await fillLot(app, '2020-01-10', '400');

  expect(await saveCorrection(app)).toMatchObject({ currency: 'USD', eurRate: null });
});

it('cannot save a row with no type until the user chooses one', async () => {
  await openCorrection(NO_DIRECTION);

  expect(screen.getByText('Which transaction is it?')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Save' })).toBeNull();
});

it('moves units that left the broker to another portfolio', async () => {
  const api = createReviewApi([{ ...TRANSFER_IN, errorCode: 'destination_required' }]);
  api.state.ledger.portfolios.push(buildPortfolio({ id: 'portfolio-2', name: 'XTB' }));
  const app = await renderReview(api);
  await app.openRow(0);

  await app.pressControl('Change of broker');
  await app.pressControl('Destination portfolio');
  await app.user.press(await screen.findByRole('radio', { name: 'XTB' }));
  await screen.findByRole('button', { name: 'Destination portfolio: XTB' });

  expect(await saveCorrection(app)).toMatchObject({
    type: 'custody_transfer',
    quantity: '10',
    targetPortfolioId: 'portfolio-2',
  });
});

it('refuses a withholding while the amount is still the net one', async () => {
  const app = await openCorrection(NET_DIVIDEND);
  fillField(/^Spanish withholding/, '19');

  await app.pressControl('Save');

  expect(await screen.findByRole('alert')).toHaveTextContent(/net €81.00 plus the withholdings/);
  expect(app.api.getRequests('correctImportRow')).toEqual([]);
});

it('accepts a gross amount whose withholding leaves the net one', async () => {
  const app = await openCorrection(NET_DIVIDEND);

  fillField('Gross amount', '100');
  fillField(/^Spanish withholding/, '19');

  expect(await saveCorrection(app)).toMatchObject({ amount: '100', spanishWithholding: '19' });
});

it('shows the purchases that a correction adds', async () => {
  await renderReview(createReviewApi([{ type: 'sell', openingLots: [OPENING_LOT] }]));

  expect((await findRow(0)).getByText(/Added purchase .*2020\): 5 for €200.00/)).toBeOnTheScreen();
});

it('edits a purchase that a correction added', async () => {
  const app = await openCorrection({ type: 'sell', openingLots: [OPENING_LOT] });

  fillField('Total cost with fees', '2000');

  expect(await saveCorrection(app)).toEqual({ openingLots: [{ ...OPENING_LOT, cost: '2000' }] });
});

it('removes a purchase that a correction added', async () => {
  const app = await openCorrection({ type: 'sell', openingLots: [OPENING_LOT] });

  await app.pressControl('Remove this purchase');

  expect(await saveCorrection(app)).toEqual({ openingLots: [] });
});

it('leads from a sale above holdings to the earlier row that may supply its units', async () => {
  const errorParams = {
    missingQuantity: '5',
    earlierErrorDate: '2025-03-03',
    earlierErrorIndex: '0',
  };
  const app = await renderReview(
    createReviewApi([TRANSFER_IN, { ...EXCESSIVE_SALE, errorParams }]),
  );
  await app.openRow(1);

  await app.pressControl('Open that row');

  expect(await screen.findByLabelText('Quantity')).toHaveDisplayValue('10');
});

it.each(['unmatched_cancellation', 'unmatched_withholding', 'withholding_differs'])(
  'leads from a row with %s to the stored transactions',
  async (errorCode) => {
    const app = await openCorrection({ status: 'error', errorCode });

    await app.pressControl('See my transactions');

    expect(app.getSearchParams()).toEqual({ id: 'portfolio-1', tab: 'transactions' });
  },
);

it.each(['unmatched_cancellation', 'invalid_number'])(
  'dismisses a row with %s',
  async (errorCode) => {
    const app = await openCorrection({ status: 'error', errorCode });

    await app.pressControl('Dismiss row');
    await app.confirmDialog('Dismiss');

    expect(app.api.state.imports.rows[0].resolution).toBe('dismissed');
  },
);

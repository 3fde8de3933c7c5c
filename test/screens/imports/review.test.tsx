import { screen } from '@testing-library/react-native';

import { HttpError } from '../../api';
import { buildWashWindow } from '../../api/fixtures/tax';
import { createReviewApi, EXCESSIVE_SALE, findRow, renderReview } from './importReview';

function getCommittedIndexes(api) {
  return api.getRequests('commitImport')[0].body.rowIndexes;
}

it('acceptance check 6: a re-imported statement lists all rows as unselected duplicates', async () => {
  await renderReview(createReviewApi([{ status: 'duplicate' }, { status: 'duplicate' }]));

  expect(await screen.findAllByText('Duplicate')).toHaveLength(2);
  expect(screen.getAllByRole('checkbox', { checked: false })).toHaveLength(2);
  expect(screen.getByRole('button', { name: 'Confirm import' })).toBeDisabled();
});

it('shows the counts and the detected currencies', async () => {
  const rows = [{}, {}, { status: 'duplicate' }];

  await renderReview(createReviewApi(rows, { currencies: ['EUR', 'USD'] }));

  expect(await screen.findByLabelText('New: 2')).toBeOnTheScreen();
  expect(screen.getByLabelText('Duplicates: 1')).toBeOnTheScreen();
  expect(screen.getByText('EUR, USD')).toBeOnTheScreen();
});

it('filters the rows by status', async () => {
  const app = await renderReview(createReviewApi([{}, EXCESSIVE_SALE]));

  await app.user.press(await screen.findByRole('radio', { name: 'Errors · 1' }));

  expect((await findRow(1)).getByText(/Quantity exceeds holdings: 5 missing/)).toBeOnTheScreen();
  expect(screen.queryByTestId('import-row-0')).toBeNull();
});

it('commits only the selected rows, then offers the tax report', async () => {
  const app = await renderReview(createReviewApi([{}, {}]));
  await app.user.press((await findRow(0)).getByRole('checkbox'));

  await app.pressControl('Confirm import');
  await screen.findByText('1 transaction imported');
  await app.pressControl('See tax report');

  expect(getCommittedIndexes(app.api)).toEqual([1]);
  expect(app.getPathname()).toBe('/tax');
});

it('commits 10,000 rows without loading them', async () => {
  const app = await renderReview(createReviewApi(Array.from({ length: 10_000 }, () => ({}))));
  await screen.findByText('10,000 transactions selected');
  expect(screen.getAllByRole('checkbox').length).toBeLessThan(100);

  await app.pressControl('Confirm import');

  await screen.findByText('10,000 transactions imported');
  expect(app.api.getRequests('listImportRows').filter(({ query }) => query.cursor)).toEqual([]);
});

it('clears the selection of all rows at once', async () => {
  const app = await renderReview(createReviewApi([{}, {}]));
  await screen.findByText('2 transactions selected');

  await app.pressControl('Deselect all');

  expect(screen.getByText('0 transactions selected')).toBeOnTheScreen();
});

it('warns before importing a selected duplicate', async () => {
  const app = await renderReview(createReviewApi([{ status: 'duplicate' }]));
  await app.user.press((await findRow(0)).getByRole('checkbox'));

  await app.pressControl('Confirm import');

  expect(await screen.findByText(/They will count twice/)).toBeOnTheScreen();
  expect(app.api.getRequests('commitImport')).toEqual([]);
});

it('unselects a row that became a duplicate when the review is stale', async () => {
  const api = createReviewApi([{}]);
  api.handlers.commitImport = () => {
    Object.assign(api.state.imports.rows[0], { status: 'duplicate', isSelected: false });
    throw new HttpError(409, 'import_review_stale');
  };
  const app = await renderReview(api);
  await screen.findByText('1 transaction selected');

  await app.pressControl('Confirm import');

  expect(await screen.findByText(/Your data changed while you were reviewing/)).toBeOnTheScreen();
  expect(await screen.findByText('0 transactions selected')).toBeOnTheScreen();
});

it('shows a flagged AI row unselected, with its source line', async () => {
  await renderReview(createReviewApi([{ flag: 'low_confidence', description: 'Compra 10 EJE' }]));

  const row = await findRow(0);

  expect(row.getByText('AI is unsure')).toBeOnTheScreen();
  expect(row.getByText('Compra 10 EJE')).toBeOnTheScreen();
  expect(row.getByRole('checkbox')).not.toBeChecked();
});

it('warns before leaving out a flagged AI row', async () => {
  const app = await renderReview(createReviewApi([{}, { flag: 'low_confidence' }]));
  await screen.findByText('1 transaction selected');

  await app.pressControl('Confirm import');

  expect(await screen.findByText('Some doubtful rows are not selected')).toBeOnTheScreen();
  expect(app.api.getRequests('commitImport')).toEqual([]);
});

it.each([
  ['invalid_number', { value: 'x', column: 'Fees' }, 'Column “Fees”: “x” is not a number.'],
  ['invalid_number', { value: 'x', column: '' }, '“x” is not a number.'],
  ['missing_value', { field: 'fees' }, 'A value is missing: Fees.'],
  ['missing_value', { field: 'newUnits' }, 'Enter the split’s ratio.'],
])('explains %s with %j', async (errorCode, errorParams, expectedText) => {
  await renderReview(createReviewApi([{ status: 'error', errorCode, errorParams }]));

  expect((await findRow(0)).getByText(expectedText)).toBeOnTheScreen();
});

it('marks a repurchase that defers a loss', async () => {
  await renderReview(createReviewApi([{ isRepurchase: true }]));

  expect((await findRow(0)).getByText('Repurchase: defers a loss')).toBeOnTheScreen();
});

it('calls out skipped rows that are taxable outside the report', async () => {
  const skipped = [{ reason: 'derivative', rowCount: 1, isTaxableOutsideReport: true }];

  await renderReview(createReviewApi([{}, { status: 'skipped' }], { skipped }));

  expect(
    await screen.findByText('Declare separately: Derivatives and CFDs (1).'),
  ).toBeOnTheScreen();
});

it('hides every figure of a row in privacy mode', async () => {
  const row = {
    ...EXCESSIVE_SALE,
    type: null,
    tradeDate: null,
    description: 'Venta 15',
    fees: '2',
  };

  await renderReview(createReviewApi([row]), { isPrivacyModeOn: true });

  expect(await screen.findByTestId('import-row-0')).not.toHaveTextContent(/\d/);
});

it('states the "do not buy until" date of an imported loss sale', async () => {
  const api = createReviewApi([{ type: 'sell' }]);
  const washWindow = buildWashWindow({ blockUntil: '2026-07-10', assetBlockUntil: '2026-07-10' });
  api.handlers.listWashWindows = () => ({ items: [washWindow], nextCursor: null });
  const app = await renderReview(api);
  await screen.findByText('1 transaction selected');

  await app.pressControl('Confirm import');

  expect(await screen.findByTestId('dialog')).toHaveTextContent(/10 July 2026/);
});

it('discards a review after confirmation', async () => {
  const app = await renderReview(createReviewApi([{}]));

  await app.pressControl('Discard import');
  await app.confirmDialog('Discard');

  expect(app.api.state.imports.batches[0].status).toBe('discarded');
});

it('keeps an error row after the commit until it is dismissed', async () => {
  const app = await renderReview(createReviewApi([{}, EXCESSIVE_SALE]));
  await screen.findByText('1 transaction selected');
  await app.pressControl('Confirm import');
  await app.confirmDialog('Import the rest');
  await screen.findByText('Pending rows');

  await app.pressControl('Dismiss all');
  await app.confirmDialog('Dismiss');

  expect(app.api.state.imports.rows.map((row) => row.resolution)).toEqual([
    'imported',
    'dismissed',
  ]);
});

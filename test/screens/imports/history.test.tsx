import { screen } from '@testing-library/react-native';

import { HttpError } from '../../api';
import { buildImport } from '../../api/fixtures/imports';
import { renderApp } from '../../renderApp';
import { createReviewApi, EXCESSIVE_SALE, renderReview } from './importReview';

const COMMITTED = { status: 'committed', committedAt: '2026-04-10T09:05:00Z' };

it('lists an import in the history with its pending rows', async () => {
  const api = createReviewApi([{ resolution: 'imported' }, EXCESSIVE_SALE], COMMITTED);

  await renderApp({ api, url: '/imports', settings: { language: 'en' } });

  expect(await screen.findByRole('button', { name: /DEGIRO/ })).toHaveTextContent(
    /1 transaction imported.*1 pending row/,
  );
});

it('undoes a committed import after confirmation', async () => {
  const app = await renderReview(createReviewApi([{ resolution: 'imported' }], COMMITTED));

  await app.pressControl('Undo import');
  await app.confirmDialog('Undo');

  expect(await screen.findByText('Undone')).toBeOnTheScreen();
});

it('names the asset when an undo would leave a sale above holdings', async () => {
  const api = createReviewApi([{ resolution: 'imported' }], COMMITTED);
  api.handlers.undoImport = () => {
    throw new HttpError(409, 'quantity_exceeds_holdings', {
      assetName: 'Otra SA',
      date: '2025-09-01',
    });
  };
  const app = await renderReview(api);

  await app.pressControl('Undo import');
  await app.confirmDialog('Undo');

  expect(await screen.findByText(/Otra SA/)).toBeOnTheScreen();
});

it('commits a pending row that no longer has an error', async () => {
  const app = await renderReview(createReviewApi([{ resolution: 'imported' }, {}], COMMITTED));
  await screen.findByText('1 transaction selected');

  await app.pressControl('Confirm import');

  expect(await screen.findByText('2 transactions imported')).toBeOnTheScreen();
});

it('leads to another import whose pending rows are now fixed', async () => {
  const api = createReviewApi([{ resolution: 'imported' }], COMMITTED);
  const otherBatch = buildImport({ ...COMMITTED, id: 'import-2', pendingCount: 1 });
  api.handlers.listImports = () => ({ items: [otherBatch], nextCursor: null });
  const app = await renderReview(api);

  await app.pressControl('Show rows');

  expect(app.getPathname()).toBe('/imports/import-2');
});

it('counts the updated transactions of an import that added none', async () => {
  await renderReview(createReviewApi([], { ...COMMITTED, completionCount: 3 }));

  expect(await screen.findByText('3 transactions updated')).toBeOnTheScreen();
});

it('offers another import after a commit', async () => {
  const app = await renderReview(createReviewApi([{ resolution: 'imported' }], COMMITTED));

  await app.pressControl('Import another statement');

  expect(app.getPathname()).toBe('/imports/new');
});

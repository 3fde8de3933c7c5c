import { screen } from '@testing-library/react-native';

import { buildImportAsset } from '../../api/fixtures/imports';
import { buildAsset } from '../../api/fixtures/ledger';
import { createReviewApi, renderReview } from './importReview';

it('changes the inferred type of a new asset', async () => {
  const api = createReviewApi([{}]);
  api.state.imports.assets = [buildImportAsset({ isin: 'IE0000000001' })];
  const app = await renderReview(api);

  await app.pressControl(/IE0000000001/);
  await app.user.press(await screen.findByRole('radio', { name: 'ETF' }));

  expect(await screen.findByRole('button', { name: 'ETF' })).toHaveTextContent(/IE0000000001/);
});

it('matches a name with no ISIN to an asset of the user', async () => {
  const api = createReviewApi([{}]);
  api.state.imports.assets = [buildImportAsset()];
  api.state.ledger.assets = [buildAsset({ id: 'held-asset', name: 'Inditex' })];
  const app = await renderReview(api);
  await app.pressControl(/EJE.ES/);
  await app.pressControl('Is the same as: A new asset');
  await app.user.press(await screen.findByRole('radio', { name: 'Find another asset' }));
  await app.pressControl(/Inditex/);
  await screen.findByRole('button', { name: 'Is the same as: Inditex' });

  await app.pressControl('Save');

  expect(await screen.findByText('Matched to Inditex')).toBeOnTheScreen();
});

import { screen } from '@testing-library/react-native';

import { InMemoryApi } from '../../api';
import { buildPortfolio } from '../../api/fixtures/ledger';
import { advanceTime, renderApp } from '../../renderApp';

function buildDocument(name = 'Transactions.csv', sizeBytes = 1000) {
  return { name, sizeBytes, uploadPart: name };
}

async function renderImport(api = new InMemoryApi(), url = '/imports/new') {
  const app = await renderApp({ api, url, settings: { language: 'en' } });
  async function chooseFiles(documents = [buildDocument()]) {
    app.services.documentPicker.pickDocuments.mockResolvedValue(documents);
    await app.user.press(await screen.findByRole('button', { name: 'Choose files' }));
  }
  return { ...app, chooseFiles };
}

it('acceptance check 11: in airplane mode, Import says that it needs a connection', async () => {
  const app = await renderApp({ settings: { language: 'en' } });
  const importButton = await screen.findByRole('button', { name: 'Import your first statement' });
  await app.setAirplaneMode(true);

  await app.user.press(importButton);

  expect(await screen.findByText('Import needs a connection')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Choose files' })).toBeDisabled();
});

it('creates the first portfolio and uploads all files as one import', async () => {
  const app = await renderImport();

  await app.chooseFiles([buildDocument('first.pdf'), buildDocument('second.pdf')]);

  await screen.findByText('Review import');
  const [request] = app.api.getRequests('createImport');
  expect(request.path.portfolio_id).toBe(app.api.state.ledger.portfolios[0].id);
  expect(request.body.getAll('file')).toEqual(['first.pdf', 'second.pdf']);
  expect(request.body.getAll('broker')).toEqual([]);
});

it('creates nothing when the file picker is cancelled', async () => {
  const app = await renderImport();

  await app.chooseFiles([]);

  expect(app.api.state.ledger.portfolios).toEqual([]);
  expect(app.getPathname()).toBe('/imports/new');
});

it('asks for the portfolio when there are several', async () => {
  const api = new InMemoryApi();
  api.state.ledger.portfolios = [buildPortfolio(), buildPortfolio({ id: 'second', name: 'Lucía' })];
  const app = await renderImport(api);

  await app.chooseFiles();
  await app.user.press(await screen.findByRole('radio', { name: 'Lucía' }));

  await screen.findByText('Review import');
  expect(api.state.imports.batches[0].portfolioId).toBe('second');
});

it('refuses a file over 10 MB without uploading it', async () => {
  const app = await renderImport();

  await app.chooseFiles([buildDocument('large.pdf', 10 * 1024 * 1024 + 1)]);

  expect(await screen.findByText(/Each file can be up to 10 MB/)).toBeOnTheScreen();
  expect(app.api.getRequests('createImport')).toEqual([]);
});

it("deletes the picker's copies of refused files", async () => {
  const app = await renderImport();
  app.services.fileStorage.deleteAllFiles.mockClear();

  await app.chooseFiles([buildDocument('large.pdf', 10 * 1024 * 1024 + 1)]);

  expect(app.services.fileStorage.deleteAllFiles).toHaveBeenCalledTimes(1);
});

it('names the only portfolio before the files are chosen', async () => {
  const api = new InMemoryApi();
  api.state.ledger.portfolios = [buildPortfolio({ name: 'Lucía' })];

  await renderImport(api);

  expect(await screen.findByText('Lucía')).toBeOnTheScreen();
});

it('lists recently used brokers first', async () => {
  const api = new InMemoryApi();
  api.state.imports.settings.recentBrokers = ['xtb'];
  const app = await renderImport(api);

  await app.user.press(await screen.findByRole('button', { name: /Detect automatically/ }));

  const [, firstBroker] = await screen.findAllByRole('radio');
  expect(firstBroker).toHaveTextContent(/XTB/);
});

it('shows the export steps of a broker found by search', async () => {
  const app = await renderImport();
  await app.user.press(await screen.findByRole('button', { name: /Detect automatically/ }));

  await app.user.type(await screen.findByLabelText('Search'), 'krak');
  await app.user.press(await screen.findByRole('radio', { name: /Kraken/ }));

  expect(await screen.findByText('Open History › Export.')).toBeOnTheScreen();
});

it('says before an AI upload that the text goes to a model', async () => {
  const app = await renderImport();

  await app.user.press(await screen.findByRole('button', { name: 'Other (AI)' }));
  expect(screen.getByText('The file’s text is sent to an AI model')).toBeOnTheScreen();
  await app.chooseFiles();

  await screen.findByText('Review import');
  expect(app.api.getRequests('createImport')[0].body.getAll('broker')).toEqual(['ai']);
});

it('says that AI is unavailable when the server has no model', async () => {
  const api = new InMemoryApi();
  api.state.imports.settings.isAiAvailable = false;

  await renderImport(api, '/imports/new?broker=ai');

  expect(await screen.findByText(/AI import is unavailable/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Choose files' })).toBeDisabled();
});

it('shares the template', async () => {
  const app = await renderImport();

  await app.user.press(await screen.findByRole('button', { name: /Download the template/ }));

  expect(app.services.fileStorage.writeTextFile).toHaveBeenCalledWith('plusvalo.csv', 'Fecha;Tipo');
  expect(app.services.sharing.shareFile).toHaveBeenCalledTimes(1);
});

it('shows progress until the files have been read', async () => {
  const api = new InMemoryApi();
  api.state.imports.uploadResult = { status: 'parsing', progress: 0.5 };
  const app = await renderImport(api);
  await app.chooseFiles();
  expect(
    await screen.findByRole('progressbar', { name: 'Reading your transactions' }),
  ).toHaveAccessibilityValue({ now: 50 });

  api.state.imports.batches[0].status = 'review';
  await advanceTime(500);

  expect(await screen.findByText('Review import')).toBeOnTheScreen();
});

it('names the broker that a rejected file looks like, and offers its steps', async () => {
  const api = new InMemoryApi();
  api.state.imports.uploadResult = {
    status: 'failed',
    errorCode: 'wrong_broker',
    errorParams: { selectedBroker: 'xtb', detectedBroker: 'trade_republic' },
  };
  const app = await renderImport(api);
  await app.chooseFiles();
  await screen.findByText('You chose XTB, but the file looks like it is from Trade Republic.');

  await app.user.press(screen.getByRole('button', { name: 'Switch to Trade Republic' }));

  expect(await screen.findByText('In the app, open Profile › Documents.')).toBeOnTheScreen();
});

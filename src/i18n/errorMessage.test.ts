import { ApiError } from '@/api/errors';
import { createFormatter } from '@/format';

import { i18n } from '.';
import { getErrorMessage } from './errorMessage';

const formatter = createFormatter('en');
const sampleError = new ApiError({
  code: 'sample',
  message: 'A technical message.',
  params: { saleDate: '2025-05-10', heldQuantity: '1234.50', lossEur: '80', year: 2025 },
});

i18n.addResource(
  'en',
  'tax',
  'errors.sample',
  '{{saleDate}}; {{heldQuantity}}; {{lossEur}}; {{year}}',
);

it('finds the code in any area and formats its parameters', () => {
  expect(getErrorMessage(sampleError, formatter)).toBe(
    '10\u00a0May\u00a02025; 1,234.5; €80.00; 2025',
  );
});

it('masks amounts and quantities in privacy mode', () => {
  const privateFormatter = createFormatter('en', { isPrivacyModeOn: true });

  expect(getErrorMessage(sampleError, privateFormatter)).toBe(
    '10\u00a0May\u00a02025; ••••; ••••; 2025',
  );
});

it('explains a request body above the limit', () => {
  const error = new ApiError({ code: 'request_entity_too_large', message: 'Technical.' });

  expect(getErrorMessage(error, formatter)).toMatch(/fewer files/);
});

it.each([
  ['a code without a translation', new ApiError({ code: 'new_code', message: 'Technical.' })],
  ['an error that is not from the API', new TypeError('Technical.')],
])('gives the general message for %s', (_name, error) => {
  expect(getErrorMessage(error, formatter)).toBe('Something went wrong. Try again.');
});

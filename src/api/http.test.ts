import { AxiosError, isCancel } from 'axios';

import { useRequestProgress } from '@/state/requestProgress';
import { useSession } from '@/state/session';

import { getAccount } from './generated';
import { configureHttpClient } from './http';

function configureAdapter(implementation) {
  const adapter = jest.fn(implementation);
  configureHttpClient({ baseUrl: 'https://api.plusvalo.test', adapter }, jest.fn());
  return adapter;
}

function respondAfter(milliseconds) {
  return () =>
    new Promise((resolve) => setTimeout(resolve, milliseconds, { status: 200, data: {} }));
}

beforeEach(() => {
  jest.useFakeTimers();
  useSession.setState({ status: 'signedIn', token: 'first-token' });
});

it('sends the bearer token with a timeout of 15 seconds', async () => {
  const adapter = configureAdapter(async () => ({ status: 200, data: {} }));

  await getAccount();

  expect(adapter.mock.calls[0][0]).toMatchObject({
    url: 'https://api.plusvalo.test/account',
    timeout: 15_000,
    headers: { Authorization: 'Bearer first-token' },
  });
});

it.each([
  ['a timeout', AxiosError.ETIMEDOUT, undefined, 'timeout'],
  ['no network', AxiosError.ERR_NETWORK, undefined, 'offline'],
  ["a proxy's error page", AxiosError.ERR_BAD_RESPONSE, { status: 502, data: '<html>' }, 'offline'],
  ['an empty 500', AxiosError.ERR_BAD_RESPONSE, { status: 500, data: '' }, 'unknown'],
  [
    'a refusal',
    AxiosError.ERR_BAD_REQUEST,
    { status: 403, data: { code: 'pro_required', message: '' } },
    'pro_required',
  ],
])('gives %s an error code', async (_name, axiosCode, response, expectedCode) => {
  configureAdapter((config) => Promise.reject(new AxiosError('', axiosCode, config, {}, response)));

  await expect(getAccount()).rejects.toMatchObject({ name: 'ApiError', code: expectedCode });
});

it('counts a request as slow from one second until its response', async () => {
  configureAdapter(respondAfter(2000));
  void getAccount();

  const slowRequestCounts = [];
  for (const milliseconds of [900, 200, 1000]) {
    await jest.advanceTimersByTimeAsync(milliseconds);
    slowRequestCounts.push(useRequestProgress.getState().slowRequestCount);
  }

  expect(slowRequestCounts).toEqual([0, 1, 0]);
});

it('discards a response that arrives in another session', async () => {
  configureAdapter(respondAfter(500));
  const outcome = getAccount().catch((error) => error);
  await jest.advanceTimersByTimeAsync(100);

  useSession.setState({ token: 'second-token' });
  await jest.advanceTimersByTimeAsync(400);

  expect(isCancel(await outcome)).toBe(true);
});

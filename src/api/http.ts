import {
  type AxiosAdapter,
  CanceledError,
  create,
  getAdapter,
  isAxiosError,
  isCancel,
} from 'axios';

import { sendDemoRequest } from '@/demo/adapter';
import type { ApiConnection } from '@/services/apiConnection';
import { trackRequest } from '@/state/requestProgress';
import { useSession } from '@/state/session';

import { type ApiError, convertAxiosError } from './errors';
import { client } from './generated/client.gen';

const REQUEST_TIMEOUT_MS = 15_000;

/** Returns an adapter that binds each request to the session in which it started. */
function createSessionAdapter({ baseUrl, adapter }: ApiConnection): AxiosAdapter {
  // Expo's fetch cannot upload a file by URI.
  const sendRequest = adapter ?? getAdapter('xhr');
  return async (config) => {
    const { status, token } = useSession.getState();
    if (status === 'demo')
      return sendDemoRequest({ ...config, url: config.url?.slice(baseUrl.length) });
    if (token !== null) config.headers.set('Authorization', `Bearer ${token}`, false);

    return trackRequest(sendRequest(config)).finally(() => {
      // A late response must not fill, and a late 401 must not end, the next user's session.
      if (useSession.getState().token !== token) {
        throw new CanceledError('The session changed while the request was in progress.');
      }
    });
  };
}

/** Points the generated client at `connection`. Its calls then reject with ApiError. */
export function configureHttpClient(
  connection: ApiConnection,
  onError: (error: ApiError) => void,
): void {
  const instance = create({
    baseURL: connection.baseUrl,
    timeout: REQUEST_TIMEOUT_MS,
    transitional: { clarifyTimeoutError: true },
    adapter: createSessionAdapter(connection),
  });
  instance.interceptors.response.use(undefined, (error: unknown) => {
    if (isCancel(error) || !isAxiosError(error)) throw error;
    const apiError = convertAxiosError(error);
    onError(apiError);
    throw apiError;
  });
  client.setConfig({ axios: instance });
}

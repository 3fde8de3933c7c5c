import {
  type AxiosAdapter,
  AxiosError,
  type AxiosResponse,
  type InternalAxiosRequestConfig,
} from 'axios';

import { HttpError } from './errors';
import { createState, defaultHandlers } from './handlers';
import { matchRoute } from './routes';
import type { ApiRequest, ApiState, Handlers, Operation } from './types';

export { HttpError, TimeoutError } from './errors';

type UntypedHandler = (request: object, state: ApiState) => unknown;

function createResponse(
  config: InternalAxiosRequestConfig,
  status: number,
  body: unknown,
): AxiosResponse {
  return { config, status, statusText: '', headers: {}, data: JSON.stringify(body) };
}

/** The server of the screen tests. Each area's routes and data are in `handlers/`. */
export class InMemoryApi {
  readonly state = createState();
  /** A test replaces a handler by assigning to it. */
  readonly handlers: Handlers;
  isReachable = true;
  private readonly requestLog: { operation: Operation; request: object }[] = [];

  constructor(handlers: Handlers = {}) {
    this.handlers = { ...defaultHandlers, ...handlers };
  }

  get requestCount(): number {
    return this.requestLog.length;
  }

  getRequests<Name extends Operation>(operation: Name): ApiRequest<Name>[] {
    return this.requestLog
      .filter((entry) => entry.operation === operation)
      .map((entry) => entry.request as ApiRequest<Name>);
  }

  readonly adapter: AxiosAdapter = async (config) => {
    if (!this.isReachable) throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    try {
      return createResponse(config, 200, await this.handleRequest(config));
    } catch (error) {
      if (!(error instanceof HttpError)) throw error;
      const { status, code, message, params } = error;
      const response = createResponse(config, status, { code, message, params });
      throw new AxiosError(message, AxiosError.ERR_BAD_RESPONSE, config, undefined, response);
    }
  };

  private handleRequest({
    method = 'get',
    url = '',
    data,
    headers,
  }: InternalAxiosRequestConfig): unknown {
    const { operation, path, query } = matchRoute(method, url);
    const body: unknown = typeof data === 'string' ? JSON.parse(data) : data;
    const request = { body, path, query, headers: headers.toJSON() };
    this.requestLog.push({ operation, request });

    const handler = this.handlers[operation] as UntypedHandler | undefined;
    if (handler === undefined) throw new HttpError(501, 'handler_missing', { operation });
    return handler(request, this.state);
  }
}

import { AxiosError } from 'axios';

export type ErrorParams = Record<string, unknown>;

interface ErrorBody {
  code: string;
  message: string;
  params?: ErrorParams;
}

/** A failure whose `code` has a translation under `errors` in one of the locale files. */
export class ApiError extends Error {
  readonly code: string;
  readonly params: ErrorParams;
  /** The HTTP status, or null when no response arrived. */
  readonly status: number | null;

  constructor({ code, message, params = {} }: ErrorBody, status: number | null = null) {
    super(message);
    this.name = 'ApiError';
    this.code = code;
    this.params = params;
    this.status = status;
  }
}

const GATEWAY_STATUSES = [502, 503, 504];

function isErrorBody(body: unknown): body is ErrorBody {
  return typeof body === 'object' && body !== null && 'code' in body && 'message' in body;
}

export function convertAxiosError({ code, message, response }: AxiosError): ApiError {
  if (response === undefined) {
    return new ApiError({ code: code === AxiosError.ETIMEDOUT ? 'timeout' : 'offline', message });
  }
  if (isErrorBody(response.data)) return new ApiError(response.data, response.status);
  const isServerDown = GATEWAY_STATUSES.includes(response.status);
  return new ApiError({ code: isServerDown ? 'offline' : 'unknown', message }, response.status);
}

export function hasErrorCode(error: unknown, ...codes: string[]): error is ApiError {
  return error instanceof ApiError && codes.includes(error.code);
}

export function isConnectionError(error: unknown): boolean {
  return hasErrorCode(error, 'offline', 'timeout', 'service_unavailable');
}

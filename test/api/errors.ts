import { AxiosError } from 'axios';

/** Thrown by a handler to answer with an error response. */
export class HttpError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    readonly params: Record<string, unknown> = {},
  ) {
    super(`The in-memory API refused the request with code=${code}.`);
  }
}

/** Thrown by a handler to make the request time out. */
export class TimeoutError extends AxiosError {
  constructor() {
    super('The request timed out.', AxiosError.ETIMEDOUT);
  }
}

export function getById<Item extends { id: string }>(items: Item[], id: string): Item {
  const item = items.find((candidate) => candidate.id === id);
  if (item === undefined) throw new HttpError(404, 'not_found');
  return item;
}

import type * as sdk from '@/api/generated/sdk.gen';

import type { createState } from './handlers';

type Sdk = typeof sdk;

/** The name of a function of the generated client. */
export type Operation = keyof Sdk;

export type ApiState = ReturnType<typeof createState>;

export type ApiRequest<Name extends Operation> = Pick<
  NonNullable<Parameters<Sdk[Name]>[0]>,
  'body' | 'path' | 'query'
> & { headers: Record<string, string> };

export type ApiResponse<Name extends Operation> = Exclude<
  Awaited<ReturnType<Sdk[Name]>>,
  Error
>['data'];

export type Handlers = {
  [Name in Operation]?: (
    request: ApiRequest<Name>,
    state: ApiState,
  ) => ApiResponse<Name> | Promise<ApiResponse<Name>>;
};

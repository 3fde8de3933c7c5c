import * as sdk from '@/api/generated/sdk.gen';

import type { Operation } from './types';

interface Route {
  method: string;
  url: string;
}

/** A client whose methods return the route instead of sending a request. */
const routeReader = Object.fromEntries(
  ['get', 'post', 'put', 'patch', 'delete'].map((method) => [
    method,
    ({ url }: Route) => ({ method, url }),
  ]),
);

const routes = (Object.keys(sdk) as Operation[])
  .map((operation) => {
    const readRoute = sdk[operation] as unknown as (options: { client: object }) => Route;
    const { method, url } = readRoute({ client: routeReader });
    const pattern = new RegExp(`^${url.replace(/\{(\w+)\}/g, '(?<$1>[^/]+)')}$`);
    return { operation, method, pattern, parameterCount: url.split('{').length - 1 };
  })
  .sort((first, second) => first.parameterCount - second.parameterCount);

function parseParameter(name: string, value: string) {
  if (value === 'true' || value === 'false') return value === 'true';
  return /(year|limit|index)$/i.test(name) && /^\d+$/.test(value) ? Number(value) : value;
}

function parseParameters(entries: [string, string][]) {
  return Object.fromEntries(entries.map(([name, value]) => [name, parseParameter(name, value)]));
}

/** Returns the generated operation that sends `method` to `url`, with its parameters. */
export function matchRoute(method: string, url: string) {
  const { pathname, searchParams } = new URL(url);
  const route = routes.find(
    (candidate) => candidate.method === method && candidate.pattern.test(pathname),
  );
  if (route === undefined)
    throw new Error(`No API route has method=${method} and path=${pathname}.`);
  return {
    operation: route.operation,
    path: parseParameters(Object.entries(route.pattern.exec(pathname)?.groups ?? {})),
    query: parseParameters([...searchParams]),
  };
}

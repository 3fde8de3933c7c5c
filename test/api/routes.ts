import openApi from '../../server/openapi.json';
import type { Operation } from './types';

interface Schema {
  type?: string;
  anyOf?: Schema[];
}

interface OperationDefinition {
  operationId: string;
  parameters?: { name: string; in: string; schema: Schema }[];
}

const paths = openApi.paths as Record<string, Record<string, OperationDefinition>>;

const routes = Object.entries(paths).flatMap(([template, definitions]) =>
  Object.entries(definitions).map(([method, { operationId, parameters = [] }]) => ({
    method,
    parameters,
    pattern: new RegExp(`^${template.replace(/\{(\w+)\}/g, '(?<$1>[^/]+)')}$`),
    operation: operationId.replace(/_(.)/g, (_match, letter) => letter.toUpperCase()) as Operation,
  })),
);

function parseParameter(values: string[], schema: Schema) {
  const type = schema.type ?? schema.anyOf?.[0]?.type;
  if (type === 'array') return values;
  if (type === 'boolean') return values[0] === 'true';
  return type === 'integer' ? Number(values[0]) : values[0];
}

/** Returns the OpenAPI operation that answers `method` at `url`, with its typed parameters. */
export function matchRoute(method: string, url: string) {
  const { pathname, searchParams } = new URL(url);
  const route = routes.find((entry) => entry.method === method && entry.pattern.test(pathname));
  if (!route) throw new Error(`No API route has method=${method} and path=${pathname}.`);

  const parseParameters = (values: URLSearchParams) =>
    Object.fromEntries(
      route.parameters
        .filter(({ name }) => values.has(name))
        .map(({ name, schema }) => [name, parseParameter(values.getAll(name), schema)]),
    );
  return {
    operation: route.operation,
    path: parseParameters(new URLSearchParams({ ...route.pattern.exec(pathname)?.groups })),
    query: parseParameters(searchParams),
  };
}

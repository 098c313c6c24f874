import { readFileSync } from 'node:fs';

import type { ApiClient } from '../support/api-client.ts';

const document = JSON.parse(readFileSync(new URL('../../openapi.json', import.meta.url), 'utf8'));

export const OPERATIONS = Object.entries(document.paths).flatMap(([path, operationsByMethod]) =>
  Object.entries(operationsByMethod).map(([method, operation]) => ({
    ...operation,
    path,
    method: method.toUpperCase(),
  })),
);

export function resolveSchema(schema) {
  return schema.$ref ? document.components.schemas[schema.$ref.split('/').at(-1)] : schema;
}

function encodeParameter(value) {
  return encodeURIComponent(
    typeof value === 'string' ? value.toWellFormed() : JSON.stringify(value),
  );
}

/** `parameters` fill the path template, and the rest of them form the query. */
export function callOperation(api: ApiClient, { method, path }, { parameters = {}, body, file }) {
  const pathname = path.replace(/{(\w+)}/g, (_match, name) => encodeParameter(parameters[name]));
  const query = Object.entries(parameters)
    .filter(([name, value]) => value !== undefined && !path.includes(`{${name}}`))
    .map(([name, value]) => `${name}=${encodeParameter(value)}`);
  const url = `${pathname}?${query.join('&')}`;
  if (file) return api.uploadFile(file.bytes, file.name, url);
  const headers = body === undefined ? {} : { 'content-type': 'application/json' };
  return api.sendRequest({ method, url, headers, payload: JSON.stringify(body) });
}

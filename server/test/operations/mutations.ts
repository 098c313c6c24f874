import * as values from './edge-values.ts';
import { resolveSchema } from './openapi.ts';

// A wholly random request stops at the first schema check. A mutation, `{ path, value }`, changes
// one value of a valid call, so that the rest of the call carries it into the service and the SQL.

const RANGE_START_KEYS = ['from', 'start', 'date', 'startsAt'];
const RANGE_END_KEYS = ['to', 'end', 'endDate', 'endsAt', 'repeatUntil'];

function listStringValues({ format, pattern, maxLength = 100 }, ids: string[]) {
  if (format === 'uuid') return ids;
  if (format === 'date') return values.DATES;
  if (format === 'date-time') return values.INSTANTS;
  const matchingValues = [...values.MONTHS_AND_TIMES, ...values.INSTANTS].filter(
    (value) => pattern && value.match(pattern),
  );
  return [...values.TEXTS, values.buildIncompressibleText(maxLength), ...matchingValues];
}

function listTypedValues(schema, validValue, ids: string[]) {
  if (schema.enum) return schema.enum;
  switch (schema.type) {
    case 'string':
      return listStringValues(schema, ids);
    case 'integer':
    case 'number':
      return [schema.minimum ?? 1, schema.maximum ?? 1, ...values.NUMBERS];
    case 'boolean':
      return [true, false];
    case 'array':
      return [0, 2, 1000].map((length) => Array(length).fill(validValue?.[0]));
    case undefined:
      return [...values.TEXTS, ...values.NUMBERS, ...values.DATES, ...ids];
    default:
      return [];
  }
}

function matchesDiscriminator({ properties = {} }, validValue) {
  return Object.entries(properties).every(([key, property]) => {
    const options = property.const === undefined ? property.enum : [property.const];
    return options?.length !== 1 || options[0] === validValue?.[key];
  });
}

function listChildSchemas({ type, items, properties = {} }, validValue) {
  if (type === 'array') return [[0, items]];
  if (type !== 'object') return [];
  return Object.keys({ ...validValue, ...properties }).map((key) => [key, properties[key] ?? {}]);
}

function listVariants(schema) {
  const { anyOf, oneOf } = resolveSchema(schema);
  return (anyOf ?? oneOf)?.flatMap(listVariants) ?? [resolveSchema(schema)];
}

function listValueMutations(schema, validValue, path, ids: string[]) {
  const variants = listVariants(schema).filter((variant) =>
    matchesDiscriminator(variant, validValue),
  );
  const typedValues = variants.flatMap((variant) => listTypedValues(variant, validValue, ids));
  return [
    ...[...new Set([...typedValues, ...values.MISTYPED_VALUES])].map((value) => ({ path, value })),
    ...variants
      .flatMap((variant) => listChildSchemas(variant, validValue))
      .flatMap(([key, child]) => listValueMutations(child, validValue?.[key], [...path, key], ids)),
  ];
}

function listFileMutations({ bytes }) {
  const contents = values.TEXTS.map((text) => Buffer.concat([bytes, Buffer.from(text)]));
  return [
    ...values.TEXTS.map((value) => ({ path: ['file', 'name'], value })),
    ...[...contents, bytes.subarray(0, 9), Buffer.alloc(0)].map((value) => ({
      path: ['file', 'bytes'],
      value,
    })),
  ];
}

/** `knownIds` belong to existing rows, and are tried in every id field beside an unknown one. */
export function listMutations({ parameters = [], requestBody }, validCall, knownIds: string[]) {
  const ids = [values.UNKNOWN_ID, ...knownIds];
  const bodySchema = requestBody?.content['application/json']?.schema;
  return [
    ...parameters.flatMap(({ name, schema }) =>
      listValueMutations(
        name === 'cursor' ? { enum: values.CURSORS } : schema,
        undefined,
        ['parameters', name],
        ids,
      ),
    ),
    ...(bodySchema ? listValueMutations(bodySchema, validCall.body, ['body'], ids) : []),
    ...(validCall.file ? listFileMutations(validCall.file) : []),
  ];
}

export function applyMutation(target, { path: [key, ...path], value }) {
  if (key === undefined) return value;
  const child = applyMutation(target?.[key], { path, value });
  if (key === 0) return [child];
  return { ...(typeof target === 'object' && target), [key]: child };
}

/** Returns `validCall` with its date ranges widened to 200 years, and to 1,000. */
export function listWideRangeCalls({ file, ...validCall }) {
  return ['2099', '2900'].flatMap((endYear) => {
    const json = JSON.stringify(validCall, (key, value) => {
      if (RANGE_START_KEYS.includes(key)) return value.replace(/^\d{4}/, '1900');
      return RANGE_END_KEYS.includes(key) ? value.replace(/^\d{4}/, endYear) : value;
    });
    return json === JSON.stringify(validCall) ? [] : { ...JSON.parse(json), file };
  });
}

import fc from 'fast-check';
import { z } from 'zod';

/** Tried, not read off the schema, since many limits are refinements. */
function markEndless({ zodSchema, jsonSchema }) {
  if (jsonSchema.type !== 'string') return;
  jsonSchema.isEndless = ['x', '1'].some(
    (letter) => zodSchema.safeParse(letter.repeat(50_000)).success,
  );
}

export const jsonSchemaOf = (schema) =>
  schema && z.toJSONSchema(schema, { io: 'input', unrepresentable: 'any', override: markEndless });

const TEXTS = [
  '',
  ' ',
  'a\u0000b',
  '\ud800',
  'x\udc00',
  '\u202e😀ß',
  "'; --",
  '%_\\',
  '=1+1',
  '<b>',
  'a\r\nb: c',
  '../..',
  '__proto__',
  'constructor',
  'x'.repeat(5000),
];
const DAYS = ['2026-12-07', '2027-01-06', '2027-03-28', '1900-01-01', '2999-12-31'];
const INSTANTS = [
  '2027-02-01T09:00:00Z',
  '2027-02-01T10:00:00Z',
  '1900-01-01T00:00:00+23:59',
  '2999-12-31T23:00:00Z',
  '2999-12-31T23:59:59-23:59',
];
const AMOUNTS = ['0', '0.01', '30', '-5.00', '999999.99', '9999999.99', '99999999.99'];
const ODD = [
  ...[
    ...TEXTS,
    ...DAYS,
    ...INSTANTS,
    ...AMOUNTS,
    '2027-02-30',
    '0000-00-00',
    '+275760-09-13T00:00:00Z',
    '1e400',
    'NaN',
    '0.001',
  ],
  ...[
    null,
    undefined,
    true,
    0,
    -1,
    0.5,
    2 ** 31,
    2 ** 53 - 1,
    -(2 ** 53),
    1e308,
    [],
    [null],
    [[]],
    {},
    { toString: 1 },
    { length: 1e9 },
  ],
];

/** A text that is likely to pass, chosen by its format or else by its field's name. */
function textsFor({ format, maxLength }, name, known) {
  if (format === 'date') return DAYS;
  if (format === 'date-time') return INSTANTS;
  if (format === 'uuid') {
    const records = Object.entries(known).filter(([, record]) => record?.id);
    const fitting = records.filter(([noun]) => name.startsWith(noun));
    return (fitting.length > 0 ? fitting : records).map(([, { id }]) => id);
  }
  if (/email|^(to|cc)$/i.test(name)) return ['cleo@example.test', "o'x+y@a.b"];
  if (/zone/i.test(name)) return ['Europe/London', 'Pacific/Kiritimati', 'Etc/GMT+12'];
  if (name === 'handle') return [known.account.handle];
  if (name === 'from') return ['2027-01', '1000-01', '2999-12'];
  return maxLength > 20 ? ['Plain text', 'W'.repeat(maxLength), ...TEXTS.slice(2, -1)] : AMOUNTS;
}

/** Values that fit a JSON Schema or nearly do, and lean to its edges. `known` holds real records. */
export function valuesFor(schema, known, name = '') {
  if (!schema) return fc.constant(undefined);
  const inner = (child, key = name) => valuesFor(child, known, key);
  const choices = schema.anyOf ?? schema.oneOf;
  if (choices) return fc.oneof(...choices.map((choice) => inner(choice)));
  if ('const' in schema || schema.enum) return fc.constantFrom(...(schema.enum ?? [schema.const]));
  switch (schema.type) {
    case 'object': {
      const fields = Object.entries(schema.properties ?? {});
      const field = (key, child) =>
        schema.required?.includes(key)
          ? inner(child, key)
          : fc.oneof(
              { arbitrary: fc.constant(undefined), weight: Math.ceil(fields.length / 3) },
              inner(child, key),
            );
      return fc
        .tuple(...fields.map(([key, child]) => field(key, child).map((value) => [key, value])))
        .map((pairs) => Object.fromEntries(pairs.filter(([, value]) => value !== undefined)));
    }
    case 'array':
      return fc.array(inner(schema.items), { maxLength: 2 });
    case 'integer':
    case 'number':
      return fc.constantFrom(schema.minimum ?? -1e15, 1, 60, schema.maximum ?? 1e15);
    case 'boolean':
      return fc.boolean();
    case 'null':
      return fc.constant(null);
    default:
      return fc.constantFrom(...textsFor(schema, name, known));
  }
}

function pathsIn(value) {
  if (typeof value !== 'object' || value === null) return [];
  return Object.entries(value)
    .filter(([, child]) => child !== undefined)
    .flatMap(([key, child]) => [[key], ...pathsIn(child).map((path) => [key, ...path])]);
}

function replaceAt(value, [key, ...rest], odd) {
  const child = rest.length > 0 ? replaceAt(value[key], rest, odd) : odd;
  return Object.assign(Array.isArray(value) ? [...value] : { ...value }, { [key]: child });
}

/** The value with one part of it, at any depth, replaced by something odd; or now and then whole. */
export function damaged(value) {
  const paths = pathsIn(value);
  if (paths.length === 0) return fc.constant(value);
  const broken = fc
    .tuple(fc.constantFrom(...paths), fc.constantFrom(...ODD))
    .map(([path, odd]) => replaceAt(value, path, odd));
  return fc.oneof(fc.constant(value), broken, broken);
}

/** The fields of a JSON Schema that have no upper limit. */
export function unboundedIn(schema, path = '') {
  if (!schema) return [];
  const isOpen = schema.isEndless || (schema.type === 'array' && !schema.maxItems);
  return [
    ...(isOpen ? [path] : []),
    ...[schema.items, schema.additionalProperties, ...(schema.anyOf ?? schema.oneOf ?? [])].flatMap(
      (child) => unboundedIn(child, path),
    ),
    ...Object.entries(schema.properties ?? {}).flatMap(([key, child]) =>
      unboundedIn(child, `${path}.${key}`),
    ),
  ];
}

import fc from 'fast-check';
import { z } from 'zod';

const SEED = Number(process.env.SEED ?? 1);

export const sample = (arbitrary, numRuns) => fc.sample(arbitrary, { seed: SEED, numRuns, unbiased: true });

export const mostly = (usual, ...rare) => fc.oneof({ arbitrary: usual, weight: 4 * rare.length }, ...rare);

export const ODD_TEXTS = [
  ...[
    '',
    '   ',
    '\0\0\0',
    'a\r\nBcc: b',
    '..',
    'a/b',
    '__proto__',
    'constructor',
    '__name__',
    '=1+1',
    '<b>%',
  ],
  ...['half \ud83d', '🥐'.repeat(50), 'ﷺ'.repeat(100), '語'.repeat(1000), 'x'.repeat(128)],
];
export const ODD_NUMBERS = [0, -1, 0.5, 2 ** 31, Number.MAX_SAFE_INTEGER, 1e308];

export const junk = fc.oneof(fc.jsonValue({ maxDepth: 2 }), fc.constantFrom(...ODD_TEXTS, ...ODD_NUMBERS));

export const shapeOf = (schema) => z.toJSONSchema(schema, { io: 'input', unrepresentable: 'any' });

/**
 * Values that fit a JSON schema, or nearly. `known` lists real values for the fields whose name matches a pattern;
 * now and then a field gets one that was meant for another.
 */
export function nearly(shape, known, name = '') {
  const within = (inner, field = name) => nearly(inner, known, field);
  if (shape.anyOf) return fc.oneof(...shape.anyOf.map((option) => within(option)));
  if (Array.isArray(shape.type)) return fc.oneof(...shape.type.map((type) => within({ ...shape, type })));
  if (shape.enum) return fc.constantFrom(...shape.enum);
  switch (shape.type) {
    case 'object': {
      if (!shape.properties)
        return fc.dictionary(within(shape.propertyNames), within(shape.additionalProperties), { maxKeys: 2 });
      const fields = Object.entries(shape.properties).map(([key, field]) => [key, within(field, key)]);
      return fc.record(Object.fromEntries(fields), { requiredKeys: shape.required ?? [] });
    }
    case 'array':
      return fc.array(within(shape.items), { minLength: shape.minItems, maxLength: 2 });
    case 'string': {
      const odd = fc.constantFrom(...ODD_TEXTS);
      const [, real] = known.find(([pattern]) => pattern.test(name)) ?? [];
      const misplaced = fc.constantFrom(...known.flatMap(([, values]) => values));
      return real
        ? mostly(fc.constantFrom(...real), misplaced, fc.constantFrom('missing', 'constructor'), odd)
        : fc.oneof(fc.constant('Sample'), odd);
    }
    case 'integer':
    case 'number':
      return fc.oneof(fc.constant(1), fc.constant(shape.maximum ?? 2), fc.constantFrom(...ODD_NUMBERS));
    case 'boolean':
      return fc.boolean();
    case 'null':
      return fc.constant(null);
    default:
      return junk;
  }
}

/** Copies of a value, each with one part just past a limit that its JSON schema states. */
export function pastLimits(shape, value) {
  const { anyOf = [], properties = {}, items, maxLength, maxItems, maximum, pattern } = shape;
  return [
    ...(maxLength || pattern ? ['x'.repeat((maxLength ?? 1500) + 1)] : []),
    ...(maxItems ? [Array(maxItems + 1).fill(value?.[0] ?? 'x')] : []),
    ...(maximum ? [maximum + 1] : []),
    ...anyOf.flatMap((option) => pastLimits(option, value)),
    ...(items ? pastLimits(items, value?.[0]).map((item) => [item]) : []),
    ...Object.entries(properties).flatMap(([key, field]) =>
      pastLimits(field, value?.[key]).map((past) => ({ ...value, [key]: past })),
    ),
  ];
}

/** The fields of a JSON schema that take a text or list of any length. */
export function unlimited(shape, path) {
  const { type, anyOf = [], properties = {}, items, maxLength, maxItems, pattern } = shape;
  const grows = [type].flat().some((one) => one === 'string' || one === 'array');
  return [
    ...(grows && !(maxLength || maxItems || pattern || shape.enum) ? [path] : []),
    ...anyOf.concat(items ?? []).flatMap((inner) => unlimited(inner, path)),
    ...Object.entries(properties).flatMap(([key, field]) => unlimited(field, `${path}.${key}`)),
  ];
}

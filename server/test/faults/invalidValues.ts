import fc from 'fast-check';
import openApiDocument from '../../openapi.json' with {type: 'json'};
import {limits} from '../../src/limits.ts';

const SAMPLE_COUNT = 3;
const NESTING_DEPTH = 50_000;

export const DEEPLY_NESTED_JSON = '['.repeat(NESTING_DEPTH) + ']'.repeat(NESTING_DEPTH);

/** Percent-encoded NUL, a lone surrogate, invalid UTF-8 and a truncated escape. */
export const INVALID_URL_VALUES = ['a%00b', '%ED%A0%80', '%FF', '%E0%A4%A'];

function resolveSchema(schema) {
  if (schema.anyOf) {
    // A nullable reference: the referenced schema, then null.
    const referencedSchema = resolveSchema(schema.anyOf[0]);
    return {...referencedSchema, type: [referencedSchema.type, 'null']};
  }
  return schema.$ref ? openApiDocument.components.schemas[schema.$ref.split('/').at(-1)] : schema;
}

function getJsonType(value) {
  return value === null ? 'null' : Array.isArray(value) ? 'array' : typeof value;
}

function sampleWrongTypes(types) {
  const isWrong = value => !types.includes(getJsonType(value));
  const generatedValues = fc.sample(fc.jsonValue({maxDepth: 2}).filter(isWrong), SAMPLE_COUNT);
  return [...[null, true, 7, 'text', [[]], {toString: 1}].filter(isWrong), ...generatedValues];
}

function listInvalidStrings({maxLength = limits.jsonBodyBytes, minLength, format, enum: options}) {
  return [
    'a\0b',
    'a\ud800b',
    'a'.repeat(maxLength + 1),
    ...(minLength ? [''] : []),
    ...(format || options
      ? fc.sample(fc.string({unit: 'binary', minLength: 1}), SAMPLE_COUNT)
      : []),
  ];
}

function listInvalidNumbers({type, minimum, maximum}) {
  return [
    ...(type === 'integer' ? [1.5, 1e300] : []),
    ...(minimum === undefined ? [] : [minimum - 1]),
    ...(maximum === undefined ? [] : [maximum + 1]),
  ];
}

function listInvalidArrays({items, maxItems}, validArray = []) {
  const [validItem] = validArray;
  return [
    ...listInvalidValues(items, validItem).map(item => [item]),
    ...(maxItems ? [Array(maxItems + 1).fill(validItem)] : []),
  ];
}

function listInvalidObjects({properties, required = []}, validObject = {}) {
  return Object.entries(properties).flatMap(([name, schema]) =>
    [
      ...listInvalidValues(schema, validObject[name]),
      ...(required.includes(name) ? [undefined] : []),
    ].map(value => ({...validObject, [name]: value})),
  );
}

const listersByType = {
  string: listInvalidStrings,
  number: listInvalidNumbers,
  array: listInvalidArrays,
  object: listInvalidObjects,
};

/** Returns variants of `validValue`, each of which breaks one rule of the OpenAPI schema. */
export function listInvalidValues(schemaOrReference, validValue) {
  const schema = resolveSchema(schemaOrReference);
  const types = [schema.type].flat().map(type => (type === 'integer' ? 'number' : type));
  return [
    ...sampleWrongTypes(types),
    ...types.flatMap(type => listersByType[type]?.(schema, validValue) ?? []),
  ];
}

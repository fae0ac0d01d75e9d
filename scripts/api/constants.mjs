import { createHash } from 'node:crypto';

const LIMIT_KEYWORDS = [
  'minimum',
  'maximum',
  'minLength',
  'maxLength',
  'minItems',
  'maxItems',
  'minLeadMinutes',
];
const SCHEMA_HASH_LENGTH = 12;

function omitEmptyValues(entries) {
  return Object.fromEntries(entries.filter(([, value]) => Object.keys(value).length > 0));
}

function extractFieldLimits(field) {
  const schema = field.anyOf?.find(variant => variant.type !== 'null') ?? field;
  const limits = Object.entries(schema).filter(([keyword]) => LIMIT_KEYWORDS.includes(keyword));
  const itemLimits = schema.items ? extractFieldLimits(schema.items) : {};
  return { ...Object.fromEntries(limits), ...omitEmptyValues([['items', itemLimits]]) };
}

function extractSchemaLimits({ properties = {} }) {
  return omitEmptyValues(
    Object.entries(properties).map(([name, field]) => [name, extractFieldLimits(field)]),
  );
}

// Integer values make no identifiers, so an integer enum stays an array.
function extractEnumMembers(schema) {
  if (schema.type !== 'string') {
    return schema.enum;
  }
  return Object.fromEntries(schema.enum.map(value => [value.toUpperCase(), value]));
}

function convertToCamelCase(name) {
  return name.replace(/_(.)/g, (match, letter) => letter.toUpperCase());
}

// Describes each operation's parameters as one object schema, under the endpoint's name.
function listParameterSchemas(paths) {
  return Object.values(paths)
    .flatMap(Object.values)
    .map(({ operationId, parameters = [] }) => [
      convertToCamelCase(operationId),
      { properties: Object.fromEntries(parameters.map(({ name, schema }) => [name, schema])) },
    ]);
}

export function renderLimits({ components, paths }) {
  const schemas = [...Object.entries(components.schemas), ...listParameterSchemas(paths)];
  const limits = omitEmptyValues(
    schemas.map(([name, schema]) => [name, extractSchemaLimits(schema)]),
  );
  return `export const limits = ${JSON.stringify(limits)};`;
}

export function renderEnums(schemas) {
  return Object.entries(schemas)
    .filter(([, schema]) => schema.enum)
    .map(([name, schema]) => [name, JSON.stringify(extractEnumMembers(schema))])
    .map(([name, members]) => `export const ${name} = Object.freeze(${members});`)
    .join('\n\n');
}

export function renderSchemaHash(schemas) {
  const hash = createHash('sha256').update(JSON.stringify(schemas)).digest('hex');
  return `export const API_SCHEMA_HASH = '${hash.slice(0, SCHEMA_HASH_LENGTH)}';`;
}

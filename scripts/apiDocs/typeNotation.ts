// Writes zod schemas in a compact, TypeScript-like notation.
import {isDeepStrictEqual} from 'node:util';
import {z} from 'zod';

type JsonSchema = z.core.JSONSchema.JSONSchema;
type Direction = 'input' | 'output';

/** Schemas that are written as their name. */
type NamedTypes = Record<string, JsonSchema>;

/** A number in a query string is coerced first, so its range is in the second half of a pipe. */
function addQueryNumberRange({
  zodSchema,
  jsonSchema,
}: {
  zodSchema: unknown;
  jsonSchema: JsonSchema;
}): void {
  if (zodSchema instanceof z.ZodPipe && zodSchema.out instanceof z.ZodNumber) {
    Object.assign(jsonSchema, toJsonSchema(zodSchema.out, 'input'));
  }
}

export function toJsonSchema(schema: z.ZodType, io: Direction): JsonSchema {
  const jsonSchema = {
    ...z.toJSONSchema(schema, {io, override: addQueryNumberRange}),
  };
  delete jsonSchema.$schema;
  return jsonSchema;
}

export function createNamedTypes(
  schemas: Record<string, z.ZodType>,
  io: Direction,
): NamedTypes {
  return Object.fromEntries(
    Object.entries(schemas).map(([name, schema]) => [
      name,
      toJsonSchema(schema, io),
    ]),
  );
}

function formatRange(minimum?: number, maximum?: number): string {
  return maximum === undefined || maximum === Number.MAX_SAFE_INTEGER
    ? ''
    : `(${minimum ?? 0}..${maximum})`;
}

/** The named resource whose every field `schema` also has. */
function findBaseType(
  schema: JsonSchema,
  types: NamedTypes,
): [name: string, base: JsonSchema] | undefined {
  return Object.entries(types).find(
    ([, {properties}]) =>
      properties?.id &&
      Object.entries(properties).every(([key, field]) =>
        isDeepStrictEqual(field, schema.properties?.[key]),
      ),
  );
}

function formatObject(schema: JsonSchema, types: NamedTypes): string {
  if (!schema.properties) {
    const key = formatType(schema.propertyNames as JsonSchema, types);
    return `{[${key}]: ${formatType(schema.additionalProperties as JsonSchema, types)}}`;
  }
  const [baseName, base] = findBaseType(schema, types) ?? [];
  const fields = Object.entries(schema.properties as NamedTypes)
    .filter(([key]) => !base?.properties?.[key])
    .map(([key, field]) => {
      const marker = schema.required?.includes(key) ? '' : '?';
      const defaultValue =
        field.default === undefined
          ? ''
          : ` = ${JSON.stringify(field.default)}`;
      return `${key}${marker}: ${formatType(field, types)}${defaultValue}`;
    });
  return `${baseName ? `${baseName} & ` : ''}{${fields.join(', ')}}`;
}

export function formatType(schema: JsonSchema, types: NamedTypes): string {
  const name = Object.keys(types).find(key =>
    isDeepStrictEqual(types[key], schema),
  );
  const values = schema.const === undefined ? schema.enum : [schema.const];
  if (name) {
    return name;
  }
  if (values) {
    return values.map(value => JSON.stringify(value)).join(' | ');
  }
  if (schema.anyOf) {
    return schema.anyOf.map(option => formatType(option, types)).join(' | ');
  }
  if (schema.type === 'object') {
    return formatObject(schema, types);
  }
  if (schema.type === 'array') {
    return `[${formatType(schema.items as JsonSchema, types)}]${formatRange(schema.minItems, schema.maxItems)}`;
  }
  const range = formatRange(
    schema.minimum ?? schema.minLength,
    schema.maximum ?? schema.maxLength,
  );
  return [schema.type].flat().join(' | ') + range;
}

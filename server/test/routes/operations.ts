import assert from 'node:assert';
import { readFileSync } from 'node:fs';

interface JsonSchema {
  $ref?: string;
  allOf?: JsonSchema[];
  enum?: unknown[];
  type?: string;
  format?: string;
  minimum?: number;
  items?: JsonSchema;
  properties?: Record<string, JsonSchema>;
}

interface OpenApiOperation {
  security?: unknown[];
  parameters: { name: string; in: string; schema: JsonSchema }[];
  requestBody?: { content: { 'application/json': { schema: JsonSchema } } };
}

interface OpenApiDocument {
  paths: Record<string, Record<string, OpenApiOperation>>;
  components: { schemas: Record<string, JsonSchema> };
}

export interface Operation {
  name: string;
  method: 'get' | 'post' | 'patch' | 'delete';
  path: string;
  isPublic: boolean;
  queryParameterNames: string[];
  /** A valid body that has every optional property. */
  exampleBody: unknown;
}

export const EXAMPLE_UUID = '00000000-0000-4000-8000-000000000002';

const EXAMPLE_BY_FORMAT_OR_NAME: Record<string, string> = {
  'date-time': '2027-06-01T09:00:00Z',
  date: '2027-07-01',
  uuid: EXAMPLE_UUID,
  e164: '+14155550133',
  phoneE164: '+14155550132',
  timeZone: 'Europe/Berlin',
};

const document = JSON.parse(readFileSync('openapi.json', 'utf8')) as OpenApiDocument;

function buildExample(schema: JsonSchema | undefined, propertyName = ''): unknown {
  assert(schema, `openapi.json has no schema for ${propertyName}`);
  if (schema.$ref) {
    const schemaId = schema.$ref.replace('#/components/schemas/', '');
    return buildExample(document.components.schemas[schemaId], propertyName);
  }
  if (schema.allOf) {
    return buildExample(schema.allOf[0], propertyName);
  }
  switch (schema.type) {
    case 'object':
      return Object.fromEntries(
        Object.entries(schema.properties ?? {}).map(([name, property]) => [
          name,
          buildExample(property, name),
        ]),
      );
    case 'array':
      return [buildExample(schema.items, propertyName)];
    case 'string':
      return (
        schema.enum?.at(-1) ?? EXAMPLE_BY_FORMAT_OR_NAME[schema.format ?? propertyName] ?? 'Text'
      );
    case 'boolean':
      return true;
    default:
      return schema.minimum ?? 1;
  }
}

/** Every operation in openapi.json, so a new route is covered without a new test. */
export const OPERATIONS: Operation[] = Object.entries(document.paths).flatMap(([path, pathItem]) =>
  Object.entries(pathItem).map(([method, { security, parameters, requestBody }]) => ({
    name: `${method.toUpperCase()} ${path}`,
    method: method as Operation['method'],
    path,
    isPublic: security !== undefined,
    queryParameterNames: parameters
      .filter((parameter) => parameter.in === 'query')
      .map(({ name }) => name),
    exampleBody: requestBody && buildExample(requestBody.content['application/json'].schema),
  })),
);

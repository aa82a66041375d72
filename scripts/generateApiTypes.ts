/** Generates the app's API types and form limits from the server's OpenAPI file. */
import { mkdir, readFile, writeFile } from 'node:fs/promises';

import openapiTypeScript, { astToString, type OpenAPI3 } from 'openapi-typescript';
import { parse } from 'yaml';

const SPECIFICATION_PATH = 'server/openapi.yaml';
const OUTPUT_DIRECTORY = 'src/services/generated';
const HEADER = `// Generated from ${SPECIFICATION_PATH} by "npm run generate". Do not edit.\n\n`;

const LIMIT_KEYWORDS = [
  'minLength',
  'maxLength',
  'minItems',
  'maxItems',
  'minimum',
  'maximum',
  'pattern',
  'enum',
  'x-maxBytes',
];

interface Schema {
  [keyword: string]: unknown;
  $ref?: string;
  allOf?: Schema[];
  items?: Schema;
  properties?: Record<string, Schema>;
}

type Limits = Record<string, unknown>;

function omitEmptyLimits(entries: [string, Limits][]): Limits {
  return Object.fromEntries(entries.filter(([, limits]) => Object.keys(limits).length > 0));
}

/** Returns the limits of one value, following references. Nested objects keep their own entry. */
function getValueLimits(schema: Schema, schemas: Record<string, Schema>): Limits {
  const referencedSchema = schemas[schema.$ref?.split('/').at(-1) ?? ''];
  const baseSchemas = referencedSchema ? [referencedSchema] : (schema.allOf ?? []);
  return Object.fromEntries([
    ...baseSchemas.flatMap((baseSchema) => Object.entries(getValueLimits(baseSchema, schemas))),
    ...Object.entries(schema).filter(([keyword]) => LIMIT_KEYWORDS.includes(keyword)),
    ...Object.entries(
      omitEmptyLimits(schema.items ? [['items', getValueLimits(schema.items, schemas)]] : []),
    ),
  ]);
}

/** Returns the limits of every request schema (by property) and of every scalar schema. */
function getApiLimits(schemas: Record<string, Schema>): Limits {
  return omitEmptyLimits(
    Object.entries(schemas).map(([schemaName, schema]) => {
      if (!schema.properties) return [schemaName, getValueLimits(schema, schemas)];
      if (!schemaName.endsWith('Request')) return [schemaName, {}];
      const propertyLimits = Object.entries(schema.properties).map(
        ([propertyName, property]): [string, Limits] => [
          propertyName,
          getValueLimits(property, schemas),
        ],
      );
      return [schemaName, omitEmptyLimits(propertyLimits)];
    }),
  );
}

async function generateApiTypes() {
  const specification = parse(await readFile(SPECIFICATION_PATH, 'utf8')) as OpenAPI3;
  const limits = getApiLimits(specification.components?.schemas as Record<string, Schema>);
  const types = await openapiTypeScript(specification, {
    rootTypes: true,
    rootTypesNoSchemaPrefix: true,
    defaultNonNullable: false,
  });

  await mkdir(OUTPUT_DIRECTORY, { recursive: true });
  await writeFile(`${OUTPUT_DIRECTORY}/schema.ts`, HEADER + astToString(types));
  await writeFile(
    `${OUTPUT_DIRECTORY}/apiLimits.ts`,
    `${HEADER}export const apiLimits = ${JSON.stringify(limits, null, 2)} as const;\n`,
  );
}

void generateApiTypes();

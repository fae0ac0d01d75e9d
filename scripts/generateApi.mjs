// Derives the app's endpoints, types, limits and enums from the server's OpenAPI file.
// With --check, writes nothing and fails when a generated file is stale.
import { mkdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { parseArgs } from 'node:util';

import openapiTypeScript, { astToString } from 'openapi-typescript';
import { format, resolveConfig } from 'prettier';

import { renderEnums, renderLimits, renderSchemaHash } from './api/constants.mjs';
import { renderEndpoints } from './api/endpoints.mjs';

const OPENAPI_PATH = 'server/openapi.json';
const OUTPUT_DIRECTORY = 'src/services/api/generated';
const FILE_HEADER = `// Generated from ${OPENAPI_PATH} by \`npm run generate:api\`. Do not edit.\n\n`;

async function formatSource(filePath, source) {
  return format(FILE_HEADER + source, { ...(await resolveConfig(filePath)), filepath: filePath });
}

async function checkFile(filePath, expectedSource) {
  if ((await readFile(filePath, 'utf8')) !== expectedSource) {
    console.error(`${filePath} is stale. Run \`npm run generate:api\`.`);
    process.exitCode = 1;
  }
}

const { values: options } = parseArgs({ options: { check: { type: 'boolean' } } });
const openApi = JSON.parse(await readFile(OPENAPI_PATH, 'utf8'));
const { schemas } = openApi.components;

const sources = {
  'endpoints.js': await renderEndpoints(openApi),
  'enums.js': renderEnums(schemas),
  'limits.js': renderLimits(openApi),
  'schemaHash.js': renderSchemaHash(schemas),
  'types.d.ts': astToString(
    await openapiTypeScript(openApi, { rootTypes: true, rootTypesNoSchemaPrefix: true }),
  ),
};

await mkdir(OUTPUT_DIRECTORY, { recursive: true });
const processFile = options.check ? checkFile : writeFile;
for (const [fileName, source] of Object.entries(sources)) {
  const filePath = path.join(OUTPUT_DIRECTORY, fileName);
  await processFile(filePath, await formatSource(filePath, source));
}

import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { generateEndpoints } from '@rtk-query/codegen-openapi';
import ts from 'typescript';

// The generator names a request body after its schema, and `body` when the schema is anonymous.
function anonymizeRequestBodies(openApi) {
  const result = JSON.parse(JSON.stringify(openApi));
  const mediaTypes = Object.values(result.paths)
    .flatMap(Object.values)
    .flatMap(operation => Object.values(operation.requestBody?.content ?? {}));
  for (const mediaType of mediaTypes) {
    mediaType.schema = { allOf: [mediaType.schema] };
  }
  return result;
}

export async function renderEndpoints(openApi) {
  const temporaryDirectory = await mkdtemp(path.join(tmpdir(), 'tappa-openapi-'));
  const schemaFile = path.join(temporaryDirectory, 'openapi.json');
  try {
    await writeFile(schemaFile, JSON.stringify(anonymizeRequestBodies(openApi)));
    const typeScriptSource = await generateEndpoints({
      schemaFile,
      apiFile: '../baseApi',
      apiImport: 'baseApi',
      exportName: 'generatedApi',
      encodePathParams: true,
      hooks: { queries: true, lazyQueries: true, mutations: true },
      tag: true,
    });
    const compilerOptions = { target: ts.ScriptTarget.ESNext };
    return ts.transpileModule(typeScriptSource, { compilerOptions }).outputText;
  } finally {
    await rm(temporaryDirectory, { recursive: true });
  }
}

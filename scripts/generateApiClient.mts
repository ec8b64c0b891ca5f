// Writes src/services/generated/ from server/openapi.json and the server's placeholder module.
import {generateEndpoints} from '@rtk-query/codegen-openapi';
import {copyFile, readFile, writeFile} from 'node:fs/promises';

const SCHEMA_FILE = 'server/openapi.json';
const OUTPUT_DIRECTORY = 'src/services/generated';

await generateEndpoints({
  schemaFile: SCHEMA_FILE,
  apiFile: './src/services/baseApi.ts',
  apiImport: 'baseApi',
  outputFile: `./${OUTPUT_DIRECTORY}/api.ts`,
  exportName: 'generatedApi',
  flattenArg: true,
  encodePathParams: true,
  useUnknown: true,
  // tus-js-client sends these.
  filterEndpoints: (_name, {operation}) => !operation.tags?.includes('tus'),
  // These only read. They use POST to keep their arguments out of URLs.
  endpointOverrides: [{pattern: ['createMediaUrl', 'lookUpInvite'], type: 'query'}],
});

const document = JSON.parse(await readFile(SCHEMA_FILE, 'utf8'));
await writeFile(
  `${OUTPUT_DIRECTORY}/limits.ts`,
  `export const limits = ${JSON.stringify(document['x-limits'], null, 2)} as const;\n`,
);

// Endpoints that the generator cannot write, such as infinite queries, are checked against these.
const pathTypes = ['get', 'post', 'put', 'patch', 'delete'].map(method => {
  const templates = Object.keys(document.paths)
    .filter(path => method in document.paths[path])
    .map(path => `\n    | \`${path.replace(/\{\w+\}/g, '${string}')}\``);
  return `  ${method.toUpperCase()}:${templates.join('')};\n`;
});
await writeFile(
  `${OUTPUT_DIRECTORY}/paths.ts`,
  `export interface PathsByMethod {\n${pathTypes.join('')}}\n`,
);

// The app's previews run the code that composes what is sent.
await copyFile('server/src/placeholders.ts', `${OUTPUT_DIRECTORY}/placeholders.ts`);

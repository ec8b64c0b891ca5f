import {writeFile} from 'node:fs/promises';
import {createOpenApiDocument} from '../src/http/openApi.ts';
import {uploadOperations} from '../src/modules/ingestion/uploads/openApi.ts';
import {resolvePackagePath} from '../src/paths.ts';
import {apiRoutes} from '../src/routes.ts';

const document = createOpenApiDocument(apiRoutes, uploadOperations);
await writeFile(resolvePackagePath('openapi.json'), `${JSON.stringify(document, null, 2)}\n`);

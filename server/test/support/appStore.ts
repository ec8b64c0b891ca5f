import {mkdtemp, rm, writeFile} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {afterAll} from 'vitest';
import {trustedRoot} from '../../dev/appStoreSigning.ts';
import {createAppStoreVerifier} from '../../src/modules/subscriptions/appStoreVerifier.ts';

export * from '../../dev/appStoreSigning.ts';

const directory = await mkdtemp(path.join(tmpdir(), 'pitchkey-roots-'));
const rootPath = path.join(directory, 'root.cer');
await writeFile(rootPath, Buffer.from(trustedRoot.certificate.rawData));
afterAll(() => rm(directory, {recursive: true}));

/** The release verifier, trusting the generated root. */
export const appStoreVerifier = createAppStoreVerifier({
  APP_STORE_ROOT_CERTIFICATES: [rootPath],
  APP_STORE_ENVIRONMENTS: ['Production'],
});

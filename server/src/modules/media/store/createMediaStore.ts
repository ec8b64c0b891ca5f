import {ConfigurationError, type Config} from '../../../config.ts';
import {createDirectoryStore} from './directoryStore.ts';
import type {MediaStore} from './MediaStore.ts';

/** Any `S3_*` address or credential selects the S3-compatible store, which needs all of them. */
export async function createMediaStore(config: Config): Promise<MediaStore> {
  const {
    S3_ENDPOINT: endpoint,
    S3_BUCKET: bucket,
    S3_ACCESS_KEY_ID: accessKeyId,
    S3_SECRET_ACCESS_KEY: secretAccessKey,
  } = config;
  if (!endpoint && !bucket && !accessKeyId && !secretAccessKey) {
    return createDirectoryStore(config.MEDIA_DIRECTORY);
  }
  if (!endpoint || !bucket || !accessKeyId || !secretAccessKey) {
    throw new ConfigurationError(
      'Set all of S3_ENDPOINT, S3_BUCKET, S3_ACCESS_KEY_ID and S3_SECRET_ACCESS_KEY, or none.',
    );
  }
  // The S3 SDK is large, so it is loaded only where it is configured.
  const {createS3Store} = await import('./s3Store.ts');
  return createS3Store({endpoint, bucket, accessKeyId, secretAccessKey, region: config.S3_REGION});
}

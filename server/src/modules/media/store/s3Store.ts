import {createReadStream} from 'node:fs';
import {stat} from 'node:fs/promises';
import type {Readable} from 'node:stream';
import {NotFound, paginateListObjectsV2, S3, type S3ClientConfig} from '@aws-sdk/client-s3';
import {S3Store} from '@tus/s3-store';
import type {MediaStore} from './MediaStore.ts';

interface S3Settings {
  endpoint: string;
  region: string;
  bucket: string;
  accessKeyId: string;
  secretAccessKey: string;
}

function createClientConfig(settings: S3Settings): S3ClientConfig {
  const {endpoint, region, accessKeyId, secretAccessKey} = settings;
  // Each playback holds a socket, so the SDK's default of 50 would stall the 51st viewer.
  const agentOptions = {maxSockets: Infinity};
  return {
    endpoint,
    region,
    credentials: {accessKeyId, secretAccessKey},
    forcePathStyle: true,
    // Not every S3-compatible store accepts the SDK's optional checksums.
    requestChecksumCalculation: 'WHEN_REQUIRED',
    responseChecksumValidation: 'WHEN_REQUIRED',
    requestHandler: {
      connectionTimeout: 10_000,
      socketTimeout: 120_000,
      httpAgent: agentOptions,
      httpsAgent: agentOptions,
    },
  };
}

export function createS3Store(settings: S3Settings): MediaStore {
  const {bucket: Bucket} = settings;
  const client = new S3(createClientConfig(settings));

  return {
    uploadStore: new S3Store({s3ClientConfig: {...createClientConfig(settings), bucket: Bucket}}),
    async getSize(Key) {
      try {
        return (await client.headObject({Bucket, Key})).ContentLength;
      } catch (error) {
        if (error instanceof NotFound) {
          return undefined;
        }
        throw error;
      }
    },
    async openStream(Key, range) {
      const Range = range && `bytes=${range.start}-${range.end}`;
      return (await client.getObject({Bucket, Key, Range})).Body as Readable;
    },
    async writeFile(Key, sourcePath) {
      const {size} = await stat(sourcePath);
      const Body = createReadStream(sourcePath);
      await client
        .putObject({Bucket, Key, Body, ContentLength: size})
        .finally(() => Body.destroy());
    },
    async deleteDirectory(directory) {
      const Prefix = `${directory}/`;
      const {Uploads = []} = await client.listMultipartUploads({Bucket, Prefix});
      for (const {Key, UploadId} of Uploads) {
        await client.abortMultipartUpload({Bucket, Key, UploadId});
      }
      for await (const {Contents = []} of paginateListObjectsV2({client}, {Bucket, Prefix})) {
        for (const {Key} of Contents) {
          await client.deleteObject({Bucket, Key});
        }
      }
    },
  };
}

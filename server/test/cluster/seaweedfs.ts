import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {mkdtemp, rm, writeFile} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {S3} from '@aws-sdk/client-s3';
import {vi} from 'vitest';
import {findFreePorts} from './freePorts.ts';

const BUCKET = 'pitchkey';
const writerCredentials = {accessKey: 'writer', secretKey: 'writer-secret'};
const readerCredentials = {accessKey: 'reader', secretKey: 'reader-secret'};
const identities = [
  {name: 'writer', credentials: [writerCredentials], actions: ['Admin', 'Read', 'List', 'Write']},
  {name: 'reader', credentials: [readerCredentials], actions: ['Read', 'List']},
];
const PORT_FLAGS = ['s3', 'master', 'volume', 'filer'].flatMap(name => [
  `${name}.port`,
  `${name}.port.grpc`,
]);

/** Starts `weed` from PATH on loopback, with one bucket. Closing it deletes its data. */
export async function startSeaweedFs() {
  const directory = await mkdtemp(path.join(tmpdir(), 'pitchkey-seaweedfs-'));
  await writeFile(path.join(directory, 's3.json'), JSON.stringify({identities}));
  const ports = await findFreePorts(PORT_FLAGS.length);
  const flags = [
    '-dir=. -ip=127.0.0.1 -ip.bind=127.0.0.1 -master.telemetry=false -master.volumeSizeLimitMB=256',
    '-volume.max=32 -s3 -s3.config=s3.json -s3.port.iceberg=0',
    `-filer.localSocket=${directory}/filer.sock -s3.localSocket=${directory}/s3.sock`,
    ...PORT_FLAGS.map((flag, index) => `-${flag}=${ports[index]}`),
  ].flatMap(line => line.split(' '));
  const child = spawn('weed', ['server', ...flags], {cwd: directory, stdio: 'ignore'});
  await once(child, 'spawn');
  const exited = once(child, 'exit');

  const endpoint = `http://127.0.0.1:${ports[0]}`;
  const client = new S3({
    endpoint,
    region: 'us-east-1',
    forcePathStyle: true,
    credentials: {
      accessKeyId: writerCredentials.accessKey,
      secretAccessKey: writerCredentials.secretKey,
    },
  });
  const getEnvironment = ({accessKey, secretKey}) => ({
    S3_ENDPOINT: endpoint,
    S3_BUCKET: BUCKET,
    S3_ACCESS_KEY_ID: accessKey,
    S3_SECRET_ACCESS_KEY: secretKey,
  });

  async function close() {
    child.kill('SIGKILL');
    await exited;
    await rm(directory, {recursive: true});
  }

  /** Lists the objects and unfinished multipart uploads under `Prefix`. */
  async function listKeys(Prefix: string) {
    const {Contents = []} = await client.listObjectsV2({Bucket: BUCKET, Prefix});
    const {Uploads = []} = await client.listMultipartUploads({Bucket: BUCKET, Prefix});
    return [...Contents, ...Uploads].map(({Key}) => Key);
  }

  try {
    // A write in the next 15 seconds stalls, while the master waits for more volume servers.
    await vi.waitFor(() => client.createBucket({Bucket: BUCKET}), {timeout: 90_000, interval: 500});
  } catch (error) {
    await close();
    throw error;
  }
  return {
    environment: getEnvironment(writerCredentials),
    readOnlyEnvironment: getEnvironment(readerCredentials),
    listKeys,
    close,
  };
}

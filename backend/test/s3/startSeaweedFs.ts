import {spawn} from 'node:child_process';
import {randomUUID} from 'node:crypto';
import {once} from 'node:events';
import {mkdtemp, rm, writeFile} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {
  CreateBucketCommand,
  PutObjectCommand,
  S3Client,
} from '@aws-sdk/client-s3';
import {vi} from 'vitest';

const FIRST_PORT = 4280;
const PORT_FLAGS = ['s3', 'master', 'volume', 'filer'].flatMap(service => [
  `${service}.port`,
  `${service}.port.grpc`,
]);
const BUCKET = 'kushalam';
const REGION = 'ap-south-1';
const STARTUP_POLLING = {timeout: 90_000, interval: 500};

/** Starts `weed` (or WEED_PATH) on loopback, and returns the server's settings for its one bucket. */
export async function startSeaweedFs() {
  const directory = await mkdtemp(join(tmpdir(), 'kushalam-s3-'));
  const endpoint = `http://127.0.0.1:${FIRST_PORT}`;
  const [accessKey, secretKey] = [randomUUID(), randomUUID()];
  const identity = {
    name: 'server',
    credentials: [{accessKey, secretKey}],
    actions: ['Admin', 'Read', 'Write', 'List'],
  };
  await writeFile(
    join(directory, 's3.json'),
    JSON.stringify({identities: [identity]}),
  );

  const child = spawn(
    process.env.WEED_PATH ?? 'weed',
    [
      'server',
      '-s3',
      '-dir=.',
      '-s3.config=s3.json',
      '-ip=127.0.0.1',
      '-ip.bind=127.0.0.1',
      '-master.telemetry=false',
      '-s3.port.iceberg=0',
      '-master.volumeSizeLimitMB=100',
      '-volume.max=30',
      '-volume.preStopSeconds=0',
      ...PORT_FLAGS.map((flag, index) => `-${flag}=${FIRST_PORT + index}`),
    ],
    {cwd: directory, env: {PATH: process.env.PATH}, stdio: 'ignore'},
  );
  await once(child, 'spawn').catch(error => {
    throw new Error(
      'SeaweedFS is needed: put `weed` on PATH or set WEED_PATH',
      {cause: error},
    );
  });
  const exit = once(child, 'exit');

  async function stop() {
    child.kill('SIGKILL');
    await exit;
    await rm(directory, {recursive: true, force: true});
  }

  const client = new S3Client({
    endpoint,
    region: REGION,
    credentials: {accessKeyId: accessKey, secretAccessKey: secretKey},
    defaultsMode: 'standard',
    forcePathStyle: true,
  });
  try {
    await vi.waitFor(
      () => client.send(new CreateBucketCommand({Bucket: BUCKET})),
      STARTUP_POLLING,
    );
    // SeaweedFS creates a bucket before it can store an object.
    await vi.waitFor(
      () =>
        client.send(
          new PutObjectCommand({Bucket: BUCKET, Key: 'probe', Body: 'probe'}),
        ),
      STARTUP_POLLING,
    );
  } catch (error) {
    await stop();
    throw error;
  }
  const environment = {
    S3_BUCKET: BUCKET,
    S3_ENDPOINT: endpoint,
    S3_REGION: REGION,
    S3_ACCESS_KEY_ID: accessKey,
    S3_SECRET_ACCESS_KEY: secretKey,
  };
  return {environment, stop};
}

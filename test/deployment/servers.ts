import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {mkdirSync, writeFileSync} from 'node:fs';
import {expect} from '@playwright/test';
import cors from 'cors';
import express from 'express';
import {DEV_HOST, DEV_PAGES_URL, DEV_PROJECT_ID, PORTS} from '../../dev/ports';
import {createSampleImageRouter} from '../../dev/server/sampleImageRouter';

export const S3_ENDPOINT = 'http://127.0.0.1:19336';
export const S3_CREDENTIALS = {accessKey: 'test-access-key', secretKey: 'test-secret-key'};

const stopCallbacks = [];

async function startServer(directory, [command, ...args], {readyUrl, stopSignal}) {
  const child = spawn(command, args, {
    cwd: directory,
    env: {...process.env, npm_config_offline: 'true'},
    stdio: 'ignore',
  });
  const exit = once(child, 'exit');
  stopCallbacks.push(() => child.kill(stopSignal) && exit);
  await expect(async () => expect((await fetch(readyUrl)).status).toBe(200)).toPass({
    timeout: 150_000,
  });
}

export function startSeaweedFs(directory: string) {
  const identity = {
    name: 'havali',
    credentials: [S3_CREDENTIALS],
    actions: ['Admin', 'Read', 'Write', 'List'],
  };
  writeFileSync(`${directory}/s3.json`, JSON.stringify({identities: [identity]}));
  mkdirSync(`${directory}/objects`);
  const command = `weed -logtostderr=true server -ip=127.0.0.1 -dir=objects
    -master.port=19333 -master.telemetry=false -master.volumeSizeLimitMB=64
    -volume.port=19334 -volume.max=50 -filer.port=19335
    -s3 -s3.port=${new URL(S3_ENDPOINT).port} -s3.port.iceberg=0 -s3.config=s3.json`;
  return startServer(directory, command.split(/\s+/), {
    readyUrl: `${S3_ENDPOINT}/status`,
    stopSignal: 'SIGKILL',
  });
}

export function startEmulators(directory: string) {
  const command = [
    'firebase',
    'emulators:start',
    `--project=${DEV_PROJECT_ID}`,
    '--only=auth,firestore,functions',
  ];
  return startServer(directory, command, {
    readyUrl: `${DEV_PAGES_URL}/assets/pages.css`,
    stopSignal: 'SIGINT',
  });
}

/** Supplies the preview's camera, and redirects its media URL to the public bucket. */
export function startPreviewMediaServer() {
  const server = express()
    .use(cors())
    .use('/storage', createSampleImageRouter(), ({path}, response) =>
      response.redirect(`${S3_ENDPOINT}/havali${path}`),
    )
    .listen(PORTS.devServer, DEV_HOST);
  stopCallbacks.push(() => server.close());
}

export function stopServers() {
  return Promise.all(stopCallbacks.splice(0).map(stopServer => stopServer()));
}

import assert from 'node:assert/strict';
import {MEDIA_KINDS, listImageKeys, type MediaKind, type UploadForm} from '@havali/domain';
import type {Clock} from '../../functions/src/core/dependencies';
import {createFileKey} from '../../functions/src/media/createUpload';
import type {Bucket, ObjectStorage} from '../../functions/src/media/objectStorage';

export interface StorageTarget {
  createStorage(clock: Clock): ObjectStorage;
  /** Returns the URL to which an anonymous client appends `/<fileKey>`. */
  getBucketUrl(bucket: Bucket): string;
}

type DefineTest = (title: string, runTest: () => Promise<void>) => unknown;

const CONTENT = 'image content';
const FIVE_MEGABYTES = 5 * 1024 * 1024;
const SIX_MINUTES_AGO: Clock = {now: () => Date.now() - 6 * 60_000};

/** Returns whether the server accepted the upload. */
async function submitForm({url, fields}: UploadForm, content = CONTENT, fieldOverrides = {}) {
  const body = new FormData();
  for (const [name, value] of Object.entries({...fields, ...fieldOverrides})) {
    body.append(name, value);
  }
  body.append('file', new Blob([content], {type: 'image/jpeg'}), 'image.jpg');
  return (await sendRequest(url, {method: 'POST', body})).status < 300;
}

async function sendRequest(url: string, options?: RequestInit) {
  const response = await fetch(url, options);
  return {
    status: response.status,
    contentType: response.headers.get('content-type'),
    body: await response.text(),
  };
}

/** Defines the tests that every `ObjectStorage` must pass, under Jest or under node:test. */
export function defineStorageContract(
  it: DefineTest,
  {createStorage, getBucketUrl}: StorageTarget,
) {
  /** Gives the test a new file key, and deletes its objects afterwards. */
  function defineObjectTest(
    title: string,
    kind: MediaKind,
    runTest: (fixture: {
      storage: ObjectStorage;
      fileKey: string;
      form: UploadForm;
      unsignedUrl: string;
      publicUrl: string;
    }) => Promise<void>,
  ) {
    it(title, async () => {
      const storage = createStorage(Date);
      const fileKey = createFileKey(kind);
      const form = await storage.createUploadForm(fileKey);
      try {
        await runTest({
          storage,
          fileKey,
          form,
          unsignedUrl: `${getBucketUrl('private')}/${fileKey}`,
          publicUrl: `${getBucketUrl('public')}/${fileKey}`,
        });
      } finally {
        for (const key of listImageKeys(fileKey)) {
          await storage.deleteObject('private', key);
          await storage.deleteObject('public', key);
        }
      }
    });
  }

  const expectedImageResponse = {status: 200, contentType: 'image/jpeg', body: CONTENT};

  for (const kind of ['profile', 'portfolio'] as const) {
    defineObjectTest(
      `serves published ${kind} images anonymously`,
      kind,
      async ({storage, fileKey, form, publicUrl}) => {
        await submitForm(form);

        await storage.publishObject(fileKey);

        assert.deepEqual(await sendRequest(publicUrl), expectedImageResponse);
      },
    );
  }

  defineObjectTest('does not serve an unpublished image', 'profile', async ({form, publicUrl}) => {
    await submitForm(form);

    assert.notEqual((await sendRequest(publicUrl)).status, 200);
  });

  for (const kind of MEDIA_KINDS) {
    defineObjectTest(
      `refuses anonymous reads of private ${kind} images`,
      kind,
      async ({form, unsignedUrl}) => {
        await submitForm(form);

        assert.equal((await sendRequest(unsignedUrl)).status, 403);
      },
    );

    defineObjectTest(
      `serves ${kind} images at a signed URL`,
      kind,
      async ({storage, fileKey, form}) => {
        await submitForm(form);

        assert.deepEqual(
          await sendRequest(await storage.createSignedUrl(fileKey)),
          expectedImageResponse,
        );
      },
    );
  }

  defineObjectTest('refuses an expired signed URL', 'identity', async ({fileKey, form}) => {
    await submitForm(form);
    const url = await createStorage(SIX_MINUTES_AGO).createSignedUrl(fileKey);

    assert.equal((await sendRequest(url)).status, 403);
  });

  defineObjectTest(
    'refuses the signature of another key',
    'identity',
    async ({storage, form, unsignedUrl}) => {
      await submitForm(form);
      const {search} = new URL(await storage.createSignedUrl('identity/other'));

      assert.equal((await sendRequest(unsignedUrl + search)).status, 403);
    },
  );

  for (const bucket of ['public', 'private'] as const) {
    defineObjectTest(
      `does not list ${bucket} keys anonymously`,
      'profile',
      async ({storage, fileKey, form}) => {
        await submitForm(form);
        await storage.publishObject(fileKey);

        assert.equal((await sendRequest(getBucketUrl(bucket))).body.includes(fileKey), false);
      },
    );
  }

  for (const method of ['PUT', 'DELETE']) {
    defineObjectTest(
      `ignores an anonymous ${method}`,
      'profile',
      async ({storage, fileKey, form, publicUrl}) => {
        await submitForm(form);
        await storage.publishObject(fileKey);

        await sendRequest(publicUrl, {method});

        assert.deepEqual(await sendRequest(publicUrl), expectedImageResponse);
      },
    );
  }

  defineObjectTest('accepts a file of 5 MB', 'profile', async ({form}) => {
    assert.equal(await submitForm(form, 'x'.repeat(FIVE_MEGABYTES)), true);
  });

  for (const byteCount of [0, FIVE_MEGABYTES + 1]) {
    defineObjectTest(`refuses a file of ${byteCount} bytes`, 'profile', async ({form}) => {
      assert.equal(await submitForm(form, 'x'.repeat(byteCount)), false);
    });
  }

  for (const [name, value] of [
    ['key', 'profile/other'],
    ['Content-Type', 'text/html'],
  ]) {
    defineObjectTest(`refuses a form with a changed ${name}`, 'profile', async ({form}) => {
      assert.equal(await submitForm(form, CONTENT, {[name]: value}), false);
    });
  }

  defineObjectTest('refuses an expired form', 'profile', async ({fileKey}) => {
    const form = await createStorage(SIX_MINUTES_AGO).createUploadForm(fileKey);

    assert.equal(await submitForm(form), false);
  });

  defineObjectTest(
    'has an object after its upload',
    'license',
    async ({storage, fileKey, form}) => {
      await submitForm(form);

      assert.equal(await storage.hasObject('private', fileKey), true);
    },
  );

  defineObjectTest(
    'has no object after its deletion',
    'license',
    async ({storage, fileKey, form}) => {
      await submitForm(form);

      await storage.deleteObject('private', fileKey);

      assert.equal(await storage.hasObject('private', fileKey), false);
    },
  );

  defineObjectTest(
    'publishes a variant with its content type',
    'profile',
    async ({storage, fileKey}) => {
      const [key] = listImageKeys(fileKey);
      await storage.writePrivateObject({
        key,
        content: Buffer.from(CONTENT),
        contentType: 'image/webp',
      });

      await storage.publishObject(key);

      assert.deepEqual(await sendRequest(`${getBucketUrl('public')}/${key}`), {
        ...expectedImageResponse,
        contentType: 'image/webp',
      });
    },
  );

  defineObjectTest('reads a posted object', 'license', async ({storage, fileKey, form}) => {
    await submitForm(form);

    assert.equal(String(await storage.readObject('private', fileKey)), CONTENT);
  });

  defineObjectTest(
    'lists an object with its modification time',
    'license',
    async ({storage, fileKey, form}) => {
      await submitForm(form);

      const objects = [];
      for await (const {key, modifiedAt} of storage.listObjects('private', fileKey.slice(0, -1))) {
        objects.push({key, isRecent: modifiedAt > SIX_MINUTES_AGO.now()});
      }

      assert.deepEqual(objects, [{key: fileKey, isRecent: true}]);
    },
  );

  defineObjectTest('deletes a missing object without an error', 'license', ({storage, fileKey}) =>
    assert.doesNotReject(storage.deleteObject('private', fileKey)),
  );
}

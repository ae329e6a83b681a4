import {IMAGE_CONTENT_TYPE, MAX_IMAGE_BYTE_COUNT, type EpochMs} from '@havali/domain';
import {Router, raw, type ErrorRequestHandler} from 'express';
import multer, {MulterError} from 'multer';
import type {Bucket} from '../../functions/src/media/objectStorage';
import {BUCKET_PATHS, hasValidSignature, type StorageMethod} from './storageSignature';

const parseUploadForm = multer({limits: {fileSize: MAX_IMAGE_BYTE_COUNT}}).single('file');
const parseContent = raw({type: '*/*', limit: MAX_IMAGE_BYTE_COUNT});

const rejectInvalidForm: ErrorRequestHandler = (error, _request, response, next) =>
  error instanceof MulterError ? response.sendStatus(400) : next(error);

function getObjectKey({prefix, name}: {prefix: string; name: string}): string {
  return `${prefix}/${name}`;
}

function createBucketRouter(bucket: Bucket): Router {
  const objects = new Map<string, {content: Buffer; contentType: string; modifiedAt: EpochMs}>();
  const router = Router();

  router.post('/', parseUploadForm, ({baseUrl, body, file}, response) => {
    if (!file?.size) {
      return response.sendStatus(400);
    }
    const contentType = body['Content-Type'];
    if (
      !hasValidSignature('POST', `${baseUrl}/${body.key}`, body) ||
      contentType !== IMAGE_CONTENT_TYPE
    ) {
      return response.sendStatus(403);
    }
    objects.set(body.key, {content: file.buffer, contentType, modifiedAt: Date.now()});
    return response.sendStatus(204);
  });

  router.use(({method, baseUrl, path, query}, response, next) => {
    const isPublicRead = bucket === 'public' && method === 'GET' && path !== '/';
    return isPublicRead || hasValidSignature(method as StorageMethod, baseUrl + path, query)
      ? next()
      : response.sendStatus(403);
  });

  router.get('/', (_request, response) =>
    response.json([...objects].map(([key, {modifiedAt}]) => ({key, modifiedAt}))),
  );

  router
    .route('/:prefix/:name')
    .get(({params}, response) => {
      const object = objects.get(getObjectKey(params));
      return object
        ? response.type(object.contentType).send(object.content)
        : response.sendStatus(404);
    })
    .put(parseContent, ({params, headers, body}, response) => {
      const contentType = String(headers['content-type']);
      objects.set(getObjectKey(params), {content: body, contentType, modifiedAt: Date.now()});
      return response.sendStatus(204);
    })
    .delete(({params}, response) => {
      objects.delete(getObjectKey(params));
      return response.sendStatus(204);
    });

  return router.use(rejectInvalidForm);
}

/** Stands in for a wholly public and a wholly private S3 bucket, and keeps the objects in memory. */
export function createStorageRouter(): Router {
  return Router()
    .use(BUCKET_PATHS.public, createBucketRouter('public'))
    .use(BUCKET_PATHS.private, createBucketRouter('private'));
}

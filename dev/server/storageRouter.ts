import {IMAGE_CONTENT_TYPE, MAX_IMAGE_BYTE_COUNT, isPublicFileKey} from '@havali/domain';
import {Router, type ErrorRequestHandler} from 'express';
import multer, {MulterError} from 'multer';
import {hasValidSignature} from './storageSignature';

const parseUploadForm = multer({limits: {fileSize: MAX_IMAGE_BYTE_COUNT}}).single('file');

const rejectInvalidForm: ErrorRequestHandler = (error, _request, response, next) =>
  error instanceof MulterError ? response.sendStatus(400) : next(error);

function getFileKey({kind, id}: {kind: string; id: string}): string {
  return `${kind}/${id}`;
}

/** Stands in for an S3 bucket, and keeps the objects in memory. */
export function createStorageRouter(): Router {
  const objects = new Map<string, Buffer>();
  const router = Router();

  router.post('/', parseUploadForm, ({body, file}, response) => {
    if (!file?.size) {
      return response.sendStatus(400);
    }
    if (
      !hasValidSignature('write', body.key, body) ||
      body['Content-Type'] !== IMAGE_CONTENT_TYPE
    ) {
      return response.sendStatus(403);
    }
    objects.set(body.key, file.buffer);
    return response.sendStatus(204);
  });

  router.get('/:kind/:id', ({params, query}, response) => {
    const fileKey = getFileKey(params);
    if (!isPublicFileKey(fileKey) && !hasValidSignature('read', fileKey, query)) {
      return response.sendStatus(403);
    }
    const content = objects.get(fileKey);
    return content ? response.type(IMAGE_CONTENT_TYPE).send(content) : response.sendStatus(404);
  });

  router.put('/:kind/:id', (request, response) => {
    const fileKey = getFileKey(request.params);
    const content = objects.get(request.get('Copy-Source') ?? '');
    if (!content || !hasValidSignature('copy', fileKey, request.query)) {
      return response.sendStatus(403);
    }
    objects.set(fileKey, content);
    return response.sendStatus(204);
  });

  router.delete('/:kind/:id', ({params, query}, response) => {
    const fileKey = getFileKey(params);
    if (!hasValidSignature('delete', fileKey, query)) {
      return response.sendStatus(403);
    }
    objects.delete(fileKey);
    return response.sendStatus(204);
  });

  return router.use(rejectInvalidForm);
}

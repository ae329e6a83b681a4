import {Router, type Response} from 'express';
import {renderNumberedImage, renderSampleImage} from '../sampleImages/renderSampleImage';

function sendPng(response: Response, png: Buffer): void {
  response.type('png').set('Cache-Control', 'max-age=3600').send(png);
}

/**
 * `GET /<file key>` serves a seeded image, and passes any other key to the next router.
 * `GET /samples/<number>.png` serves the choices of the preview's image picker.
 */
export function createSampleImageRouter(): Router {
  return Router()
    .get(/^\/samples\/(\d{1,5})\.png$/, async (request, response) => {
      sendPng(response, await renderNumberedImage(Number(request.params[0])));
    })
    .get('/:mediaKind/:fileId', async ({params}, response, next) => {
      const png = await renderSampleImage(`${params.mediaKind}/${params.fileId}`);
      if (png) {
        sendPng(response, png);
      } else {
        next();
      }
    });
}

import {Router, type Response} from 'express';
import {renderNumberedImage, renderSampleImage} from '../sampleImages/renderSampleImage';

function sendImage(response: Response, format: 'png' | 'webp', content: Buffer): void {
  response.type(format).set('Cache-Control', 'max-age=3600').send(content);
}

/**
 * `GET /<object key>` serves a seeded image or its variant, and passes any other key to the next router.
 * `GET /samples/<number>.png` serves the choices of the preview's image picker.
 */
export function createSampleImageRouter(): Router {
  return Router()
    .get(/^\/samples\/(\d{1,5})\.png$/, async (request, response) => {
      sendImage(response, 'png', await renderNumberedImage(Number(request.params[0])));
    })
    .get('/:mediaKind/:name', async ({params: {mediaKind, name}}, response, next) => {
      const content = await renderSampleImage(`${mediaKind}/${name}`);
      if (content) {
        sendImage(response, name.endsWith('.webp') ? 'webp' : 'png', content);
      } else {
        next();
      }
    });
}

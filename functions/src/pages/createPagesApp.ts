import {IMAGE_CONTENT_TYPE, selectImageKey} from '@havali/domain';
import {Hono, type HonoRequest} from 'hono';
import {secureHeaders} from 'hono/secure-headers';
import sharp from 'sharp';
import type {Context} from '../core/context';
import {createAppleAssociation, createAssetLinks} from './appAssociations';
import {renderLogo} from './artwork';
import {FONT_FACES, readFontFile} from './fonts';
import {
  renderDeletionPage,
  renderHomePage,
  renderNotFoundPage,
  renderPrivacyPage,
} from './informationPages';
import type {PageContext} from './layout';
import {readPageSettings} from './pageSettings';
import {PAGE_TEXT} from './pageText';
import {findPublicProvider, readCatalogNames, renderProviderPage} from './providerPage';
import {STYLESHEET} from './stylesheet';

const PHOTO_SIZE = {width: 360, height: 360};
const PHOTO_MAX_AGE_SECONDS = 300;
const ASSET_MAX_AGE_SECONDS = 86_400;

const RENDERERS_BY_PATH = {
  '/': renderHomePage,
  '/privacy': renderPrivacyPage,
  '/delete-account': renderDeletionPage,
};

const CONTENT_SECURITY_POLICY = {
  defaultSrc: ["'none'"],
  baseUri: ["'none'"],
  formAction: ["'none'"],
  fontSrc: ["'self'"],
  imgSrc: ["'self'"],
  styleSrc: ["'self'"],
};

function createFileResponse(
  content: Buffer | string,
  contentType: string,
  maxAgeSeconds = ASSET_MAX_AGE_SECONDS,
): Response {
  return new Response(Buffer.from(content), {
    headers: {'Content-Type': contentType, 'Cache-Control': `public, max-age=${maxAgeSeconds}`},
  });
}

/** Converts a stored variant, because not every messaging app previews WebP. */
async function readPhotoAsJpeg({objectStorage}: Context, photoKey: string): Promise<Buffer> {
  const variant = await objectStorage.readObject('public', selectImageKey(photoKey, PHOTO_SIZE, 1));
  return sharp(variant).jpeg().toBuffer();
}

async function createPageContext(context: Context, request: HonoRequest): Promise<PageContext> {
  const language = request.query('lang') === 'en' ? 'en' : 'fa';
  const settings = await readPageSettings(context);
  return {language, text: PAGE_TEXT[language], settings, url: settings.url + request.path};
}

/** Serves the public pages, which contain no script and load no cross-origin resource. */
export function createPagesApp(context: Context): Hono {
  const app = new Hono({strict: false});
  app.use(
    secureHeaders({
      contentSecurityPolicy: CONTENT_SECURITY_POLICY,
      crossOriginResourcePolicy: false,
    }),
  );

  for (const [path, renderPage] of Object.entries(RENDERERS_BY_PATH)) {
    app.get(path, async ({req, html}) => html(renderPage(await createPageContext(context, req))));
  }
  app.get('/provider/:id', async ({req, html, notFound}) => {
    const provider = await findPublicProvider(context, req.param('id'));
    if (!provider) {
      return notFound();
    }
    const [page, names] = await Promise.all([
      createPageContext(context, req),
      readCatalogNames(context, provider),
    ]);
    return html(renderProviderPage(page, provider, names));
  });
  app.get('/provider/:id/photo.jpg', async ({req, notFound}) => {
    const provider = await findPublicProvider(context, req.param('id'));
    if (!provider) {
      return notFound();
    }
    const photo = await readPhotoAsJpeg(context, provider.photoKey);
    return createFileResponse(photo, IMAGE_CONTENT_TYPE, PHOTO_MAX_AGE_SECONDS);
  });
  app.notFound(async ({req, html}) =>
    html(renderNotFoundPage(await createPageContext(context, req)), 404),
  );

  app.get('/assets/pages.css', () => createFileResponse(STYLESHEET, 'text/css'));
  app.get('/assets/logo.svg', () => createFileResponse(String(renderLogo(96)), 'image/svg+xml'));
  for (const {fileName} of FONT_FACES) {
    app.get(`/assets/fonts/${fileName}`, async () =>
      createFileResponse(await readFontFile(fileName), 'font/woff2'),
    );
  }

  app.get('/.well-known/assetlinks.json', async ({json}) =>
    json(createAssetLinks(await readPageSettings(context))),
  );
  app.get('/.well-known/apple-app-site-association', async ({json}) =>
    json(createAppleAssociation(await readPageSettings(context))),
  );
  return app;
}

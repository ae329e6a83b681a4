import {PRIVACY_POLICY, type Language} from '@havali/domain';
import {html} from 'hono/html';
import {renderLogo, type Markup} from './artwork';
import type {PageSettings} from './pageSettings';
import {PAGE_TEXT, type PageText} from './pageText';

export interface PageContext {
  language: Language;
  text: PageText;
  settings: PageSettings;
  /** The page's public URL, without a query. */
  url: string;
}

interface Page {
  title: string;
  /** `description` and `imageUrl` appear only in meta tags. */
  description: string;
  imageUrl?: string;
  content: Markup;
}

export function renderStoreLinks(
  {language, text, settings}: PageContext,
  buttonClass = 'button',
): Markup | null {
  if (settings.stores.length === 0) {
    return null;
  }
  const links = settings.stores.map(
    ({name, url}) => html`<a class="${buttonClass}" href="${url}">${name[language]}</a>`,
  );
  return html`<section>
    <h2>${text.storesTitle}</h2>
    <p>${text.storesMessage}</p>
    <div class="row">${links}</div>
  </section>`;
}

export function renderLayout(
  {language, text, settings, url}: PageContext,
  {title, description, imageUrl, content}: Page,
): Markup {
  const otherLanguage = language === 'fa' ? 'en' : 'fa';
  const query = `?lang=${language}`;
  return html`<!doctype html>
    <html lang="${language}" dir="${language === 'fa' ? 'rtl' : 'ltr'}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${title} | ${text.appName}</title>
        <meta name="description" content="${description}" />
        <meta property="og:type" content="website" />
        <meta property="og:site_name" content="${text.appName}" />
        <meta property="og:url" content="${url}" />
        <meta property="og:title" content="${title}" />
        <meta property="og:description" content="${description}" />
        ${imageUrl && html`<meta property="og:image" content="${imageUrl}" />`}
        <link rel="icon" href="${settings.url}/assets/logo.svg" />
        <link rel="stylesheet" href="${settings.url}/assets/pages.css" />
      </head>
      <body>
        <header>
          <a class="brand" href="${settings.url}/${query}">${renderLogo(40)} ${text.appName}</a>
          <a class="language" lang="${otherLanguage}" href="?lang=${otherLanguage}">
            ${PAGE_TEXT[otherLanguage].languageName}
          </a>
        </header>
        <main>${content}</main>
        <footer>
          <a href="${settings.url}/privacy${query}">${PRIVACY_POLICY[language].title}</a>
          <a href="${settings.url}/delete-account${query}">${text.deletion.title}</a>
        </footer>
      </body>
    </html>`;
}

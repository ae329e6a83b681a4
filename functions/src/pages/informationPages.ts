import {DELETION_SECTION, PRIVACY_POLICY, type LegalSection} from '@havali/domain';
import {html} from 'hono/html';
import {renderLogo, type Markup} from './artwork';
import {renderLayout, renderStoreLinks, type PageContext} from './layout';

function renderSection({title, paragraphs}: LegalSection): Markup {
  return html`<section>
    <h2>${title}</h2>
    ${paragraphs.map(paragraph => html`<p>${paragraph}</p>`)}
  </section>`;
}

function renderMessagePage(page: PageContext, title: string, message: string): Markup {
  const content = html`
    <section class="summary">
      ${renderLogo(76)}
      <h1>${title}</h1>
      <p>${message}</p>
    </section>
    ${renderStoreLinks(page, 'button primary')}
  `;
  return renderLayout(page, {title, description: message, content});
}

export function renderHomePage(page: PageContext): Markup {
  return renderMessagePage(page, page.text.tagline, page.text.introduction);
}

export function renderNotFoundPage(page: PageContext): Markup {
  return renderMessagePage(page, page.text.notFound.title, page.text.notFound.message);
}

export function renderPrivacyPage(page: PageContext): Markup {
  const {title, sections} = PRIVACY_POLICY[page.language];
  const content = html`<h1>${title}</h1>
    ${sections.map(renderSection)}`;
  return renderLayout(page, {title, description: page.text.introduction, content});
}

function renderEmailRequest({text, settings: {supportEmail}}: PageContext): Markup | null {
  if (supportEmail === null) {
    return null;
  }
  return html`<section>
    <h2>${text.deletion.emailTitle}</h2>
    <p>${text.deletion.emailMessage}</p>
    <a class="button secondary" dir="ltr" href="mailto:${supportEmail}">${supportEmail}</a>
  </section>`;
}

export function renderDeletionPage(page: PageContext): Markup {
  const {title, stepsTitle, steps} = page.text.deletion;
  const content = html`
    <h1>${title}</h1>
    <section>
      <h2>${stepsTitle}</h2>
      <ol>
        ${steps.map(step => html`<li>${step}</li>`)}
      </ol>
    </section>
    ${renderEmailRequest(page)} ${renderSection(DELETION_SECTION[page.language])}
  `;
  return renderLayout(page, {title, description: page.text.introduction, content});
}

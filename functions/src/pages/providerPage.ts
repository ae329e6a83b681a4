import {
  createProviderLink,
  formatBidirectionalText,
  formatNumber,
  formatPhoneNumber,
  getCalendarDate,
  idSchema,
  localizeDigits,
  normalizeUserText,
  type LocalizedText,
  type ProviderProfile,
} from '@havali/domain';
import {html} from 'hono/html';
import type {Context} from '../core/context';
import {renderIcon, type Markup} from './artwork';
import {renderLayout, renderStoreLinks, type PageContext} from './layout';

interface CatalogNames {
  skills: LocalizedText[];
  /** The base district, then the city. */
  areas: LocalizedText[];
}

/** Returns null both for an unknown `providerId` and for a provider that is not Verified. */
export async function findPublicProvider(
  context: Context,
  providerId: string,
): Promise<ProviderProfile | null> {
  if (!idSchema.safeParse(providerId).success) {
    return null;
  }
  const provider = (await context.collections.providers.doc(providerId).get()).data();
  return provider?.status === 'Verified' ? provider : null;
}

export async function readCatalogNames(
  {collections}: Context,
  {cityId, categoryIds, baseDistrictId}: ProviderProfile,
): Promise<CatalogNames> {
  const [city, ...skills] = await Promise.all([
    collections.cities.doc(cityId).get(),
    ...categoryIds.map(id => collections.categories.doc(id).get()),
  ]);
  const district = city.data()?.districts.find(({id}) => id === baseDistrictId);
  return {
    skills: skills.flatMap(skill => skill.data()?.name ?? []),
    areas: [district, city.data()].flatMap(area => area?.name ?? []),
  };
}

function renderStatistic(label: string, value: Markup | string): Markup {
  return html`<div>
    <dt>${label}</dt>
    <dd>${value}</dd>
  </div>`;
}

/** Omits a count of 0, because the Persian zero looks like a dot. */
function renderStatistics({language, text}: PageContext, provider: ProviderProfile): Markup {
  const {ratingAvg, reviewCount, doneFollowUpCount, createdAt} = provider;
  const labels = text.provider;
  const statistics =
    reviewCount > 0
      ? [
          renderStatistic(
            labels.rating,
            html`${formatNumber(ratingAvg, language, 1)}${renderIcon('star')}`,
          ),
          renderStatistic(labels.reviews, formatNumber(reviewCount, language)),
        ]
      : [renderStatistic(labels.notRated, labels.newProvider)];
  const registrationYear = String(getCalendarDate(createdAt, language).year);
  const history =
    doneFollowUpCount > 0
      ? renderStatistic(labels.followUpsDone, formatNumber(doneFollowUpCount, language))
      : renderStatistic(labels.registrationYear, localizeDigits(registrationYear, language));
  return html`<dl>${statistics}${history}</dl>`;
}

export function renderProviderPage(
  page: PageContext,
  provider: ProviderProfile,
  names: CatalogNames,
): Markup {
  const {language, text} = page;
  const {id, displayName, contactPhone, isAway} = provider;
  const description = formatBidirectionalText(normalizeUserText(provider.description));
  const skills = names.skills.map(name => name[language]);
  const area = names.areas.map(name => name[language]).join(text.listSeparator);
  const subtitle = [...skills.slice(0, 1), area].join(text.listSeparator);
  const imageUrl = `${page.settings.url}/provider/${id}/photo.jpg`;
  const content = html`
    <section>
      <div class="summary">
        <img src="${imageUrl}" alt="" width="104" height="104" />
        <h1 dir="auto">${displayName}</h1>
        <p>${subtitle}</p>
        <p class="chip info">${renderIcon('verified')}${text.provider.verified}</p>
        ${isAway && html`<p class="chip warning">${text.provider.away}</p>`}
      </div>
      ${renderStatistics(page, provider)}
      <a class="button primary" href="tel:${contactPhone}">
        ${renderIcon('phone')}${text.provider.call}
        <span>${formatPhoneNumber(contactPhone, language)}</span>
      </a>
      <a class="button secondary" href="${createProviderLink(id)}">${text.provider.openApp}</a>
    </section>
    <section>
      <h2>${text.provider.about}</h2>
      ${description && html`<p class="description" dir="auto">${description}</p>`}
      <ul class="row" aria-label="${text.provider.skills}">
        ${skills.map(skill => html`<li class="chip">${skill}</li>`)}
      </ul>
    </section>
    ${renderStoreLinks(page)}
  `;
  return renderLayout(page, {title: displayName, description: subtitle, imageUrl, content});
}
